import type { Schedule } from "@mantel/api";

import {
  addDays,
  convertToDate,
  convertToInstant,
  countDaysBetween,
  type DateRange,
  getDatePart,
  type IsoDate,
  parseWallClock,
} from "../../common/dates";
import { memoizeByIdentity } from "../../common/memoize";

import { createDateLister } from "./recurrenceDates";

/** Bounds how many occurrences of one series overlap a date. The editor and the server refuse a longer one. */
export const MAX_REPEATING_DAY_COUNT = 366;

// UTC offsets differ by up to 26 hours.
export const MAX_ZONE_SHIFT_DAY_COUNT = 2;

/** When one occurrence takes place, for a viewer in some time zone. */
export interface Timing {
  /** The start date in the event's own zone, which identifies the occurrence in its series. */
  date: IsoDate;
  isAllDay: boolean;
  /** Milliseconds since the Unix epoch. An all-day occurrence lasts between the viewer's midnights. */
  start: number;
  /** Exclusive. */
  end: number;
  /** The days that it covers in the viewer's zone, both inclusive. */
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export const getDateLister = memoizeByIdentity((schedule: Schedule) =>
  createDateLister(schedule.recurrence_rule, schedule.start),
);

/** Returns the number of midnights between the start and the end of `schedule`. */
export function countSpannedDays({ start, end }: Pick<Schedule, "start" | "end">): number {
  return countDaysBetween(getDatePart(start), getDatePart(end));
}

/** Returns `schedule` with the same wall-clock times and length, starting on `date`. The rule is unchanged. */
export function moveSchedule(schedule: Schedule, date: IsoDate): Schedule {
  const dayCount = countSpannedDays(schedule);
  const endDate = dayCount === 0 ? date : addDays(date, dayCount);
  return { ...schedule, start: date + schedule.start.slice(10), end: endDate + schedule.end.slice(10) };
}

export function getTiming(schedule: Schedule, date: IsoDate, timeZone: string): Timing {
  const local = moveSchedule(schedule, date);
  if (schedule.all_day) {
    const start = convertToInstant(date, timeZone);
    const end = convertToInstant(addDays(local.end, 1), timeZone);
    return { date, isAllDay: true, start, end, firstDate: date, lastDate: local.end };
  }
  const eventZone = schedule.time_zone ?? timeZone;
  const start = convertToInstant(local.start, eventZone);
  const wallClockEnd = convertToInstant(local.end, eventZone);
  // A start in a daylight-saving gap moves forward, possibly past the end, and then keeps its length.
  const end =
    wallClockEnd > start ? wallClockEnd : start + parseWallClock(local.end) - parseWallClock(local.start);
  const firstDate = convertToDate(start, timeZone);
  const lastDate = end > start ? convertToDate(end - 1, timeZone) : firstDate;
  return { date, isAllDay: false, start, end, firstDate, lastDate };
}

/** Returns the occurrences that cover a day of `range` in `timeZone`, in order. */
export function listTimings(schedule: Schedule, range: DateRange, timeZone: string): Timing[] {
  const shiftDayCount = (schedule.time_zone ?? timeZone) === timeZone ? 0 : MAX_ZONE_SHIFT_DAY_COUNT;
  const maxDayCount = schedule.recurrence_rule ? MAX_REPEATING_DAY_COUNT : Infinity;
  const spannedDayCount = Math.min(countSpannedDays(schedule), maxDayCount);
  return getDateLister(schedule)({
    startDate: addDays(range.startDate, -spannedDayCount - shiftDayCount),
    endDate: addDays(range.endDate, shiftDayCount),
  })
    .map((date) => getTiming(schedule, date, timeZone))
    .filter(({ firstDate, lastDate }) => firstDate <= range.endDate && lastDate >= range.startDate);
}

/**
 * Returns the occurrences that cover a day of `range` in the event's own zone, in order:
 * ISO instants for a timed event, and inclusive dates for an all-day one. It is the plain-value form of
 * `listTimings`, through which Home, the calendar, widgets and reminders all expand.
 */
export function expandOccurrences(schedule: Schedule, range: DateRange): { start: string; end: string }[] {
  return listTimings(schedule, range, schedule.time_zone ?? "UTC").map((timing) =>
    timing.isAllDay
      ? { start: timing.firstDate, end: timing.lastDate }
      : { start: new Date(timing.start).toISOString(), end: new Date(timing.end).toISOString() },
  );
}
