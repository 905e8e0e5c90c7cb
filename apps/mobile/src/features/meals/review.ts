import type { RecipeRecord } from "@mantel/sync";

import type { ListRow, ListRows } from "../lists/logic";

import { type MergedIngredient, mergeIngredients } from "./ingredients";

export interface ReviewLine extends MergedIngredient {
  recipeNames: string[];
  /** The row of the chosen list that already has this name. Such a line starts unticked. */
  existingRow: ListRow | undefined;
}

/** Merges the ingredients of `recipes`, in which a recipe appears once for each time that it is planned. */
export function buildReview(recipes: readonly RecipeRecord[], { open, checked }: ListRows): ReviewLine[] {
  const lines = recipes.flatMap(({ name, ingredients }) =>
    ingredients.map((line) => ({ line, recipeName: name })),
  );
  const rows = new Map([...checked, ...open].map((row) => [row.nameKey, row]));
  return mergeIngredients(lines.map(({ line }) => line)).map((ingredient) => ({
    ...ingredient,
    recipeNames: [...new Set(ingredient.lineIndexes.map((index) => lines[index]!.recipeName))],
    existingRow: rows.get(ingredient.nameKey),
  }));
}
