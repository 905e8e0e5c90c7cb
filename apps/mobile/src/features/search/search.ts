import type { RecordOf, Records } from "@mantel/sync";

import type { IsoDate } from "../../common/dates";
import { memoizeByIdentity } from "../../common/memoize";
import { cleanLine, foldText } from "../../common/text";
import { describeCategory, formatAmountInput, getExpenseTitle } from "../expenses/logic";

export const MIN_QUERY_LENGTH = 2;

/** In display order. */
const SEARCH_TYPES = [
  "event",
  "task",
  "recipe",
  "list_item",
  "inventory_item",
  "list",
  "loyalty_card",
  "expense",
] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];
export type SearchRecord = { [Type in SearchType]: RecordOf<Type> }[SearchType];

export interface SearchGroup {
  type: SearchType;
  records: SearchRecord[];
}

/** Returns a record's searchable texts, with its title first. */
export function getSearchTexts(
  record: SearchRecord,
): [title: string, ...details: (string | null | undefined)[]] {
  switch (record.type) {
    case "event":
      return [record.title, record.location, record.notes];
    case "task":
      return [record.title];
    case "recipe":
      return [record.name, ...record.ingredients, record.steps];
    case "list":
      return [record.name, record.body];
    case "list_item":
    case "inventory_item":
      return [record.name];
    case "loyalty_card":
      return [record.store_name, record.code?.value];
    case "expense":
      return [getExpenseTitle(record), describeCategory(record.category).label];
  }
}

/** Finished, past and checked records rank below the others. */
function isCurrent(record: SearchRecord, today: IsoDate): boolean {
  switch (record.type) {
    case "event":
      return record.schedule.end >= today || record.schedule.recurrence_rule !== null;
    case "task":
      return !record.done;
    case "list_item":
      return !record.checked;
    default:
      return true;
  }
}

const getIndexEntry = memoizeByIdentity((record: SearchRecord) => {
  const texts = getSearchTexts(record);
  if (record.type === "expense") {
    const amount = formatAmountInput(record.amount_cents);
    texts.push(amount, amount.replace(".", ","));
  }
  return { record, title: foldText(texts[0]), text: foldText(texts.join("\n")) };
});

// After an edit, only the edited record is folded again.
const getIndex = memoizeByIdentity((table: ReadonlyMap<string, SearchRecord>) =>
  Array.from(table.values(), getIndexEntry),
);

/** Builds the index ahead of the first keystroke. */
export function prepareSearch(records: Records): void {
  SEARCH_TYPES.forEach((type) => getIndex(records[type]));
}

/** Returns the folded words of `query`, or none if it is too short. */
export function parseQuery(query: string): string[] {
  const text = cleanLine(query);
  return text.length < MIN_QUERY_LENGTH ? [] : foldText(text).split(" ").filter(Boolean);
}

/** Returns the records that contain every term, in any field: title matches first, then current, then newest. */
export function searchRecords(records: Records, terms: readonly string[], today: IsoDate): SearchGroup[] {
  if (terms.length === 0) {
    return [];
  }
  return SEARCH_TYPES.map((type) => ({ type, records: searchTable(records[type], terms, today) })).filter(
    (group) => group.records.length > 0,
  );
}

function searchTable(
  table: ReadonlyMap<string, SearchRecord>,
  terms: readonly string[],
  today: IsoDate,
): SearchRecord[] {
  const containsAllTerms = (text: string): boolean => terms.every((term) => text.includes(term));
  // Two letters can match thousands of records, so they are put in buckets rather than sorted.
  const recordsByRank: SearchRecord[][] = [[], [], [], []];
  for (const { record, title, text } of getIndex(table)) {
    if (containsAllTerms(text)) {
      recordsByRank[2 * Number(containsAllTerms(title)) + Number(isCurrent(record, today))]?.push(record);
    }
  }
  // A table lists records in the order in which they arrived.
  return ([] as SearchRecord[]).concat(...recordsByRank).reverse();
}
