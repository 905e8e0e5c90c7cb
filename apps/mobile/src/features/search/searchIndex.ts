import type { RecordOf } from "@mantel/sync";

import { type IsoDate, MAX_DATE, MIN_DATE } from "../../common/dates";
import { memoizeByIdentity } from "../../common/memoize";
import { foldText } from "../../common/text";
import { describeCategory, formatAmountInput, getExpenseTitle } from "../expenses/logic";

const BLOCK_SIZE = 128;

/** In display order. */
export const SEARCH_TYPES = [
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

/** Returns the last date on which `record` is current. Finished, past and checked records rank below the others. */
function getLastCurrentDate(record: SearchRecord): IsoDate {
  switch (record.type) {
    case "event":
      return record.schedule.recurrence_rule === null ? record.schedule.end : MAX_DATE;
    case "task":
      return record.done ? MIN_DATE : MAX_DATE;
    case "list_item":
      return record.checked ? MIN_DATE : MAX_DATE;
    default:
      return MAX_DATE;
  }
}

const getIndexEntry = memoizeByIdentity((record: SearchRecord) => {
  const texts = getSearchTexts(record);
  if (record.type === "expense") {
    const amount = formatAmountInput(record.amount_cents);
    texts.push(amount, amount.replace(".", ","));
  }
  const text = foldText(texts.join("\n"));
  return { text, titleLength: foldText(texts[0]).length, lastCurrentDate: getLastCurrentDate(record) };
});

/** Consecutive records with their texts joined, because one long text scans far faster than many short ones. */
export interface IndexBlock {
  records: SearchRecord[];
  entries: ReturnType<typeof getIndexEntry>[];
  text: string;
  /** Where each entry starts in `text`, and where the next would start. */
  offsets: number[];
}

const blocksByFirstRecord = new WeakMap<SearchRecord, IndexBlock>();

function createBlock(records: SearchRecord[]): IndexBlock {
  const entries = records.map(getIndexEntry);
  const offsets = [0];
  entries.forEach(({ text }, index) => offsets.push(offsets[index]! + text.length + 1));
  return { records, entries, offsets, text: entries.map(({ text }) => text).join("\n") };
}

/** After an edit, only the block of the edited record is built again. */
export const getIndex = memoizeByIdentity((table: ReadonlyMap<string, SearchRecord>): IndexBlock[] => {
  const allRecords = [...table.values()];
  return Array.from({ length: Math.ceil(allRecords.length / BLOCK_SIZE) }, (_, blockIndex) => {
    const records = allRecords.slice(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE);
    const cached = blocksByFirstRecord.get(records[0]!);
    const isCurrent =
      cached?.records.length === records.length &&
      records.every((record, index) => record === cached.records[index]);
    const block = isCurrent ? cached : createBlock(records);
    blocksByFirstRecord.set(records[0]!, block);
    return block;
  });
});
