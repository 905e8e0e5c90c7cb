export * from "./routes";
export * from "./ExpensesTile";
