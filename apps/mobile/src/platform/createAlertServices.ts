import { Platform } from "react-native";

import { createAndroidAlarms } from "./alarms/androidAlarms";
import { createIosAlarms } from "./alarms/iosAlarms";
import { createRingtone } from "./alarms/ringtone";
import type { AlertServices } from "./alertServices";
import { createBackgroundTask } from "./backgroundTask/expoBackgroundTask";
import { createNotifications } from "./notifications/expoNotifications";
import { createDeviceWidgets } from "./widgets/deviceWidgets";

export function createAlertServices(): AlertServices {
  const isIos = Platform.OS === "ios";
  return {
    widgets: createDeviceWidgets(),
    alarms: isIos ? createIosAlarms() : createAndroidAlarms(),
    ringtone: createRingtone(),
    notifications: createNotifications(isIos ? "ios" : "android"),
    backgroundTask: createBackgroundTask(),
  };
}
