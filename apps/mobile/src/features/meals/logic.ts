export * from "./ingredients";
export * from "./mealSlots";
