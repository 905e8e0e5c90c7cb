import type { Change, Schemas } from "@mantel/api";
import { createRecord, deleteRecord, deriveId, type MealSlotRecord, type Records } from "@mantel/sync";

import type { IsoDate } from "../../common/dates";

export type Slot = MealSlotRecord["slot"];
export const SLOTS: Slot[] = ["lunch", "dinner"];

export interface Meal {
  date: IsoDate;
  slot: Slot;
  name: string;
  /** Null for free text, and once the recipe has been deleted. */
  recipeId: string | null;
}

export type MealRecords = Pick<Records, "meal_slot" | "recipe">;

export function getMealSlotId(date: IsoDate, slot: Slot): string {
  return deriveId("meal_slot", date, slot);
}

export function findMeal(records: MealRecords, date: IsoDate, slot: Slot): Meal | undefined {
  const content = records.meal_slot.get(getMealSlotId(date, slot))?.content;
  const recipe = content?.recipe_id ? records.recipe.get(content.recipe_id) : undefined;
  return content && { date, slot, name: recipe?.name ?? content.free_text, recipeId: recipe?.id ?? null };
}

/** Returns lunch, then dinner, where planned. */
export function listMeals(records: MealRecords, date: IsoDate): Meal[] {
  return SLOTS.flatMap((slot) => findMeal(records, date, slot) ?? []);
}

export function setMeal(date: IsoDate, slot: Slot, content: Schemas["MealContent"]): Change {
  return createRecord("meal_slot", getMealSlotId(date, slot), { date, slot, content });
}

export function clearMeal(date: IsoDate, slot: Slot): Change {
  return deleteRecord({ type: "meal_slot", id: getMealSlotId(date, slot) });
}
