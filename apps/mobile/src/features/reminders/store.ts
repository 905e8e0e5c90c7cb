import type { Records } from "@mantel/sync";
import { createStore, type StoreApi } from "zustand/vanilla";

import { memoizeByIdentity } from "../../common/memoize";
import type { ReliabilityStatus } from "../../platform/alarms/types";
import type { Services } from "../../platform/services";

import type { ReminderUsage } from "./reliability";

export interface ReminderState extends ReminderUsage {
  /** Null until the first read, and when the latest read failed. */
  status: ReliabilityStatus | null;
  /** Whether the latest attempt to read the status and apply the plan failed. */
  hasFailed: boolean;
  /** The events that the latest successful plan was built from, and the instant up to which it is scheduled. */
  applied: { events: Records["event"]; scheduledUntil: number } | null;
  /** The permissions whose reason has been shown in this process, so that "Not now" is respected. */
  explainedPermissions: string[];
  /** Reads the status and applies the plan again. */
  refresh: () => Promise<void>;
}

/** What the reminder effect knows, for the screens. */
export const getReminderStore = memoizeByIdentity((_: Services): StoreApi<ReminderState> =>
  createStore<ReminderState>(() => ({
    status: null,
    hasFailed: false,
    applied: null,
    hasNormalReminders: false,
    hasAlarms: false,
    explainedPermissions: [],
    refresh: async () => undefined,
  })),
);
