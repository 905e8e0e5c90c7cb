import type { Schemas } from "@mantel/api";
import type { EventRecord, SyncState } from "@mantel/sync";

import type { ReliabilityStatus } from "../../platform/alarms/types";

import { canNotify, canTriggerAlarms } from "./reliability";

export type Report = Schemas["ReminderReportRequest"];

/** From best to worst. */
const DEVICE_STATES = ["scheduled", "later", "alarmsOff", "remindersOff", "waiting"] as const;
export type DeviceState = (typeof DEVICE_STATES)[number];

/**
 * Returns the newest server change that a plan built from `state` covers. It counts only the records that
 * reminders depend on, so that ticking off a shopping list sends no report.
 */
function getCoveredChangeTime({
  records,
  newestChangedAt,
}: Pick<SyncState, "records" | "newestChangedAt">): number {
  let changedAt = 0;
  for (const table of [records.event, records.member]) {
    for (const record of table.values()) {
      changedAt = Math.max(changedAt, record.changed_at);
    }
  }
  // An unsent edit has the device's own time, which says nothing about what it has received.
  return Math.min(changedAt, newestChangedAt);
}

type Capabilities = Pick<Report, "can_notify" | "can_trigger_alarms">;

/** `status` is null when the plan could not be applied, in which case nothing is promised. */
export function describeCapabilities(status: ReliabilityStatus | null): Capabilities {
  return {
    can_notify: status !== null && canNotify(status),
    can_trigger_alarms: status !== null && canTriggerAlarms(status),
  };
}

export function buildReport(
  state: Pick<SyncState, "records" | "newestChangedAt">,
  status: ReliabilityStatus | null,
  scheduledUntil: number,
): Report {
  return {
    synced_changed_at: new Date(getCoveredChangeTime(state)).toISOString(),
    scheduled_until: new Date(scheduledUntil).toISOString(),
    ...describeCapabilities(status),
  };
}

/** `lastTriggerAt` is the latest trigger time of the occurrence's reminders. */
export function getDeviceState(
  device: Capabilities & { hasEvent: boolean; scheduledUntil: number },
  event: EventRecord,
  lastTriggerAt: number,
): DeviceState {
  const kinds = event.reminders.map(({ kind }) => kind);
  if (kinds.includes("enhanced") && !device.can_trigger_alarms) {
    return "alarmsOff";
  }
  if (kinds.includes("normal") && !device.can_notify) {
    return "remindersOff";
  }
  if (!device.hasEvent) {
    return "waiting";
  }
  return lastTriggerAt < device.scheduledUntil ? "scheduled" : "later";
}

/** One device that will ring is enough, so a member with several has the state of the best. */
export function getMemberState(reports: Report[], event: EventRecord, lastTriggerAt: number): DeviceState {
  const states = reports.map((report) => {
    const hasEvent = Date.parse(report.synced_changed_at) >= event.changed_at;
    const scheduledUntil = Date.parse(report.scheduled_until);
    return getDeviceState({ ...report, hasEvent, scheduledUntil }, event, lastTriggerAt);
  });
  return DEVICE_STATES.find((state) => states.includes(state)) ?? "waiting";
}
