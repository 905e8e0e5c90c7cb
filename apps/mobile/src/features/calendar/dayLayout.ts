import { convertToLocalDateTime, type IsoDate, MINUTE_MS, parseWallClock } from "../../common/dates";
import type { Occurrence } from "../schedule/logic";

export const DAY_MINUTE_COUNT = 24 * 60;

/** A block is drawn at least this long, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTE_COUNT = 45;

export interface DayBlock {
  /** Several only where the group has more columns than fit. */
  occurrences: [Occurrence, ...Occurrence[]];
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
  return { occurrences: [occurrence], startMinute, endMinute, columnIndex: 0, columnSpan: 1, columnCount: 1 };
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

function isFree(column: readonly DayBlock[], block: DayBlock): boolean {
  return !column.some((other) => isOverlapping(block, other));
}

function mergeBlocks(first: DayBlock, second: DayBlock): DayBlock {
  const endMinute = Math.max(first.endMinute, second.endMinute);
  return { ...first, endMinute, occurrences: [...first.occurrences, ...second.occurrences] };
}

/** Puts each block in the first free column. Without one, it joins the block that occupies the last column. */
function fillColumns(group: readonly DayBlock[], maxColumnCount: number): DayBlock[][] {
  const columns: DayBlock[][] = [];
  for (const block of group) {
    const freeColumn = columns.find((column) => isFree(column, block));
    if (freeColumn) {
      freeColumn.push(block);
    } else if (columns.length < maxColumnCount) {
      columns.push([block]);
    } else {
      const lastColumn = columns.at(-1) as DayBlock[];
      lastColumn.push(mergeBlocks(lastColumn.pop() as DayBlock, block));
    }
  }
  return columns;
}

/** Widens each block over the free columns to its right. */
function positionBlocks(columns: readonly DayBlock[][]): DayBlock[] {
  return columns.flatMap((blocks, columnIndex) =>
    blocks.map((block) => {
      const takenIndex = columns.findIndex((column, index) => index > columnIndex && !isFree(column, block));
      const columnSpan = (takenIndex === -1 ? columns.length : takenIndex) - columnIndex;
      return { ...block, columnIndex, columnSpan, columnCount: columns.length };
    }),
  );
}

function isAllDay({ occurrences, startMinute, endMinute }: DayBlock): boolean {
  return occurrences[0].isAllDay || endMinute - startMinute === DAY_MINUTE_COUNT;
}

export function layOutDay(
  occurrences: readonly Occurrence[],
  date: IsoDate,
  timeZone: string,
  maxColumnCount: number,
): DayLayout {
  const blocks = occurrences.map((occurrence) => createBlock(occurrence, date, timeZone));
  const timedBlocks = blocks
    .filter((block) => !isAllDay(block))
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);
  return {
    allDayOccurrences: blocks.filter(isAllDay).flatMap((block) => block.occurrences),
    blocks: groupOverlappingBlocks(timedBlocks)
      .flatMap((group) => positionBlocks(fillColumns(group, maxColumnCount)))
      .sort((first, second) => first.startMinute - second.startMinute),
  };
}
