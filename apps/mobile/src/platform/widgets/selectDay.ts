import type { SnapshotDay, TimedSnapshotEvent, WidgetSource } from "./types";
import { getLocalDay, type WidgetTime } from "./widgetTime";

export interface WidgetDay extends SnapshotDay {
  /** The timed events that overlap the day and have not finished. */
  remainingEvents: TimedSnapshotEvent[];
  hasFinishedEvents: boolean;
  nextMeal: "lunch" | "dinner";
}

/** Selects the local day of `time` from `source`, or the reason that it cannot be shown. */
export function selectDay(source: WidgetSource, time: WidgetTime): WidgetDay | "signedOut" | "outOfDate" {
  if (source === "signedOut") {
    return "signedOut";
  }
  if (source === "unreadable") {
    return "outOfDate";
  }
  const { date, startAt: dayStart, endAt: dayEnd, lunchEndAt } = getLocalDay(time);
  const day = source.days[date];
  if (!day) {
    return "outOfDate";
  }

  const events = source.timedEvents.filter(
    ({ startAt, endAt }) => startAt < dayEnd && (endAt > dayStart || startAt >= dayStart),
  );
  const remainingEvents = events.filter(({ endAt }) => endAt > time.now);
  return {
    ...day,
    remainingEvents,
    hasFinishedEvents: remainingEvents.length < events.length,
    nextMeal: time.now < lunchEndAt ? "lunch" : "dinner",
  };
}

/** Returns the first instant after `time` at which any widget can show something else. */
export function getNextChange(source: WidgetSource, time: WidgetTime): number {
  const day = selectDay(source, time);
  const { lunchEndAt, endAt: midnight } = getLocalDay(time);
  if (typeof day === "string") {
    return midnight;
  }
  const eventEnds = day.remainingEvents.map(({ endAt }) => endAt);
  return Math.min(day.nextMeal === "lunch" ? lunchEndAt : midnight, ...eventEnds);
}
