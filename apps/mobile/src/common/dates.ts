import { tzOffset } from "@date-fns/tz";
import type { Day } from "date-fns";
import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

/** A calendar date with no zone, as `2027-03-23`. Such strings compare in date order. */
export type IsoDate = string;
/** A wall-clock time with no zone, as `2027-03-23T17:00`. */
export type LocalDateTime = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MIN_DATE: IsoDate = "1900-01-01";
export const MAX_DATE: IsoDate = "2200-12-31";

/** Reads a date or wall-clock time as if it were UTC, which makes arithmetic on it independent of any zone. */
export function parseWallClock(value: IsoDate | LocalDateTime): number {
  return Date.parse(value.includes("T") ? `${value}:00Z` : value);
}

export function formatWallClock(wallClock: number): LocalDateTime {
  return new Date(wallClock).toISOString().slice(0, 16);
}

export function getDatePart(value: IsoDate | LocalDateTime): IsoDate {
  return value.slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getDatePart(formatWallClock(parseWallClock(date) + dayCount * DAY_MS));
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (parseWallClock(endDate) - parseWallClock(startDate)) / DAY_MS;
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(parseWallClock(date)).getUTCDay();
}

// date-fns works on the device's local dates, which is safe when a date is both parsed and formatted in it.
function formatRange(start: Date, end: Date): DateRange {
  return {
    startDate: formatISO(start, { representation: "date" }),
    endDate: formatISO(end, { representation: "date" }),
  };
}

export function getWeekRange(date: IsoDate, firstWeekday: number): DateRange {
  const options = { weekStartsOn: firstWeekday as Day };
  return formatRange(startOfWeek(parseISO(date), options), endOfWeek(parseISO(date), options));
}

/** Returns the month that is `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: IsoDate, monthOffset: number = 0): DateRange {
  const day = addMonths(parseISO(date), monthOffset);
  return formatRange(startOfMonth(day), endOfMonth(day));
}

// tzOffset formats a date through Intl, which is slow. Offsets change at most once a day.
const dayStartOffsets = new Map<string, number>();

function getDayStartOffset(timeZone: string, dayIndex: number): number {
  const key = `${timeZone} ${dayIndex}`;
  let offset = dayStartOffsets.get(key);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(dayIndex * DAY_MS));
    dayStartOffsets.set(key, offset);
  }
  return offset;
}

function getOffsetMs(timeZone: string, instant: number): number {
  const dayIndex = Math.floor(instant / DAY_MS);
  const offset = getDayStartOffset(timeZone, dayIndex);
  const isConstant = offset === getDayStartOffset(timeZone, dayIndex + 1);
  return Math.round(isConstant ? offset : tzOffset(timeZone, new Date(instant))) * MINUTE_MS;
}

/** Returns what a clock in `timeZone` shows at `instant`, in milliseconds since the Unix epoch. */
export function convertToLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  return formatWallClock(instant + getOffsetMs(timeZone, instant));
}

export function convertToDate(instant: number, timeZone: string): IsoDate {
  return getDatePart(convertToLocalDateTime(instant, timeZone));
}

/**
 * Returns the instant at which a clock in `timeZone` shows `value`; a date means its midnight.
 * As in RFC 5545, a repeated time is its first occurrence, and a skipped time moves forward by the gap.
 */
export function convertToInstant(value: IsoDate | LocalDateTime, timeZone: string): number {
  const wallClock = parseWallClock(value);
  const offsetBefore = getOffsetMs(timeZone, wallClock - DAY_MS);
  const offsetAfter = getOffsetMs(timeZone, wallClock + DAY_MS);
  const matchesOffset = (offset: number): boolean => getOffsetMs(timeZone, wallClock - offset) === offset;
  return (
    wallClock - (matchesOffset(offsetBefore) || !matchesOffset(offsetAfter) ? offsetBefore : offsetAfter)
  );
}
