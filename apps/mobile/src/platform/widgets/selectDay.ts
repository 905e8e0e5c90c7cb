import { convertToInstant } from "../../common/dates";

import type { SnapshotDay, TimedSnapshotEvent, WidgetSource } from "./types";
import { getDayStart, getLocalDate, type WidgetTime } from "./widgetTime";

const LUNCH_END_TIME = "14:00";

export interface WidgetDay extends SnapshotDay {
  /** The timed events that overlap the day and have not finished. */
  remainingEvents: TimedSnapshotEvent[];
  hasFinishedEvents: boolean;
  nextMeal: "lunch" | "dinner";
}

function getLunchEnd(time: WidgetTime): number {
  return convertToInstant(`${getLocalDate(time)}T${LUNCH_END_TIME}`, time.formatter.region.timeZone);
}

/** Selects the local day of `time` from `source`, or the reason that it cannot be shown. */
export function selectDay(source: WidgetSource, time: WidgetTime): WidgetDay | "signedOut" | "outOfDate" {
  if (source === "signedOut") return "signedOut";
  if (source === "unreadable") return "outOfDate";
  const day = source.days[getLocalDate(time)];
  if (!day) return "outOfDate";

  const dayStart = getDayStart(time, 0);
  const dayEnd = getDayStart(time, 1);
  const events = source.timedEvents.filter(
    ({ startAt, endAt }) => startAt < dayEnd && (endAt > dayStart || startAt >= dayStart),
  );
  const remainingEvents = events.filter(({ endAt }) => endAt > time.now);
  return {
    ...day,
    remainingEvents,
    hasFinishedEvents: remainingEvents.length < events.length,
    nextMeal: time.now < getLunchEnd(time) ? "lunch" : "dinner",
  };
}

/** Returns the first instant after `time` at which any widget can show something else. */
export function getNextChange(source: WidgetSource, time: WidgetTime): number {
  const day = selectDay(source, time);
  const midnight = getDayStart(time, 1);
  if (typeof day === "string") return midnight;
  const eventEnds = day.remainingEvents.map(({ endAt }) => endAt);
  return Math.min(day.nextMeal === "lunch" ? getLunchEnd(time) : midnight, ...eventEnds);
}
