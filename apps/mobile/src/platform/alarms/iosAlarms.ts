import * as Notifications from "expo-notifications";

import { selectEarliest } from "../notifications/budget";
import { clearGroup, getNotificationData, scheduleNotification } from "../notifications/expoNotifications";

import { getIosModule } from "./nativeModule";
import {
  MAX_RINGING_DURATION_MS,
  SNOOZE_DURATION_MS,
  type Alarm,
  type AlarmService,
  type RingingState,
} from "./types";

const ALARMKIT_QUOTA = 30;

/** AlarmKit presents one alarm at a time, so alarms with one trigger time become one with every title. */
function mergeSimultaneousAlarms(alarms: Alarm[]): Alarm[] {
  const alarmsByTime = new Map<number, Alarm>();
  for (const alarm of alarms) {
    const earlier = alarmsByTime.get(alarm.triggerAt);
    alarmsByTime.set(
      alarm.triggerAt,
      earlier ? { ...earlier, title: `${earlier.title}, ${alarm.title}` } : alarm,
    );
  }
  return [...alarmsByTime.values()];
}

/**
 * AlarmKit rings on iOS 26 and later once it is authorized. Every alarm also has a time-sensitive
 * notification; without AlarmKit, that notification starts the in-app alarm and carries its snooze.
 */
export function createIosAlarms(): AlarmService {
  const native = getIosModule();
  const listeners = new Set<(state: RingingState) => void>();
  const handledTriggers = new Set<string>();
  let ringingAlarms: Alarm[] = [];

  function setRingingAlarms(alarms: Alarm[]): void {
    ringingAlarms = alarms;
    listeners.forEach((listener) => listener({ alarms, isSounding: false }));
  }

  async function handleNotification(notification: Notifications.Notification): Promise<void> {
    const { alarm } = getNotificationData(notification);
    if (!alarm || Date.now() - alarm.triggerAt > MAX_RINGING_DURATION_MS) {
      return;
    }
    const triggerId = `${alarm.key}@${alarm.triggerAt}`;
    if (handledTriggers.has(triggerId)) {
      return;
    }
    handledTriggers.add(triggerId);
    const { systemAlarms } = await native.getReliabilityStatus();
    if (!systemAlarms) {
      setRingingAlarms([...ringingAlarms, alarm]);
    }
  }

  Notifications.addNotificationReceivedListener(handleNotification);
  Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    handleNotification(notification),
  );

  return {
    platform: "ios",
    async replaceAlarms(alarms) {
      const merged = mergeSimultaneousAlarms(alarms);
      const { selected, firstOmittedAt } = selectEarliest(merged, ALARMKIT_QUOTA, Date.now());
      await native.replaceAlarms(selected);
      return { firstOmittedAt };
    },
    async clearAlarms() {
      setRingingAlarms([]);
      await Promise.all([native.clearAlarms(), clearGroup("snoozes")]);
    },
    async scheduleTestAlarm(alarm) {
      await native.scheduleTestAlarm(alarm);
      await scheduleNotification("snoozes", { ...alarm, alarm });
    },
    getReliabilityStatus: () => native.getReliabilityStatus(),
    requestAuthorization: () => native.requestAuthorization(),
    openSettings: (check) => native.openSettings(check),
    subscribeToRinging(listener) {
      listeners.add(listener);
      listener({ alarms: ringingAlarms, isSounding: false });
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        void handleNotification(launchResponse.notification);
      }
      return () => listeners.delete(listener);
    },
    dismissRinging: async () => setRingingAlarms([]),
    async snoozeRinging() {
      for (const ringingAlarm of ringingAlarms) {
        const alarm = { ...ringingAlarm, triggerAt: Date.now() + SNOOZE_DURATION_MS };
        await scheduleNotification("snoozes", { ...alarm, alarm });
      }
      setRingingAlarms([]);
    },
  };
}
