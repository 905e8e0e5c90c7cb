export * from "./logic";
export * from "./MealRow";
export * from "./routes";
