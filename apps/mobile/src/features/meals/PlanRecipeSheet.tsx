import type { RecipeRecord } from "@mantel/sync";
import { Sheet, showToast } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { getWeekRange, type IsoDate, listDates } from "../../common/dates";
import { useFormatter, useToday } from "../session";

import type { SlotKey } from "./mealSlots";
import { strings } from "./strings";
import { describeSlot, usePlanDish } from "./usePlanDish";
import { WeekGrid } from "./WeekGrid";
import { WeekSwitcher } from "./WeekSwitcher";

export function PlanRecipeSheet({
  recipe,
  onClose,
}: {
  recipe: RecipeRecord;
  onClose: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const planDish = usePlanDish();
  const [date, setDate] = useState<IsoDate>();
  const week = getWeekRange(date ?? today, formatter.region.firstWeekday);

  function planRecipe(key: SlotKey): void {
    onClose();
    // If the slot held another meal, the toast that offers Undo replaces this one.
    showToast(strings.planner.planned(recipe.name, describeSlot(key, formatter)));
    planDish(key, { name: recipe.name, recipeId: recipe.id });
  }

  return (
    <Sheet title={strings.recipe.plan} onClose={onClose}>
      <WeekSwitcher week={week} onChange={setDate} />
      <WeekGrid dates={listDates(week)} onPressSlot={planRecipe} />
    </Sheet>
  );
}
