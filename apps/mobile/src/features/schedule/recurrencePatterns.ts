import { addDays, type IsoDate } from "../../common/dates";

import {
  EMPTY_PATTERN,
  formatRecurrence,
  type Frequency,
  getDayOfMonth,
  getWeekdayCode,
  isEmptyPattern,
  isSamePattern,
  parseRecurrence,
  type Recurrence,
  type RecurrencePattern,
  WEEKDAY_CODES,
} from "./recurrence";
import { createDateLister, includesDate } from "./recurrenceDates";

const SHORTEST_MONTH_LENGTH = 28;
export const LAST_MONTH_DAY = 31;

/** RFC 5545 skips a month that lacks `day`. This pattern takes that month's last day instead. */
function createMonthDayPattern(day: number): RecurrencePattern {
  if (day === LAST_MONTH_DAY) {
    return { ...EMPTY_PATTERN, byMonthDay: [-1] };
  }
  if (day <= SHORTEST_MONTH_LENGTH) {
    return { ...EMPTY_PATTERN, byMonthDay: [day] };
  }
  return { ...EMPTY_PATTERN, byMonthDay: day === 29 ? [28, 29] : [28, 29, 30], bySetPos: [-1] };
}

/** Returns the day of a monthly pattern by date, 31 for the last day, or undefined for any other pattern. */
export function findMonthDay(pattern: RecurrencePattern, startDate: IsoDate): number | undefined {
  if (isEmptyPattern(pattern)) {
    return getDayOfMonth(startDate);
  }
  const lastValue = pattern.byMonthDay.at(-1) ?? 0;
  const day = lastValue === -1 ? LAST_MONTH_DAY : lastValue;
  return day > 0 && isSamePattern(pattern, createMonthDayPattern(day)) ? day : undefined;
}

/** Returns the monthly patterns that include `date`: by date first, then by weekday. */
export function listMonthlyPatterns(date: IsoDate): RecurrencePattern[] {
  const day = getDayOfMonth(date);
  const weekOrdinal = Math.ceil(day / 7);
  const isInLast = (dayCount: number): boolean => getDayOfMonth(addDays(date, dayCount)) < day;
  const days = day !== LAST_MONTH_DAY && isInLast(1) ? [day, LAST_MONTH_DAY] : [day];
  // Most months have no fifth weekday, so that one is offered only as the last.
  const ordinals = [...(weekOrdinal < 5 ? [weekOrdinal] : []), ...(isInLast(7) ? [-1] : [])];
  return [
    ...days.map(createMonthDayPattern),
    ...ordinals.map((ordinal) => ({ ...EMPTY_PATTERN, byDay: [`${ordinal}${getWeekdayCode(date)}`] })),
  ];
}

export const LEAP_DAY_PATTERN: RecurrencePattern = { ...EMPTY_PATTERN, byMonth: [2], byMonthDay: [-1] };

export function createDefaultPattern(frequency: Frequency, date: IsoDate): RecurrencePattern {
  switch (frequency) {
    case "DAILY":
      return EMPTY_PATTERN;
    case "WEEKLY":
      return { ...EMPTY_PATTERN, byDay: [getWeekdayCode(date)] };
    case "MONTHLY":
      return createMonthDayPattern(getDayOfMonth(date));
    case "YEARLY":
      return date.endsWith("-02-29") ? LEAP_DAY_PATTERN : EMPTY_PATTERN;
  }
}

/** Returns an endless recurrence with an interval of 1, whose first occurrence is `startDate`. */
export function createRecurrence(frequency: Frequency, startDate: IsoDate): Recurrence {
  const pattern = createDefaultPattern(frequency, startDate);
  return { frequency, interval: 1, count: null, untilDate: null, weekStart: null, ...pattern };
}

function alignPattern(recurrence: Recurrence, previousDate: IsoDate, date: IsoDate): RecurrencePattern {
  const { frequency, byDay } = recurrence;
  const listDates = createDateLister(formatRecurrence({ ...recurrence, untilDate: null }), date);
  if (!isEmptyPattern(recurrence) && includesDate(listDates, date)) {
    return recurrence;
  }
  if (frequency === "WEEKLY") {
    const keptCodes = byDay.filter((code) => code !== getWeekdayCode(previousDate));
    return { ...EMPTY_PATTERN, byDay: sortWeekdayCodes([...keptCodes, getWeekdayCode(date)]) };
  }
  if (frequency === "MONTHLY" && byDay.length > 0) {
    const patterns = listMonthlyPatterns(date).filter((pattern) => pattern.byDay.length > 0);
    return patterns.at(byDay[0]?.startsWith("-") ? -1 : 0) as RecurrencePattern;
  }
  return createDefaultPattern(frequency, date);
}

/** Returns the distinct weekday codes of `codes`, from `firstWeekday` on. */
export function sortWeekdayCodes(codes: readonly string[], firstWeekday: number = 1): string[] {
  const week = [...WEEKDAY_CODES.slice(firstWeekday), ...WEEKDAY_CODES.slice(0, firstWeekday)];
  return week.filter((code) => codes.includes(code));
}

/** Returns the rule closest to `rule` whose first occurrence is `startDate`. */
export function alignRecurrenceRule(rule: string, previousStartDate: IsoDate, startDate: IsoDate): string {
  const recurrence = parseRecurrence(rule, previousStartDate);
  if (!recurrence || previousStartDate === startDate) {
    return rule;
  }
  const { untilDate } = recurrence;
  return formatRecurrence({
    ...recurrence,
    ...alignPattern(recurrence, previousStartDate, startDate),
    untilDate: untilDate && untilDate < startDate ? startDate : untilDate,
  });
}
