import type { Change, Schemas } from "@mantel/api";
import {
  createRecord,
  deleteRecord,
  deriveId,
  type MealSlotRecord,
  type RecipeRecord,
  type Records,
  updateRecord,
} from "@mantel/sync";

import type { IsoDate } from "../../common/dates";
import { compareCodeUnits } from "../../common/text";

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

export interface SlotKey {
  date: IsoDate;
  slot: Slot;
}

/** What a slot can hold. */
export type Dish = Pick<Meal, "name" | "recipeId">;

/** Fills a slot or, without `dish`, clears it. */
export function buildDishChanges({ date, slot }: SlotKey, dish: Dish | undefined): Change {
  return dish
    ? setMeal(date, slot, { recipe_id: dish.recipeId, free_text: dish.name })
    : clearMeal(date, slot);
}

/** Moves the meal of `source` to `target`, and any meal there to `source`. */
export function swapMeals(records: MealRecords, source: SlotKey, target: SlotKey): Change[] {
  const meal = findMeal(records, source.date, source.slot);
  return meal
    ? [buildDishChanges(target, meal), buildDishChanges(source, findMeal(records, target.date, target.slot))]
    : [];
}

/** Returns the changes that make a renamed recipe's slots show its current name once it is deleted. */
export function updateMealNames(slots: Records["meal_slot"], recipe: RecipeRecord): Change[] {
  return [...slots.values()]
    .filter(({ content }) => content.recipe_id === recipe.id && content.free_text !== recipe.name)
    .map((record) => updateRecord(record, { content: { recipe_id: recipe.id, free_text: recipe.name } }));
}

export function findNextMeal(
  slots: Records["meal_slot"],
  recipeId: string,
  today: IsoDate,
): SlotKey | undefined {
  return [...slots.values()]
    .filter(({ date, content }) => content.recipe_id === recipeId && date >= today)
    .sort(
      (first, second) =>
        compareCodeUnits(first.date, second.date) || SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot),
    )[0];
}
