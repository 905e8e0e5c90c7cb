import type { EventRecord, Records } from "@mantel/sync";

import { addDays, type DateRange, getDatePart, type IsoDate, listDates } from "../../common/dates";
import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits } from "../../common/text";

import { getDateLister, getTiming, listTimings, MAX_ZONE_SHIFT_DAY_COUNT, type Timing } from "./expansion";
import { includesDate, searchDates } from "./recurrenceDates";

export interface Occurrence extends Timing {
  key: string;
  event: EventRecord;
}

export type EventRecords = Pick<Records, "event" | "event_exclusion">;

const MAX_CACHED_RANGE_COUNT = 16;

const indexExclusions = memoizeByIdentity((exclusions: Records["event_exclusion"]) => {
  const datesByEventId = new Map<string, Set<IsoDate>>();
  for (const { event_id, date } of exclusions.values()) {
    datesByEventId.set(event_id, (datesByEventId.get(event_id) ?? new Set<IsoDate>()).add(date));
  }
  return datesByEventId;
});

export function listExcludedDates(records: EventRecords, eventId: string): IsoDate[] {
  return [...(indexExclusions(records.event_exclusion).get(eventId) ?? [])].sort();
}

/** An exclusion applies only while its event repeats, so that a leftover one cannot hide a single event. */
export function isExcluded(records: EventRecords, event: EventRecord, date: IsoDate): boolean {
  return (
    event.schedule.recurrence_rule !== null &&
    indexExclusions(records.event_exclusion).get(event.id)?.has(date) === true
  );
}

function createOccurrence(event: EventRecord, timing: Timing): Occurrence {
  return { key: `${event.id} ${timing.date}`, event, ...timing };
}

// By range and zone, least recently used first. After an edit, only the edited event is expanded again.
const expanders = new Map<string, (event: EventRecord) => Occurrence[]>();

function getExpander(range: DateRange, timeZone: string): (event: EventRecord) => Occurrence[] {
  const key = `${range.startDate} ${range.endDate} ${timeZone}`;
  const expand =
    expanders.get(key) ??
    memoizeByIdentity((event: EventRecord) =>
      listTimings(event.schedule, range, timeZone).map((timing) => createOccurrence(event, timing)),
    );
  expanders.delete(key);
  expanders.set(key, expand);
  if (expanders.size > MAX_CACHED_RANGE_COUNT) {
    expanders.delete(expanders.keys().next().value as string);
  }
  return expand;
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    Number(second.isAllDay) - Number(first.isAllDay) ||
    first.start - second.start ||
    first.end - second.end ||
    compareCodeUnits(first.event.title, second.event.title) ||
    compareCodeUnits(first.key, second.key)
  );
}

/** Returns the occurrences that cover a day of `range` in `timeZone`: all-day ones first, then by start. */
export function listOccurrences(records: EventRecords, range: DateRange, timeZone: string): Occurrence[] {
  const expand = getExpander(range, timeZone);
  const earliestEnd = addDays(range.startDate, -MAX_ZONE_SHIFT_DAY_COUNT);
  const startLimit = addDays(range.endDate, MAX_ZONE_SHIFT_DAY_COUNT + 1);
  const occurrences: Occurrence[] = [];
  for (const event of records.event.values()) {
    const { start, end, recurrence_rule } = event.schedule;
    if (start < startLimit && (recurrence_rule !== null || end >= earliestEnd)) {
      for (const occurrence of expand(event)) {
        if (!isExcluded(records, event, occurrence.date)) {
          occurrences.push(occurrence);
        }
      }
    }
  }
  return occurrences.sort(compareOccurrences);
}

/** Returns an entry for every date of `range`. An occurrence is listed under each day that it covers. */
export function groupOccurrencesByDate(
  occurrences: readonly Occurrence[],
  range: DateRange,
): Map<IsoDate, Occurrence[]> {
  const dates = listDates(range);
  const groups = new Map(dates.map((date) => [date, [] as Occurrence[]]));
  for (const occurrence of occurrences) {
    const { firstDate, lastDate } = occurrence;
    const coveredDates =
      firstDate === lastDate ? [firstDate] : dates.filter((date) => date >= firstDate && date <= lastDate);
    coveredDates.forEach((date) => groups.get(date)?.push(occurrence));
  }
  return groups;
}

/** Returns the occurrence that starts on `date` in the event's own zone. It does not apply exclusions. */
export function findOccurrence(event: EventRecord, date: IsoDate, timeZone: string): Occurrence | undefined {
  const isScheduled = includesDate(getDateLister(event.schedule), date);
  return isScheduled ? createOccurrence(event, getTiming(event.schedule, date, timeZone)) : undefined;
}

/** Returns the first occurrence that covers `today` or a later day, else the last one, else the start. */
export function findRelevantOccurrence(
  records: EventRecords,
  event: EventRecord,
  today: IsoDate,
  timeZone: string,
): Occurrence {
  const { schedule } = event;
  const listEventDates = getDateLister(schedule);
  const isIncluded = (date: IsoDate): boolean => !isExcluded(records, event, date);
  const isUpcoming = (date: IsoDate): boolean =>
    isIncluded(date) && getTiming(schedule, date, timeZone).lastDate >= today;
  const todayDates = listTimings(schedule, { startDate: today, endDate: today }, timeZone).map(
    ({ date }) => date,
  );
  const date =
    todayDates.find(isIncluded) ??
    searchDates(listEventDates, addDays(today, -MAX_ZONE_SHIFT_DAY_COUNT), 1, isUpcoming) ??
    searchDates(listEventDates, addDays(today, MAX_ZONE_SHIFT_DAY_COUNT), -1, isIncluded) ??
    getDatePart(schedule.start);
  return createOccurrence(event, getTiming(schedule, date, timeZone));
}
