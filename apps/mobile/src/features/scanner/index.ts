export * from "./logic";
export * from "./Scanner";
