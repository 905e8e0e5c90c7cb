import { RRuleTemporal } from "rrule-temporal";

import {
  addDays,
  countDaysBetween,
  type DateRange,
  formatWallClock,
  getDatePart,
  type IsoDate,
  listDates,
  type LocalDateTime,
  MAX_DATE,
  MIN_DATE,
  parseWallClock,
} from "../../common/dates";

import {
  formatRecurrence,
  getDayOfMonth,
  getExplicitPattern,
  getMonth,
  getWeekdayCode,
  parseRecurrence,
  type RecurrencePattern,
} from "./recurrence";

// Lets a daily rule with COUNT be counted across every supported year.
const MAX_ITERATION_COUNT = countDaysBetween(MIN_DATE, MAX_DATE) + 2;
const MAX_PRECHECK_DAY_COUNT = 6;
const FIRST_SEARCH_DAY_COUNT = 32;

/** Returns the dates in a range on which occurrences start, in order. */
export type DateLister = (range: DateRange) => IsoDate[];

/**
 * Returns false if no date of `range` passes the filters of `pattern`. Most rules have none in the two days
 * that Home shows, and this check costs far less than the library's parsing of the rule.
 */
function canMatch({ byDay, byMonth, byMonthDay }: RecurrencePattern, range: DateRange): boolean {
  const passesFilters = (date: IsoDate): boolean =>
    (byMonth.length === 0 || byMonth.includes(getMonth(date))) &&
    (byMonthDay.length === 0 || byMonthDay.some((day) => day < 0 || day === getDayOfMonth(date))) &&
    (byDay.length === 0 || byDay.some((code) => code.endsWith(getWeekdayCode(date))));
  return (
    countDaysBetween(range.startDate, range.endDate) > MAX_PRECHECK_DAY_COUNT ||
    listDates(range).some(passesFilters)
  );
}

/**
 * An occurrence keeps the wall-clock time of `start`, so the rule is expanded on dates alone, in UTC.
 * Without a readable rule, the date of `start` is the only one.
 */
export function createDateLister(rule: string | null, start: IsoDate | LocalDateTime): DateLister {
  const firstDate = getDatePart(start);
  const recurrence = rule === null ? null : parseRecurrence(rule, start);
  const lastDate = recurrence ? (recurrence.untilDate ?? MAX_DATE) : firstDate;
  let generator: RRuleTemporal | undefined;

  return (range) => {
    const startDate = range.startDate > firstDate ? range.startDate : firstDate;
    const endDate = range.endDate < lastDate ? range.endDate : lastDate;
    if (startDate > endDate) {
      return [];
    }
    if (!recurrence) {
      return [firstDate];
    }
    const pattern = getExplicitPattern(recurrence, firstDate);
    if (startDate !== firstDate && !canMatch(pattern, { startDate, endDate })) {
      return [];
    }
    try {
      const endlessRule = formatRecurrence({ ...recurrence, untilDate: null });
      generator ??= new RRuleTemporal({
        rruleString: `DTSTART:${firstDate.replace(/-/g, "")}T000000Z\nRRULE:${endlessRule}`,
        maxIterations: MAX_ITERATION_COUNT,
      });
      return generator
        .between(new Date(parseWallClock(startDate)), new Date(parseWallClock(endDate)), true)
        .map((value) => getDatePart(formatWallClock(value.epochMilliseconds)));
    } catch {
      // The library refuses the rule, and one such record must not break the whole calendar.
      return startDate === firstDate ? [firstDate] : [];
    }
  };
}

export function includesDate(lister: DateLister, date: IsoDate): boolean {
  return lister({ startDate: date, endDate: date }).length > 0;
}

/** Returns the first accepted date from `fromDate` on (direction 1) or back (-1), in windows that double. */
export function searchDates(
  lister: DateLister,
  fromDate: IsoDate,
  direction: 1 | -1,
  isAccepted: (date: IsoDate) => boolean = () => true,
): IsoDate | undefined {
  let nearDate = fromDate;
  for (let dayCount = FIRST_SEARCH_DAY_COUNT; nearDate >= MIN_DATE && nearDate <= MAX_DATE; dayCount *= 2) {
    const farDate = addDays(nearDate, direction * dayCount);
    const dates =
      direction === 1
        ? lister({ startDate: nearDate, endDate: farDate < MAX_DATE ? farDate : MAX_DATE })
        : lister({ startDate: farDate, endDate: nearDate }).reverse();
    const date = dates.find(isAccepted);
    if (date) {
      return date;
    }
    nearDate = addDays(farDate, direction);
  }
  return undefined;
}

/** Returns the rule that yields the rest of the series when it starts at the occurrence on `date`. */
export function advanceRecurrenceRule(rule: string, start: IsoDate | LocalDateTime, date: IsoDate): string {
  const recurrence = parseRecurrence(rule, start);
  if (!recurrence?.count) {
    return rule;
  }
  const pastDates = createDateLister(rule, start)({ startDate: MIN_DATE, endDate: addDays(date, -1) });
  return formatRecurrence({ ...recurrence, count: Math.max(1, recurrence.count - pastDates.length) });
}

/** Returns the rule without its occurrences from `date` on. */
export function truncateRecurrenceRule(rule: string, start: IsoDate | LocalDateTime, date: IsoDate): string {
  const recurrence = parseRecurrence(rule, start);
  const untilDate = searchDates(createDateLister(rule, start), addDays(date, -1), -1);
  return recurrence && untilDate ? formatRecurrence({ ...recurrence, count: null, untilDate }) : rule;
}

/** Returns the first occurrence after `afterDate` of a series from `anchorDate`, and the rule from there on. */
export function findNextRecurrence(
  rule: string,
  anchorDate: IsoDate,
  afterDate: IsoDate,
): { date: IsoDate; rule: string } | null {
  const date = searchDates(createDateLister(rule, anchorDate), addDays(afterDate, 1), 1);
  return date ? { date, rule: advanceRecurrenceRule(rule, anchorDate, date) } : null;
}
