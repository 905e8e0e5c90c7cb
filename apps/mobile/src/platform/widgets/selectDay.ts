import { addDays, format, setHours, startOfDay } from "date-fns";

import type { SnapshotDay, TimedSnapshotEvent, WidgetSource } from "./types";

const LUNCH_END_HOUR = 14;

export interface WidgetDay extends SnapshotDay {
  /** The timed events that overlap the day and have not finished. */
  remainingEvents: TimedSnapshotEvent[];
  hasFinishedEvents: boolean;
  nextMeal: "lunch" | "dinner";
  uses24HourClock: boolean;
}

/** Selects the local day of `now` from `source`, or the reason that it cannot be shown. */
export function selectDay(source: WidgetSource, now: Date): WidgetDay | "signedOut" | "outOfDate" {
  if (source === "signedOut") return "signedOut";
  if (source === "unreadable") return "outOfDate";
  const day = source.days[format(now, "yyyy-MM-dd")];
  if (!day) return "outOfDate";

  const dayStart = startOfDay(now).getTime();
  const dayEnd = startOfDay(addDays(now, 1)).getTime();
  const events = source.timedEvents.filter(
    ({ startAt, endAt }) => startAt < dayEnd && (endAt > dayStart || startAt >= dayStart),
  );
  const remainingEvents = events.filter(({ endAt }) => endAt > now.getTime());
  return {
    ...day,
    remainingEvents,
    hasFinishedEvents: remainingEvents.length < events.length,
    nextMeal: now.getHours() < LUNCH_END_HOUR ? "lunch" : "dinner",
    uses24HourClock: source.uses24HourClock,
  };
}

/** Returns the first instant after `now` at which any widget can show something else. */
export function getNextChange(source: WidgetSource, now: Date): Date {
  const day = selectDay(source, now);
  const midnight = startOfDay(addDays(now, 1));
  if (typeof day === "string") return midnight;
  const changeTimes = [midnight.getTime(), ...day.remainingEvents.map(({ endAt }) => endAt)];
  if (day.nextMeal === "lunch") changeTimes.push(setHours(startOfDay(now), LUNCH_END_HOUR).getTime());
  return new Date(Math.min(...changeTimes));
}
