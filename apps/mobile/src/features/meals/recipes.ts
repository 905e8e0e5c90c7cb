import { limits } from "@mantel/api";
import type { RecipeRecord, Records } from "@mantel/sync";

import { memoizeByIdentity } from "../../common/memoize";
import { cleanLine, compareNames, foldText } from "../../common/text";
import { checkLength } from "../../common/validation";
import { removeBullet, splitLines } from "../lists/logic";

import { strings } from "./strings";

const QUOTED_LENGTH = 24;

export const listRecipes = memoizeByIdentity((recipes: Records["recipe"]): RecipeRecord[] =>
  [...recipes.values()].sort((first, second) => compareNames(first.name, second.name)),
);

const getSearchText = memoizeByIdentity(({ name, ingredients }: RecipeRecord) =>
  foldText([name, ...ingredients].join(" ")),
);

/** Returns the recipes whose name or ingredients contain every word of `query`. */
export function filterRecipes(recipes: Records["recipe"], query: string): RecipeRecord[] {
  const words = foldText(cleanLine(query)).split(" ");
  return listRecipes(recipes).filter((recipe) => words.every((word) => getSearchText(recipe).includes(word)));
}

/** Returns the lines of typed or pasted text, without blank ones, bullets and numbering. */
export function parseLines(text: string): string[] {
  return splitLines(text).map(removeBullet).filter(Boolean);
}

export function checkIngredients(text: string): string | undefined {
  const { maxItems, items } = limits.RecipeFields.ingredients;
  const lines = parseLines(text);
  if (lines.length > maxItems) {
    return strings.editor.tooManyIngredients(lines.length, maxItems);
  }
  return lines.flatMap((line) => {
    const problem = checkLength(line, items);
    return problem ? strings.editor.longIngredient(line.slice(0, QUOTED_LENGTH), problem) : [];
  })[0];
}
