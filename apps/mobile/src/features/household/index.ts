export * from "./HouseholdSetupScreen";
export * from "./logic";
export * from "./routes";
