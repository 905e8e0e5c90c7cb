import type { Alarm } from "../alarms/types";

/** Each group has one owner, which replaces its notifications without affecting the other groups. */
export type NotificationGroup = "reminders" | "medicines" | "snoozes";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface NotificationContent {
  /** Unique within its group, and stable across runs. */
  key: string;
  title: string;
  body: string;
  /** The mantel:// URL that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends NotificationContent {
  /** Epoch milliseconds. */
  triggerAt: number;
  /** Makes the notification time-sensitive, with the alarm's ringtone. */
  alarm?: Alarm;
}

export interface ScheduleResult {
  /** The `triggerAt` of the earliest entry that did not fit the system's limit, or null if all fit. */
  firstOmittedAt: number | null;
}

export interface NotificationService {
  /**
   * Makes `notifications` the pending notifications of `group`. A past entry is not scheduled, and only the
   * earliest that fit the group's quota are scheduled. Rejects if the system refuses one.
   */
  replaceGroup(group: NotificationGroup, notifications: ScheduledNotification[]): Promise<ScheduleResult>;
  /** Cancels the pending notifications of `group` and removes its delivered ones. */
  clearGroup(group: NotificationGroup): Promise<void>;
  showNow(group: NotificationGroup, content: NotificationContent): Promise<void>;
  /** "denied" means that the system will not prompt again, so only its settings can grant it. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
