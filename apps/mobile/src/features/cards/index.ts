export * from "./routes";
export * from "./CardsTile";
