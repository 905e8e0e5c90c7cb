import { getAndroidModule } from "./nativeModule";
import type { AlarmService } from "./types";

export function createAndroidAlarms(): AlarmService {
  const native = getAndroidModule();
  return {
    platform: "android",
    async replaceAlarms(alarms) {
      await native.replaceAlarms(alarms);
      // The module stores the whole plan and registers only its earliest alarm, so there is no limit.
      return { firstOmittedAt: null };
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
