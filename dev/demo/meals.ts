import { addDays } from "@mantel/mobile/src/common/dates";
import { setMeal } from "@mantel/mobile/src/features/meals/logic";

import type { DemoContext } from "./context";
import { pushChanges } from "./household";

export async function loadDemoMeals({ household, today }: DemoContext): Promise<void> {
  await pushChanges(household.ana, [
    setMeal(today, "dinner", { recipe_id: null, free_text: "Pumpkin risotto" }),
    setMeal(addDays(today, 1), "dinner", { recipe_id: null, free_text: "Fish pie" }),
  ]);
}
