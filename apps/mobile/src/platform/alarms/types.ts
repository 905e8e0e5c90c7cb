import type { ScheduleResult } from "../notifications/types";

export const SNOOZE_DURATION_MS = 5 * 60_000;
export const MAX_RINGING_DURATION_MS = 10 * 60_000;

export interface Alarm {
  /** Identifies one trigger of one reminder. An alarm rings once per key. */
  key: string;
  title: string;
  body: string;
  /** The mantel:// URL that a tap opens. */
  url: string;
  /** Epoch milliseconds. */
  triggerAt: number;
}

export interface RingingState {
  alarms: Alarm[];
  /** True while native code plays the ringtone, so the app must not play a second one. */
  isSounding: boolean;
}

export type ReliabilityCheck =
  | "notifications"
  | "exactAlarms"
  | "fullScreen"
  | "alarmChannel"
  | "normalChannel"
  | "alarmVolume"
  | "systemAlarms"
  | "timeSensitive"
  | "lockScreen"
  | "sounds";

/** Whether each check passes. A check that does not exist on the device is absent. */
export type ReliabilityStatus = Partial<Record<ReliabilityCheck, boolean>>;

export interface AlarmService {
  platform: "android" | "ios";
  /** Plans the earliest future `alarms` that fit. Snoozed, ringing and test alarms are kept. */
  replaceAlarms(alarms: Alarm[]): Promise<ScheduleResult>;
  /** Removes every alarm, including snoozed and ringing ones. */
  clearAlarms(): Promise<void>;
  scheduleTestAlarm(alarm: Alarm): Promise<void>;
  getReliabilityStatus(): Promise<ReliabilityStatus>;
  /** Prompts for AlarmKit on iOS. Resolves to false when the system will not show a prompt. */
  requestAuthorization(): Promise<boolean>;
  openSettings(check: ReliabilityCheck): Promise<void>;
  /** Reports the current state and each change. Returns an unsubscribe function. */
  subscribeToRinging(listener: (state: RingingState) => void): () => void;
  dismissRinging(): Promise<void>;
  snoozeRinging(): Promise<void>;
}

export interface Ringtone {
  /** Loops the alarm sound, and returns an idempotent function that stops it. */
  play(): () => void;
}
