import * as Notifications from "expo-notifications";

import { createIosAlarms } from "./iosAlarms";

const mockModule = { replaceAlarms: jest.fn(), getReliabilityStatus: jest.fn() };

jest.mock("expo", () => ({ requireNativeModule: () => mockModule }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const NOW = Date.parse("2027-03-23T13:20:00Z");
const buildAlarm = (title, minuteOffset) => ({
  key: title,
  title,
  body: "",
  url: "",
  triggerAt: NOW + minuteOffset * 60_000,
});

async function receiveNotification(alarm, status) {
  mockModule.getReliabilityStatus.mockResolvedValue(status);
  const alarms = createIosAlarms();
  const listener = jest.fn();
  alarms.subscribeToRinging(listener);
  await Notifications.addNotificationReceivedListener.mock.calls[0][0]({
    request: { content: { data: { alarm } } },
  });
  return { alarms, ringingAlarms: listener.mock.lastCall[0].alarms };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, "now").mockReturnValue(NOW);
});

test("gives AlarmKit both titles of two alarms in the same minute", async () => {
  await createIosAlarms().replaceAlarms([buildAlarm("Dentist", 5), buildAlarm("Choir", 5)]);

  expect(mockModule.replaceAlarms.mock.lastCall[0]).toMatchObject([{ title: "Dentist, Choir" }]);
});

test("gives AlarmKit the earliest 30 future alarms", async () => {
  const alarms = Array.from({ length: 40 }, (_, index) => buildAlarm(`Alarm ${index}`, index));

  const result = await createIosAlarms().replaceAlarms(alarms);

  expect(mockModule.replaceAlarms.mock.lastCall[0]).toEqual(alarms.slice(1, 31));
  expect(result).toEqual({ firstOmittedAt: alarms[31].triggerAt });
});

test("rings in the app when AlarmKit is unavailable", async () => {
  const { ringingAlarms } = await receiveNotification(buildAlarm("Dentist", 0), {});

  expect(ringingAlarms).toMatchObject([{ title: "Dentist" }]);
});

test("leaves the ringing to AlarmKit when it is authorized", async () => {
  const { ringingAlarms } = await receiveNotification(buildAlarm("Dentist", 0), { systemAlarms: true });

  expect(ringingAlarms).toEqual([]);
});

test("does not ring for a notification of over 10 minutes ago", async () => {
  const { ringingAlarms } = await receiveNotification(buildAlarm("Dentist", -11), {});

  expect(ringingAlarms).toEqual([]);
});

test("snoozes with a notification outside the plan's group", async () => {
  const { alarms } = await receiveNotification(buildAlarm("Dentist", 0), {});

  await alarms.snoozeRinging();

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: "snoozes/Dentist", trigger: { date: NOW + 300_000 } }],
  ]);
});
