import type { KeyValueStorage } from "@mantel/sync";

import { DAY_MS } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import type { Alarm, ReliabilityStatus } from "../../platform/alarms/types";
import type { AlertServices } from "../../platform/alertServices";
import type { ScheduledNotification } from "../../platform/notifications/types";

import { describeStart, MAX_OFFSET_DAY_COUNT, type PlannedReminder } from "./plan";

const STORAGE_KEY = "reminders/handled";
const RETENTION_MS = (MAX_OFFSET_DAY_COUNT + 1) * DAY_MS;

/** The trigger time of each reminder that this device has scheduled or shown, by key. */
type HandledReminders = Record<string, number>;

type SchedulerServices = Pick<AlertServices, "alarms" | "notifications"> & { storage: KeyValueStorage };

interface ApplyOptions {
  plan: PlannedReminder[];
  status: ReliabilityStatus;
  now: number;
  formatter: Formatter;
}

function toAlarm({ key, title, body, url, triggerAt }: PlannedReminder): Alarm {
  return { key, title, body, url, triggerAt };
}

/** Hands reminder plans to the device's alarms and notifications. Calls must not overlap. */
export class ReminderScheduler {
  private lastApplied?: { signature: string; firstOmittedAt: number };

  constructor(private readonly services: SchedulerServices) {}

  /** Resolves to the first trigger time that did not fit the system's limits, or Infinity. Rejects on any failure. */
  async applyPlan(options: ApplyOptions): Promise<number> {
    const { plan, status, now } = options;
    // The count of past reminders changes when one triggers, which frees room for a later one.
    const signature = JSON.stringify([status, plan, plan.filter(({ triggerAt }) => triggerAt <= now).length]);
    if (this.lastApplied?.signature === signature) {
      return this.lastApplied.firstOmittedAt;
    }
    this.lastApplied = undefined;

    const firstOmittedAt = await this.schedule(options);
    // Without the permission nothing is delivered, so nothing counts as handled.
    if (status.notifications) {
      await this.notifyLateReminders(options, firstOmittedAt);
    }
    this.lastApplied = { signature, firstOmittedAt };
    return firstOmittedAt;
  }

  async clear(): Promise<void> {
    const { alarms, notifications, storage } = this.services;
    this.lastApplied = undefined;
    await Promise.all([
      alarms.clearAlarms(),
      notifications.clearGroup("reminders"),
      storage.multiRemove([STORAGE_KEY]),
    ]);
  }

  private async schedule({ plan, status }: ApplyOptions): Promise<number> {
    const { alarms, notifications } = this.services;
    // AlarmKit can be late or absent, so on iOS every alarm also has a time-sensitive notification.
    const scheduledNotifications = plan.flatMap((reminder): ScheduledNotification[] => {
      const content = toAlarm(reminder);
      if (reminder.kind === "normal") {
        return [content];
      }
      return alarms.platform === "ios" ? [{ ...content, alarm: content }] : [];
    });
    // A failure of one must not keep the other from being applied.
    const results = await Promise.allSettled([
      alarms.replaceAlarms(plan.filter(({ kind }) => kind === "enhanced").map(toAlarm)),
      notifications.replaceGroup("reminders", status.notifications ? scheduledNotifications : []),
    ]);
    return Math.min(
      ...results.map((result) => {
        if (result.status === "rejected") {
          throw result.reason;
        }
        return result.value.firstOmittedAt ?? Infinity;
      }),
    );
  }

  /** Notifies once per event for the reminders that reached this device after their time. */
  private async notifyLateReminders(
    { plan, now, formatter }: ApplyOptions,
    firstOmittedAt: number,
  ): Promise<void> {
    const handled = await this.readHandled();
    const late = plan.filter(
      ({ key, triggerAt, anchorAt }) => triggerAt <= now && anchorAt > now && !(key in handled),
    );
    const soonestByEvent = new Map(
      [...late].sort((a, b) => b.anchorAt - a.anchorAt).map((entry) => [entry.eventId, entry]),
    );
    for (const reminder of soonestByEvent.values()) {
      const content = { ...toAlarm(reminder), body: describeStart(reminder, now, formatter) };
      await this.services.notifications.showNow("reminders", content);
    }

    const past = Object.entries(handled).filter(
      ([, triggerAt]) => triggerAt <= now && triggerAt > now - RETENTION_MS,
    );
    const scheduled = plan.filter(({ triggerAt }) => triggerAt > now && triggerAt < firstOmittedAt);
    const entries = [...past, ...[...late, ...scheduled].map(({ key, triggerAt }) => [key, triggerAt])];
    await this.services.storage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  }

  private async readHandled(): Promise<HandledReminders> {
    const text = await this.services.storage.getItem(STORAGE_KEY);
    try {
      return { ...JSON.parse(text ?? "{}") };
    } catch {
      return {};
    }
  }
}
