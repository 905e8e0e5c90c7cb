import type { Reminder } from "@mantel/api";
import type { EventRecord, Records } from "@mantel/sync";

import {
  addDays,
  convertToDate,
  convertToInstant,
  formatWallClock,
  HOUR_MS,
  MINUTE_MS,
  parseWallClock,
} from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import type { Alarm } from "../../platform/alarms/types";
import { listOccurrences, type Occurrence } from "../schedule/logic";

import { listRecipients } from "./recipients";
import { strings } from "./strings";

const PLAN_DAY_COUNT = 60;
export const MAX_OFFSET_DAY_COUNT = 7;
export const ALL_DAY_ANCHOR_TIME = "09:00";
/** How long Android may delay a notification when exact alarms are not allowed. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface PlannedReminder extends Alarm {
  eventId: string;
  kind: Reminder["kind"];
  /** The instant that the offset counts back from. */
  anchorAt: number;
  isAllDay: boolean;
}

/** An all-day reminder counts back on the wall clock, so that "1 day before" is 09:00 across a clock change too. */
export function getTriggerTime(occurrence: Occurrence, offsetMinutes: number, timeZone: string): number {
  if (!occurrence.isAllDay) {
    return occurrence.start - offsetMinutes * MINUTE_MS;
  }
  const anchor = parseWallClock(`${occurrence.date}T${ALL_DAY_ANCHOR_TIME}`);
  return convertToInstant(formatWallClock(anchor - offsetMinutes * MINUTE_MS), timeZone);
}

/** Returns the instant before which the plan of `now` holds every reminder. */
export function getPlanEnd(now: number, timeZone: string): number {
  return convertToInstant(addDays(convertToDate(now, timeZone), PLAN_DAY_COUNT + 1), timeZone);
}

/** Returns "Today at 15:00" or "Tomorrow", as read at the instant `readAt`. */
export function describeStart(
  start: Pick<PlannedReminder, "anchorAt" | "isAllDay">,
  readAt: number,
  formatter: Formatter,
): string {
  const { timeZone } = formatter.region;
  const today = convertToDate(readAt, timeZone);
  return start.isAllDay
    ? strings.allDayStart(
        formatter.formatRelativeDate(convertToDate(start.anchorAt, timeZone), today, "short"),
      )
    : formatter.formatInstant(start.anchorAt, today);
}

/** Two reminders with one offset would share a key, so the enhanced one stands for both. */
function mergeEqualOffsets(reminders: Reminder[]): Reminder[] {
  const remindersByOffset = new Map<number, Reminder>();
  for (const reminder of reminders) {
    if (remindersByOffset.get(reminder.offset_minutes)?.kind !== "enhanced") {
      remindersByOffset.set(reminder.offset_minutes, reminder);
    }
  }
  return [...remindersByOffset.values()];
}

/**
 * Returns the reminders of `memberId` for the next 60 days, by trigger time. It includes the past ones
 * that may still need delivery: those of events that have not started, and those of the last hour.
 */
export function buildReminderPlan(
  records: Records,
  memberId: string,
  now: number,
  formatter: Formatter,
): PlannedReminder[] {
  const { timeZone } = formatter.region;
  const today = convertToDate(now, timeZone);
  const planEnd = getPlanEnd(now, timeZone);
  const range = {
    startDate: addDays(today, -1),
    endDate: addDays(today, PLAN_DAY_COUNT + MAX_OFFSET_DAY_COUNT + 1),
  };

  const events = new Map<string, EventRecord>();
  for (const event of records.event.values()) {
    if (
      event.reminders.length > 0 &&
      listRecipients(records.member, event).some(({ id }) => id === memberId)
    ) {
      events.set(event.id, event);
    }
  }

  const plan: PlannedReminder[] = [];
  for (const occurrence of listOccurrences({ ...records, event: events }, range, timeZone)) {
    const { event, isAllDay } = occurrence;
    const anchorAt = getTriggerTime(occurrence, 0, timeZone);
    for (const { kind, offset_minutes } of mergeEqualOffsets(event.reminders)) {
      const triggerAt = getTriggerTime(occurrence, offset_minutes, timeZone);
      if (triggerAt < planEnd && (anchorAt > now || triggerAt > now - MAX_DELIVERY_DELAY_MS)) {
        plan.push({
          key: `${event.id}:${offset_minutes}:${triggerAt}`,
          title: event.title,
          body: describeStart({ anchorAt, isAllDay }, triggerAt, formatter),
          url: `mantel://events/${event.id}?date=${occurrence.date}`,
          eventId: event.id,
          kind,
          triggerAt,
          anchorAt,
          isAllDay,
        });
      }
    }
  }
  return plan.sort((first, second) => first.triggerAt - second.triggerAt);
}
