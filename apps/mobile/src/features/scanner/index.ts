export * from "./logic";
export * from "./routes";
export * from "./Scanner";
