import { selectEarliest } from "../notifications/budget";

import { getAndroidModule } from "./nativeModule";
import type { AlarmService } from "./types";

/** The module registers only the earliest alarm, but writes all of them to a file at each trigger. */
const STORED_ALARM_QUOTA = 500;

export function createAndroidAlarms(): AlarmService {
  const native = getAndroidModule();
  return {
    platform: "android",
    async replaceAlarms(alarms) {
      const { selected, firstOmittedAt } = selectEarliest(alarms, STORED_ALARM_QUOTA, Date.now());
      await native.replaceAlarms(selected);
      return { firstOmittedAt };
    },
    clearAlarms: () => native.clearAlarms(),
    scheduleTestAlarm: (alarm) => native.scheduleTestAlarm(alarm),
    getReliabilityStatus: () => native.getReliabilityStatus(),
    requestAuthorization: async () => false,
    openSettings: (check) => native.openSettings(check),
    subscribeToRinging(listener) {
      const subscription = native.addListener("onRingingChange", listener);
      void native.getRingingState().then(listener);
      return () => subscription.remove();
    },
    dismissRinging: () => native.dismissRinging(),
    snoozeRinging: () => native.snoozeRinging(),
  };
}
