import { createFakeAlarms, createFakeRingtone, type FakeAlarms, type FakeRingtone } from "./alerts/alarms";
import { createFakeBackgroundTask, type FakeBackgroundTask } from "./alerts/backgroundTask";
import { createFakeNotifications, type FakeNotifications } from "./alerts/notifications";
import { createFakePushGateway, type FakePushGateway } from "./alerts/pushGateway";
import { createFakeWidgets, type FakeWidgets } from "./alerts/widgets";

export interface FakeAlertServices {
  widgets: FakeWidgets;
  alarms: FakeAlarms;
  ringtone: FakeRingtone;
  notifications: FakeNotifications;
  backgroundTask: FakeBackgroundTask;
  pushGateway: FakePushGateway;
}

interface FakeAlertOptions {
  platform?: "android" | "ios";
  getNow?: () => number;
}

export function createFakeAlertServices({
  platform = "android",
  getNow = () => Date.now(),
}: FakeAlertOptions = {}): FakeAlertServices {
  const notifications = createFakeNotifications(platform, getNow);
  return {
    widgets: createFakeWidgets(),
    alarms: createFakeAlarms(platform, getNow, notifications),
    ringtone: createFakeRingtone(),
    notifications,
    backgroundTask: createFakeBackgroundTask(),
    pushGateway: createFakePushGateway(),
  };
}
