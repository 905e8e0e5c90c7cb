import type { Schedule } from "@mantel/api";

import { addDays, getDatePart, type IsoDate, MAX_DATE, MIN_DATE } from "../../common/dates";

import { getDateLister } from "./expansion";
import { formatRecurrence, getExplicitPattern, parseRecurrence } from "./recurrence";
import { createDateLister, includesDate, searchDates } from "./recurrenceDates";

/**
 * `rule` has an occurrence on `date`. Returns the start from which it also covers the past of a series
 * that began on `previousStartDate` and was moved by `dayCount`.
 */
export function findSeriesStart(
  rule: string,
  date: IsoDate,
  previousStartDate: IsoDate,
  dayCount: number,
): IsoDate {
  const recurrence = parseRecurrence(rule, date);
  const movedDate = addDays(previousStartDate, dayCount);
  if (!recurrence || movedDate < MIN_DATE) {
    return date;
  }
  const endless = { ...recurrence, count: null, untilDate: null };
  const isValidStart = (startDate: IsoDate): boolean => {
    const listDates = createDateLister(formatRecurrence(endless), startDate);
    return includesDate(listDates, startDate) && includesDate(listDates, date);
  };
  if (isValidStart(movedDate)) {
    return movedDate;
  }
  const earliestDate = dayCount < 0 ? movedDate : previousStartDate;
  const candidateRule = formatRecurrence({
    ...endless,
    ...getExplicitPattern(recurrence, date),
    count: null,
    interval: 1,
    untilDate: date,
  });
  return searchDates(createDateLister(candidateRule, earliestDate), earliestDate, 1, isValidStart) ?? date;
}

/** Postpones the UNTIL of `rule` where it would drop the last occurrence of `previous`, moved by `dayCount`. */
export function keepLastOccurrence(rule: string, previous: Schedule, dayCount: number): string {
  const recurrence = parseRecurrence(rule, previous.start);
  if (!recurrence?.untilDate || dayCount <= 0) {
    return rule;
  }
  const lastDate =
    searchDates(getDateLister(previous), recurrence.untilDate, -1) ?? getDatePart(previous.start);
  const untilDate = addDays(lastDate, dayCount);
  return untilDate > recurrence.untilDate && untilDate <= MAX_DATE
    ? formatRecurrence({ ...recurrence, untilDate })
    : rule;
}
