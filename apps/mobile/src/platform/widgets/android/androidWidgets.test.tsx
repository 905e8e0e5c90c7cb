import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { SAMPLE_TIME, SAMPLE_SOURCES } from "../../../../../../dev/widgets/sampleSnapshots";

import { createAndroidWidgets } from "./androidWidgets";

const mockScheduleWidgetUpdate = jest.fn();

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "Europe/Berlin" }],
  getLocales: () => [{ regionCode: "IE" }],
}));
jest.mock("../../alarms/nativeModule", () => ({
  getAndroidModule: () => ({ scheduleWidgetUpdate: mockScheduleWidgetUpdate }),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

/** Runs the headless task as Android does with the app closed, and returns the label that it draws. */
async function runHandler() {
  createAndroidWidgets().registerHandler();
  const renderWidget = jest.fn();
  const widgetInfo = { widgetName: "MealWidget", width: 163, height: 163 };
  await registerWidgetTaskHandler.mock.lastCall[0]({
    widgetAction: "WIDGET_UPDATE",
    widgetInfo,
    renderWidget,
  });
  return renderWidget.mock.lastCall[0].light.props.accessibilityLabel;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SAMPLE_TIME.now });
  jest.clearAllMocks();
  await createAndroidWidgets().writeSnapshot(SAMPLE_SOURCES.planned);
});

test("redraws all three widgets when the snapshot is written", () => {
  expect(requestWidgetUpdate.mock.calls.map(([{ widgetName }]) => widgetName)).toEqual([
    "DateWidget",
    "EventsWidget",
    "MealWidget",
  ]);
});

test("draws the stored snapshot with the app closed", async () => {
  expect(await runHandler()).toBe("Dinner: Pumpkin risotto");
});

test("asks for the next redraw at the next event's end", async () => {
  jest.setSystemTime(new Date("2027-03-23T15:45"));

  await runHandler();

  expect(mockScheduleWidgetUpdate).toHaveBeenLastCalledWith(new Date("2027-03-23T18:30").getTime());
});

test("erases the stored snapshot on sign-out", async () => {
  await createAndroidWidgets().writeSnapshot(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("asks for an update when storage cannot be read", async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("disk I/O error"));

  expect(await runHandler()).toContain("Open Mantel to update");
});
