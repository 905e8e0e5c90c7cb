import type { ReliabilityCheck, ReliabilityStatus } from "../../platform/alarms/types";

/** In display order, which is also the order of importance. */
const CHECKS: ReliabilityCheck[] = [
  "notifications",
  "exactAlarms",
  "systemAlarms",
  "fullScreen",
  "alarmChannel",
  "normalChannel",
  "timeSensitive",
  "lockScreen",
  "sounds",
  "alarmVolume",
];

/** Returns the checks that the device has. The alarm volume is a warning, listed only when it is muted. */
export function listChecks(status: ReliabilityStatus): ReliabilityCheck[] {
  return CHECKS.filter((check) => (check === "alarmVolume" ? status[check] === false : check in status));
}

export function listFailedChecks(status: ReliabilityStatus): ReliabilityCheck[] {
  return CHECKS.filter((check) => status[check] === false);
}

export function canNotify(status: ReliabilityStatus): boolean {
  return status.notifications === true && status.normalChannel !== false;
}

export function canTriggerAlarms(status: ReliabilityStatus): boolean {
  // AlarmKit does not depend on any notification setting.
  return status.systemAlarms ?? listFailedChecks(status).every((check) => check === "normalChannel");
}

export interface ReminderUsage {
  hasNormalReminders: boolean;
  hasAlarms: boolean;
}

/**
 * Returns what Home warns about. A missing exact-alarm or full-screen permission always counts, because
 * another member can add an alarm while the app is closed. Other settings count once a reminder needs them.
 */
export function findWarning(status: ReliabilityStatus, usage: ReminderUsage): "alarms" | "reminders" | null {
  if (usage.hasNormalReminders && !canNotify(status)) {
    return "reminders";
  }
  const isPermissionMissing = status.exactAlarms === false || status.fullScreen === false;
  return isPermissionMissing || (usage.hasAlarms && !canTriggerAlarms(status)) ? "alarms" : null;
}
