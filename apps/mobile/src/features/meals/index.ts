export * from "./logic";
export * from "./MealRow";
