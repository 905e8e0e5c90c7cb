export * from "./householdEffect";
export * from "./serialTask";
export * from "./syncTriggers";
