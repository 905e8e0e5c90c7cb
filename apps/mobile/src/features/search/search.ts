import type { Records } from "@mantel/sync";

import type { IsoDate } from "../../common/dates";
import { cleanLine, foldText } from "../../common/text";

import { getIndex, type IndexBlock, SEARCH_TYPES, type SearchRecord, type SearchType } from "./searchIndex";

const MIN_QUERY_LENGTH = 2;

export interface SearchGroup {
  type: SearchType;
  records: SearchRecord[];
}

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
  // Two letters can match thousands of records, so they are put in buckets rather than sorted.
  const recordsByRank: SearchRecord[][] = [[], [], [], []];
  for (const block of getIndex(table)) {
    forEachMatch(block, terms, (index, isInTitle) => {
      const isCurrent = block.entries[index]!.lastCurrentDate >= today;
      recordsByRank[2 * Number(isInTitle) + Number(isCurrent)]!.push(block.records[index]!);
    });
  }
  // A table lists records in the order in which they arrived.
  return ([] as SearchRecord[]).concat(...recordsByRank).reverse();
}

function forEachMatch(
  { entries, offsets, text }: IndexBlock,
  terms: readonly string[],
  onMatch: (index: number, isInTitle: boolean) => void,
): void {
  // Each term's first position from the current entry on, so that no text is scanned twice.
  const positions = terms.map(() => -1);
  for (let index = 0; index < entries.length; index++) {
    const start = offsets[index]!;
    let lastPosition = start;
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      if (positions[termIndex]! < start) {
        positions[termIndex] = text.indexOf(terms[termIndex]!, start);
      }
      if (positions[termIndex] === -1) {
        return;
      }
      lastPosition = Math.max(lastPosition, positions[termIndex]!);
    }
    if (lastPosition < offsets[index + 1]!) {
      onMatch(index, lastPosition < start + entries[index]!.titleLength);
    }
  }
}
