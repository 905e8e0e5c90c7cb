export * from "./DateChip";
export * from "./hooks";
export * from "./logic";
