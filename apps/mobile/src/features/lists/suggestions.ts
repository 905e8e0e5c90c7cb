import type { HiddenRecords, Records } from "@mantel/sync";

import { compareNames, foldText } from "../../common/text";

import { getRecordNameKey, groupByKey } from "./listRows";

const MAX_SUGGESTION_COUNT = 8;

export interface KnownName {
  name: string;
  nameKey: string;
  foldedName: string;
}

/** Returns the household's earlier items, the most frequent first. One deleted unchecked may be a typo, and is left out. */
export function listKnownNames(
  items: Records["list_item"],
  deletedItems: HiddenRecords["list_item"],
  products: Records["product_code"],
): KnownName[] {
  const clearedItems = [...deletedItems.values()].filter((item): item is typeof item & { name: string } =>
    Boolean(item.checked && item.name),
  );
  return [...groupByKey([...items.values(), ...clearedItems, ...products.values()], getRecordNameKey)]
    .map(([nameKey, records]) => ({ nameKey, name: records[0]!.name, count: records.length }))
    .sort((first, second) => second.count - first.count || compareNames(first.name, second.name))
    .map(({ name, nameKey }) => ({ name, nameKey, foldedName: foldText(name) }));
}

/** Returns the names with a word that starts with `typedName`. */
export function suggestNames(
  knownNames: readonly KnownName[],
  typedName: string,
  excludedKeys: ReadonlySet<string>,
): string[] {
  const prefix = ` ${foldText(typedName)}`;
  return knownNames
    .filter(({ nameKey, foldedName }) => !excludedKeys.has(nameKey) && ` ${foldedName}`.includes(prefix))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
