import { type Change, limits } from "@mantel/api";

import {
  type AdditionContext,
  capitalizeName,
  createListItem,
  formatTotal,
  getNameKey,
  groupByKey,
  type ListEntry,
  parseLine,
  planAddition,
} from "../lists/logic";

export interface Ingredient {
  quantity: number | null;
  unit: string | null;
  name: string;
}

export interface MergedIngredient extends ListEntry {
  nameKey: string;
  /** The indexes of the lines that it merges. */
  lineIndexes: number[];
}

// What the cook does with an ingredient is of no use in a shop, and would keep equal ones apart.
const PREPARATION =
  /(?:, (?:(?:finely|roughly|thinly|freshly|lightly|and) |(?:chopped|diced|sliced|grated|minced|crushed|peeled|melted|softened|beaten|drained|rinsed|halved|cubed),? ?)+|,? (?:to taste|to serve|for frying))$/i;

/** A range gives its upper end. A line without an amount is all name. */
export function parseIngredientLine(line: string): Ingredient {
  const { amount, name } = parseLine(line);
  return { quantity: amount?.quantity ?? null, unit: amount?.unit ?? null, name };
}

/** Whether a line, such as "For the sauce:", only introduces the next ones. */
export function isHeading(line: string): boolean {
  return /^\D+:$/.test(line.trim());
}

function truncateName(name: string): string {
  const characters = Array.from(name);
  const { maxLength } = limits.ListItemFields.name;
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : name;
}

/** Returns one entry per ingredient, in order of first use, with the amounts of its lines added up. */
export function mergeIngredients(lines: readonly string[]): MergedIngredient[] {
  const ingredients = lines
    .map((line, lineIndex) => {
      const { amount, name } = parseLine(isHeading(line) ? "" : line);
      return { amount, name: truncateName(name.replace(PREPARATION, "")), lineIndex };
    })
    .filter(({ name }) => name !== "");
  return [...groupByKey(ingredients, ({ name }) => getNameKey(name))].map(([nameKey, group]) => ({
    nameKey,
    // Of "egg" and "eggs", the longer is the plural.
    name: capitalizeName(
      group.reduce((longest, { name }) => (name.length > longest.length ? name : longest), ""),
    ),
    quantity: formatTotal(group.flatMap(({ amount }) => amount ?? [])) || null,
    lineIndexes: group.map(({ lineIndex }) => lineIndex),
  }));
}

/** Adds the reviewed entries. One that is already open was ticked on purpose, so its amount adds to that row's. */
export function addIngredients(
  listId: string,
  entries: readonly ListEntry[],
  context: AdditionContext,
): Change[] {
  const { changes, duplicates } = planAddition(listId, entries, context);
  return [
    ...changes,
    ...duplicates.map(({ entry, row }) => createListItem(listId, entry, row.items[0]!.position + 1, context)),
  ];
}
