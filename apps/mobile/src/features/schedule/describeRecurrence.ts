import { addDays, type IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import { joinNames } from "../../common/text";

import {
  getWeekdayCode,
  isEmptyPattern,
  isSamePattern,
  parseRecurrence,
  type Recurrence,
  type RecurrencePattern,
  WEEKDAY_CODES,
} from "./recurrence";
import { findMonthDay, LAST_MONTH_DAY, LEAP_DAY_PATTERN, sortWeekdayCodes } from "./recurrencePatterns";
import { strings } from "./strings";

const A_SUNDAY = "2023-01-01";
const WORKDAY_CODES = "MO,TU,WE,TH,FR";

export function formatWeekdayCode(
  code: string,
  style: "weekday" | "shortWeekday" | "narrowWeekday",
  formatter: Formatter,
): string {
  return formatter.formatDate(addDays(A_SUNDAY, WEEKDAY_CODES.indexOf(code)), style);
}

/** Returns "the 23rd" or "the last Friday", or undefined for a pattern that the editor does not write. */
export function describeMonthlyPattern(
  pattern: RecurrencePattern,
  startDate: IsoDate,
  formatter: Formatter,
): string | undefined {
  const day = findMonthDay(pattern, startDate);
  if (day !== undefined) {
    return day === LAST_MONTH_DAY ? strings.lastMonthDay : strings.monthDay(day);
  }
  const [, ordinal, code] = /^([1-4]|-1)([A-Z]{2})$/.exec(pattern.byDay.join()) ?? [];
  return code && isEmptyPattern({ ...pattern, byDay: [] })
    ? strings.monthWeekday(Number(ordinal), formatWeekdayCode(code, "weekday", formatter))
    : undefined;
}

function describeWeekly({ byDay, interval }: Recurrence, startDate: IsoDate, formatter: Formatter): string {
  const codes = byDay.length > 0 ? byDay : [getWeekdayCode(startDate)];
  if (interval === 1 && sortWeekdayCodes(codes).length === WEEKDAY_CODES.length) {
    return strings.every("DAILY", 1);
  }
  if (interval === 1 && sortWeekdayCodes(codes).join() === WORKDAY_CODES) {
    return strings.everyWorkday;
  }
  const names = sortWeekdayCodes(codes, formatter.region.firstWeekday).map((code) =>
    formatWeekdayCode(code, codes.length > 1 ? "shortWeekday" : "weekday", formatter),
  );
  return interval === 1
    ? strings.everyWeekday(joinNames(names))
    : strings.onDays(strings.every("WEEKLY", interval), joinNames(names));
}

function describeDays(recurrence: Recurrence, startDate: IsoDate, formatter: Formatter): string {
  const { frequency } = recurrence;
  const period = strings.every(frequency, recurrence.interval);
  if (frequency === "WEEKLY" && isEmptyPattern({ ...recurrence, byDay: [] })) {
    return describeWeekly(recurrence, startDate, formatter);
  }
  if (frequency === "MONTHLY") {
    const days = describeMonthlyPattern(recurrence, startDate, formatter);
    return strings.onDays(period, days ?? strings.otherDays);
  }
  const isPlain =
    isEmptyPattern(recurrence) || (frequency === "YEARLY" && isSamePattern(recurrence, LEAP_DAY_PATTERN));
  return isPlain ? period : strings.onDays(period, strings.otherDays);
}

/** Returns "Every Tuesday", "Every 2 months on the 23rd, 5 times" or "Every day until 4 Apr 2027". */
export function describeRecurrence(rule: string, startDate: IsoDate, formatter: Formatter): string {
  const recurrence = parseRecurrence(rule, startDate);
  if (!recurrence) {
    return strings.never;
  }
  const days = describeDays(recurrence, startDate, formatter);
  if (recurrence.count) {
    return strings.withCount(days, recurrence.count);
  }
  return recurrence.untilDate
    ? strings.withUntil(days, formatter.formatDate(recurrence.untilDate, "shortWithYear"))
    : days;
}
