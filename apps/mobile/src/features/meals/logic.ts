export * from "./mealSlots";
