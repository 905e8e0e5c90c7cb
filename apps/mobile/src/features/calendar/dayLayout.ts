import { convertToLocalDateTime, type IsoDate, MINUTE_MS, parseWallClock } from "../../common/dates";
import type { Occurrence } from "../schedule/logic";

export const DAY_MINUTE_COUNT = 24 * 60;

/** A block is drawn at least this long, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTE_COUNT = 45;

export interface DayBlock {
  occurrence: Occurrence;
  /** Wall-clock minutes since midnight. */
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnSpan: number;
  /** The number of columns of the group of overlapping blocks that it belongs to. */
  columnCount: number;
}

export interface DayLayout {
  /** All-day occurrences, and timed ones that last through the whole day. */
  allDayOccurrences: Occurrence[];
  blocks: DayBlock[];
}

/** Returns the wall-clock minute of `instant` on `date`, clamped to that day. */
export function getMinuteOfDay(instant: number, date: IsoDate, timeZone: string): number {
  const minute =
    (parseWallClock(convertToLocalDateTime(instant, timeZone)) - parseWallClock(date)) / MINUTE_MS;
  return Math.min(Math.max(minute, 0), DAY_MINUTE_COUNT);
}

function createBlock(occurrence: Occurrence, date: IsoDate, timeZone: string): DayBlock {
  const startMinute = Math.min(
    getMinuteOfDay(occurrence.start, date, timeZone),
    DAY_MINUTE_COUNT - MIN_BLOCK_MINUTE_COUNT,
  );
  const endMinute = Math.max(
    getMinuteOfDay(occurrence.end, date, timeZone),
    startMinute + MIN_BLOCK_MINUTE_COUNT,
  );
  return { occurrence, startMinute, endMinute, columnIndex: 0, columnSpan: 1, columnCount: 1 };
}

function isOverlapping(first: DayBlock, second: DayBlock): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Splits blocks, sorted by start, wherever nothing is in progress. */
function groupOverlappingBlocks(blocks: readonly DayBlock[]): DayBlock[][] {
  const groups: DayBlock[][] = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups.at(-1)?.push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

/** Puts each block in the first free column, then widens it over the free columns to its right. */
function assignColumns(group: readonly DayBlock[]): DayBlock[] {
  const columns: DayBlock[][] = [];
  const isFree = (column: DayBlock[], block: DayBlock): boolean =>
    !column.some((other) => isOverlapping(block, other));
  const placedBlocks = group.map((block) => {
    const freeIndex = columns.findIndex((column) => isFree(column, block));
    const columnIndex = freeIndex === -1 ? columns.length : freeIndex;
    (columns[columnIndex] ??= []).push(block);
    return { ...block, columnIndex };
  });
  return placedBlocks.map((block) => {
    const takenIndex = columns.findIndex(
      (column, index) => index > block.columnIndex && !isFree(column, block),
    );
    const columnSpan = (takenIndex === -1 ? columns.length : takenIndex) - block.columnIndex;
    return { ...block, columnSpan, columnCount: columns.length };
  });
}

export function layOutDay(occurrences: readonly Occurrence[], date: IsoDate, timeZone: string): DayLayout {
  const blocks = occurrences.map((occurrence) => createBlock(occurrence, date, timeZone));
  const isAllDay = ({ occurrence, startMinute, endMinute }: DayBlock): boolean =>
    occurrence.isAllDay || endMinute - startMinute === DAY_MINUTE_COUNT;
  const timedBlocks = blocks
    .filter((block) => !isAllDay(block))
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);
  return {
    allDayOccurrences: blocks.filter(isAllDay).map((block) => block.occurrence),
    blocks: groupOverlappingBlocks(timedBlocks).flatMap(assignColumns),
  };
}
