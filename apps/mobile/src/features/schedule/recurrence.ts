import {
  addDays,
  getWeekday,
  type IsoDate,
  type LocalDateTime,
  MAX_DATE,
  MIN_DATE,
} from "../../common/dates";

export const FREQUENCIES = ["DAILY", "WEEKLY", "MONTHLY", "YEARLY"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** RFC 5545 weekday codes, indexed as `getWeekday` counts. */
export const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** The parts of an RRULE that the server accepts. */
export interface Recurrence {
  frequency: Frequency;
  interval: number;
  count: number | null;
  /** The last date on which an occurrence can start. */
  untilDate: IsoDate | null;
  /** Weekday codes, each with an optional ordinal: `TU`, `2TU`, `-1TU`. */
  byDay: string[];
  byMonthDay: number[];
  byMonth: number[];
  bySetPos: number[];
  weekStart: string | null;
}

/** The parts of a rule that select days within each period. */
export type RecurrencePattern = Pick<Recurrence, "byDay" | "byMonthDay" | "byMonth" | "bySetPos">;

export const EMPTY_PATTERN: RecurrencePattern = { byDay: [], byMonthDay: [], byMonth: [], bySetPos: [] };

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

export function getWeekdayCode(date: IsoDate): string {
  return WEEKDAY_CODES[getWeekday(date)] as string;
}

export function isSamePattern(first: RecurrencePattern, second: RecurrencePattern): boolean {
  const names = Object.keys(EMPTY_PATTERN) as (keyof RecurrencePattern)[];
  return names.every((name) => first[name].join() === second[name].join());
}

export function isEmptyPattern(pattern: RecurrencePattern): boolean {
  return isSamePattern(pattern, EMPTY_PATTERN);
}

/** Spells out the days that a rule without BY parts takes from its start. */
export function getExplicitPattern(recurrence: Recurrence, startDate: IsoDate): RecurrencePattern {
  if (!isEmptyPattern(recurrence)) {
    return recurrence;
  }
  const { frequency } = recurrence;
  return {
    byDay: frequency === "WEEKLY" ? [getWeekdayCode(startDate)] : [],
    byMonthDay: frequency === "MONTHLY" || frequency === "YEARLY" ? [getDayOfMonth(startDate)] : [],
    byMonth: frequency === "YEARLY" ? [getMonth(startDate)] : [],
    bySetPos: [],
  };
}

/** Returns `text`, such as a link's parameter, if it is a date that exists within the supported years. */
export function parseSupportedDate(text: string = ""): IsoDate | undefined {
  const isParsable = /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
  return isParsable && text >= MIN_DATE && text <= MAX_DATE && addDays(text, 0) === text ? text : undefined;
}

function parseUntil(value: string | undefined, start: IsoDate | LocalDateTime): IsoDate | null {
  const match = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d))?/.exec(value ?? "");
  if (!match) {
    return null;
  }
  const [, year, month, day, hour = "23", minute = "59"] = match;
  const date = `${year}-${month}-${day}`;
  if (!parseSupportedDate(date)) {
    return null;
  }
  return `${hour}:${minute}` < start.slice(11) ? addDays(date, -1) : date;
}

/** Returns null unless `rule` has a daily or longer FREQ. The time of `start` decides UNTIL's last date. */
export function parseRecurrence(rule: string, start: IsoDate | LocalDateTime): Recurrence | null {
  const parts = new Map(rule.split(";").map((part) => part.split("=") as [string, string | undefined]));
  const readList = (name: string): string[] => parts.get(name)?.split(",") ?? [];
  const frequency = FREQUENCIES.find((candidate) => candidate === parts.get("FREQ"));
  if (!frequency) {
    return null;
  }
  return {
    frequency,
    interval: Number(parts.get("INTERVAL")) || 1,
    count: Number(parts.get("COUNT")) || null,
    untilDate: parseUntil(parts.get("UNTIL"), start),
    byDay: readList("BYDAY"),
    byMonthDay: readList("BYMONTHDAY").map(Number),
    byMonth: readList("BYMONTH").map(Number),
    bySetPos: readList("BYSETPOS").map(Number),
    weekStart: parts.get("WKST") ?? null,
  };
}

export function formatRecurrence(recurrence: Recurrence): string {
  const parts = {
    FREQ: recurrence.frequency,
    INTERVAL: recurrence.interval === 1 ? null : recurrence.interval,
    BYMONTH: recurrence.byMonth.join(","),
    BYMONTHDAY: recurrence.byMonthDay.join(","),
    BYDAY: recurrence.byDay.join(","),
    BYSETPOS: recurrence.bySetPos.join(","),
    WKST: recurrence.weekStart,
    COUNT: recurrence.count,
    // The end of the day keeps the last occurrence whatever its time is changed to.
    UNTIL: recurrence.untilDate && `${recurrence.untilDate.replace(/-/g, "")}T235959`,
  };
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(";");
}
