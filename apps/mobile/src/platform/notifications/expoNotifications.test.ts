import * as Notifications from "expo-notifications";

import { createNotifications } from "./expoNotifications";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (key, delay) => ({
  key,
  title: key,
  body: "",
  url: "mantel://home",
  triggerAt: Date.now() + delay,
});
const setPending = (...identifiers) =>
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier })),
  );

beforeEach(() => {
  jest.clearAllMocks();
  setPending();
});

test("cancels only its own group's stale notifications", async () => {
  setPending("reminders/old", "reminders/kept", "medicines/old");

  await createNotifications("android").replaceGroup("reminders", [buildNotification("kept", 60_000)]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["reminders/old"]]);
});

test("schedules a listed notification again, under the same id", async () => {
  setPending("reminders/kept");

  await createNotifications("android").replaceGroup("reminders", [buildNotification("kept", 60_000)]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: "reminders/kept", trigger: { type: "date", channelId: "reminders-v1" } }],
  ]);
});

test("neither cancels nor schedules a notification that Android is late in delivering", async () => {
  setPending("reminders/late");

  await createNotifications("android").replaceGroup("reminders", [buildNotification("late", -60_000)]);

  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("makes an alarm's notification time-sensitive, with the ringtone", async () => {
  const alarm = buildNotification("dentist", 60_000);

  await createNotifications("ios").replaceGroup("reminders", [{ ...alarm, alarm }]);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    interruptionLevel: "timeSensitive",
    sound: "mantel_alarm.wav",
  });
});

test("reports the tap that launched the app once", () => {
  const request = { identifier: "reminders/a", content: { data: { url: "mantel://events/a" } } };
  const response = { notification: { date: 1, request } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const notifications = createNotifications("android");
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["mantel://events/a"]]);
});

test("can ask again after one refusal on Android", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    status: "denied",
    canAskAgain: true,
  });

  expect(await createNotifications("android").getPermission()).toBe("undetermined");
});
