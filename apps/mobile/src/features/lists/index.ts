export * from "./logic";
export * from "./OpenListRow";
export * from "./routes";
