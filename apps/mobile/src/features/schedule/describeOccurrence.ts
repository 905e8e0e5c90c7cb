import type { EventRecord, Records } from "@mantel/sync";
import type { Tone } from "@mantel/theme";

import { convertToLocalDateTime, getDatePart, type IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import { joinNames } from "../../common/text";
import { findMembers, getMemberTone } from "../members/logic";

import type { Timing } from "./expansion";
import type { Occurrence } from "./occurrences";
import { strings } from "./strings";

type MemberTable = Records["member"];

/** The tone of the participant chosen first, or the primary one for an event that is for everyone. */
export function getEventTone(event: EventRecord, members: MemberTable): Tone {
  return getMemberTone(findMembers(members, event.participant_ids)[0]);
}

export function listParticipantNames(event: EventRecord, members: MemberTable): string[] {
  return findMembers(members, event.participant_ids).map((member) => member.display_name);
}

/** Whether the occurrence has no start or end time on `date`. */
function lastsAllDay(timing: Timing, date: IsoDate): boolean {
  return timing.isAllDay || (timing.firstDate < date && date < timing.lastDate);
}

/** Returns "All day", "17:30" or, on the last of several days, "Until 02:00". */
export function formatTimeOnDate(timing: Timing, date: IsoDate, formatter: Formatter): string {
  if (lastsAllDay(timing, date)) {
    return strings.allDay;
  }
  return timing.firstDate < date
    ? strings.until(formatter.formatTime(timing.end))
    : formatter.formatTime(timing.start);
}

/** Returns "Until 15:45" or "Until Sun 28 Mar", or undefined if formatTimeOnDate already says all. */
export function formatEndOnDate(timing: Timing, date: IsoDate, formatter: Formatter): string | undefined {
  if (date < timing.lastDate) {
    return strings.until(formatter.formatDate(timing.lastDate, "short"));
  }
  const hasOwnEnd = !timing.isAllDay && timing.firstDate === date && timing.end > timing.start;
  return hasOwnEnd ? strings.until(formatter.formatTime(timing.end)) : undefined;
}

/** Returns "17:30 · Cleo, Ben". */
export function formatTimeAndNames(
  occurrence: Occurrence,
  date: IsoDate,
  members: MemberTable,
  formatter: Formatter,
): string {
  const names = listParticipantNames(occurrence.event, members).join(", ");
  return [formatTimeOnDate(occurrence, date, formatter), names].filter(Boolean).join(" · ");
}

/** Returns what a screen reader says: "Swimming, 17:30, North pool, Cleo and Ben". */
export function describeOccurrence(
  occurrence: Occurrence,
  date: IsoDate,
  members: MemberTable,
  formatter: Formatter,
): string {
  const { event } = occurrence;
  const names = joinNames(listParticipantNames(event, members));
  return [event.title, formatTimeOnDate(occurrence, date, formatter), event.location, names]
    .filter(Boolean)
    .join(", ");
}

/** Returns "Today, 15:00–15:45", "Friday 26 March, all day" or "Today, 22:00 – Tomorrow, 02:00". */
export function formatTiming(
  timing: Timing,
  today: IsoDate,
  formatter: Formatter,
  timeZone: string = formatter.region.timeZone,
): string {
  const start = convertToLocalDateTime(timing.start, timeZone);
  const end = convertToLocalDateTime(timing.end, timeZone);
  const formatShortDate = (value: string): string =>
    formatter.formatRelativeDate(getDatePart(value), today, "short");
  if (timing.isAllDay) {
    return timing.firstDate === timing.lastDate
      ? strings.allDayOn(formatter.formatRelativeDate(timing.firstDate, today))
      : `${formatShortDate(timing.firstDate)} – ${formatShortDate(timing.lastDate)}`;
  }
  const [startTime, endTime] = [start, end].map((value) => formatter.formatLocalTime(value));
  if (
    getDatePart(start) !==
    getDatePart(convertToLocalDateTime(Math.max(timing.end - 1, timing.start), timeZone))
  ) {
    return `${formatShortDate(start)}, ${startTime} – ${formatShortDate(end)}, ${endTime}`;
  }
  const times = timing.start === timing.end ? startTime : `${startTime}–${endTime}`;
  return `${formatter.formatRelativeDate(getDatePart(start), today)}, ${times}`;
}
