export * from "./logic";
export * from "./OccurrenceRow";
