import type { EventRecord } from "@mantel/sync";

import type { DateRange, IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import {
  type EventRecords,
  groupOccurrencesByDate,
  listOccurrences,
  type Occurrence,
} from "../schedule/logic";

import { type CalendarView, getPeriodRange } from "./periods";
import { strings } from "./strings";

/** What the calendar shows: the period of `view` that contains `date`, for one member or for everyone. */
export interface CalendarSelection {
  view: CalendarView;
  date: IsoDate;
  memberId: string | null;
}

export interface CalendarDay {
  date: IsoDate;
  occurrences: Occurrence[];
  holidayName: string | undefined;
}

export type HolidayNames = ReadonlyMap<IsoDate, string>;

/** An event without participants is for everyone. */
function isForMember({ participant_ids }: EventRecord, memberId: string | null): boolean {
  return memberId === null || participant_ids.length === 0 || participant_ids.includes(memberId);
}

export function listCalendarDays(
  records: EventRecords,
  range: DateRange,
  {
    memberId,
    holidayNames,
    timeZone,
  }: { memberId: string | null; holidayNames: HolidayNames; timeZone: string },
): CalendarDay[] {
  const occurrences = listOccurrences(records, range, timeZone).filter(({ event }) =>
    isForMember(event, memberId),
  );
  return Array.from(groupOccurrencesByDate(occurrences, range), ([dayDate, dayOccurrences]) => ({
    date: dayDate,
    occurrences: dayOccurrences,
    holidayName: holidayNames.get(dayDate),
  }));
}

/** Returns what a screen reader says for a day: "Friday 26 March, Good Friday, 2 events". */
export function describeDay({ date, occurrences, holidayName }: CalendarDay, formatter: Formatter): string {
  return [formatter.formatDate(date, "full"), holidayName, strings.eventCount(occurrences.length)]
    .filter(Boolean)
    .join(", ");
}

/** Returns "March 2027", "22–28 March" or "Tue 23 Mar". A week or day names its year unless that is `currentYear`. */
export function formatPeriodTitle(
  { view, date }: CalendarSelection,
  formatter: Formatter,
  currentYear?: string,
): string {
  if (view === "month") {
    return formatter.formatDate(date, "monthYear");
  }
  const range = getPeriodRange(view, date, formatter.region.firstWeekday);
  const title = view === "week" ? formatter.formatDateRange(range) : formatter.formatDate(date, "short");
  const year = range.endDate.slice(0, 4);
  return year === currentYear ? title : `${title}${formatter.isMonthFirst ? "," : ""} ${year}`;
}

/** Shows at most `maxCount` occurrences, and never hides a single one behind "+1 more". */
export function limitOccurrences(
  occurrences: readonly Occurrence[],
  maxCount: number,
): { shown: readonly Occurrence[]; hiddenCount: number } {
  const shown = occurrences.length > maxCount ? occurrences.slice(0, maxCount - 1) : occurrences;
  return { shown, hiddenCount: occurrences.length - shown.length };
}
