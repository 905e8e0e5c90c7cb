import type { Reminder } from "@mantel/api";
import { showToast, useOverlays } from "@mantel/ui";
import { useStore } from "zustand";

import type { ReliabilityCheck } from "../../platform/alarms/types";
import { useServices } from "../session";

import { getReminderStore, type ReminderState } from "./store";
import { strings } from "./strings";

export function useReminderState<Value>(select: (state: ReminderState) => Value): Value {
  return useStore(getReminderStore(useServices()), select);
}

/** Returns a function that shows the system's prompt for a check, or its settings once the prompt is used up. */
export function useFixCheck(): (check: ReliabilityCheck) => Promise<void> {
  const { alarms, notifications } = useServices();
  const refresh = useReminderState((state) => state.refresh);

  async function showPrompt(check: ReliabilityCheck): Promise<boolean> {
    if (check === "systemAlarms") {
      return alarms.requestAuthorization();
    }
    // iOS has no notification settings for an app that has never asked.
    const needsPermission = check === "notifications" || alarms.platform === "ios";
    if (!needsPermission || (await notifications.getPermission()) !== "undetermined") {
      return false;
    }
    await notifications.requestPermission();
    return true;
  }

  return async (check) => {
    try {
      if (!(await showPrompt(check))) {
        await alarms.openSettings(check);
      }
    } catch {
      showToast(strings.reliability.fixFailed);
    }
    await refresh();
  };
}

/** Returns a function that explains and requests the permissions that a new reminder of `kind` lacks. */
export function useRequestPermissions(): (kind: Reminder["kind"]) => Promise<void> {
  const services = useServices();
  const store = getReminderStore(services);
  const { confirm } = useOverlays();
  const fixCheck = useFixCheck();

  return async (kind) => {
    const checks =
      kind === "enhanced"
        ? (["notifications", "systemAlarms", "exactAlarms"] as const)
        : (["notifications"] as const);
    for (const check of checks) {
      const { status, explainedPermissions } = store.getState();
      if (status?.[check] !== false || explainedPermissions.includes(check)) {
        continue;
      }
      store.setState({ explainedPermissions: [...explainedPermissions, check] });
      const { confirmLabel, cancelLabel, [check]: reason } = strings.permission;
      // The next check waits for another reminder: iOS cannot present a dialog while this one is closing.
      if (!(await confirm({ ...reason, confirmLabel, cancelLabel }))) {
        return;
      }
      await fixCheck(check);
    }
  };
}
