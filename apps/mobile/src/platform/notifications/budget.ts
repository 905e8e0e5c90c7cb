import type { NotificationGroup, ScheduleResult } from "./types";

/**
 * One budget per system, divided among the groups: 60 of the 64 pending notifications that iOS keeps, and
 * 200 of Android's 500 alarms. Fixed quotas mean that no group evicts what another reported as scheduled.
 */
export const NOTIFICATION_QUOTAS: Record<"android" | "ios", Record<NotificationGroup, number>> = {
  android: { reminders: 170, medicines: 30, snoozes: 0 },
  ios: { reminders: 48, medicines: 8, snoozes: 4 },
};

/** Returns the earliest `quota` entries that trigger after `now`, in order. */
export function selectEarliest<Entry extends { triggerAt: number }>(
  entries: Entry[],
  quota: number,
  now: number,
): ScheduleResult & { selected: Entry[] } {
  const pending = entries.filter((entry) => entry.triggerAt > now).sort((a, b) => a.triggerAt - b.triggerAt);
  return { selected: pending.slice(0, quota), firstOmittedAt: pending[quota]?.triggerAt ?? null };
}
