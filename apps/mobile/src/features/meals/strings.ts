export const strings = {
  slots: { lunch: "Lunch", dinner: "Dinner" },
  planDinner: "What’s for dinner?",
  planDinnerHint: "Nothing planned yet",
  mealName: "Meal",
  mealNamePlaceholder: "Leftovers, pizza night…",
  mealNameRequired: "Type what you’re having.",
  clear: "Clear",
};
