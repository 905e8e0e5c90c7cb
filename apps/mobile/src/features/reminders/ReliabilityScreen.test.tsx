import { act, screen } from "@testing-library/react-native";

import { NOW } from "../../../test/records";
import { openApp } from "../../../test/reminders";
import { press } from "../../../test/renderApp";

async function openReliability(options) {
  const app = await openApp(options);
  await press("More", "tab");
  await press(/^Notification reliability/);
  return app;
}

describe("checks", () => {
  test.each([
    ["android", "exactAlarms", "Alarms on time"],
    ["android", "fullScreen", "Full screen when locked"],
    ["android", "alarmChannel", "Ring in Do Not Disturb"],
    ["android", "normalChannel", "Normal reminders"],
    ["ios", "systemAlarms", "Ring in Silent mode and Focus"],
    ["ios", "timeSensitive", "Time-sensitive notifications"],
  ])("on %s, Fix opens the setting of %s", async (platform, check, title) => {
    const { alarms } = await openReliability({
      platform,
      configure: (fakes) => (fakes.alarms.status[check] = false),
    });

    await press(`Fix: ${title}`);

    expect(alarms.openedSettings).toEqual([check]);
  });

  test("Fix opens settings once the notification prompt is used up", async () => {
    const { alarms } = await openReliability({
      configure: (fakes) => (fakes.notifications.permission = "denied"),
    });

    await press("Fix: Notifications");

    expect(alarms.openedSettings).toEqual(["notifications"]);
  });

  test("checks again on return from settings", async () => {
    const { alarms, lifecycle } = await openReliability({
      configure: (fakes) => (fakes.alarms.status.fullScreen = false),
    });

    alarms.status.fullScreen = true;
    act(() => lifecycle.setActive(true));

    expect(await screen.findByText("All set")).toBeOnTheScreen();
  });

  test("Test alarm schedules an alarm 10 seconds ahead", async () => {
    const { alarms, clock } = await openReliability();
    clock.getTime = () => NOW + 3_600_000;

    await press("Test alarm");

    expect(alarms.extra).toMatchObject([{ title: "Test alarm", triggerAt: NOW + 3_610_000 }]);
  });

  test("says so when the test alarm cannot be set", async () => {
    const { alarms } = await openReliability();
    alarms.isFailing = true;

    await press("Test alarm");

    expect(screen.getByText("The test alarm couldn’t be set. Try again.")).toBeOnTheScreen();
  });

  test("Home warns about notifications only once a reminder needs them", async () => {
    await openApp({ reminders: [], configure: (fakes) => (fakes.notifications.permission = "undetermined") });

    expect(screen.queryByText(/Check Notification reliability/)).toBeNull();
  });

  test("Home warns when a reminder cannot notify", async () => {
    const reminders = [{ kind: "normal", offset_minutes: 5 }];
    await openApp({ reminders, configure: (fakes) => (fakes.notifications.permission = "denied") });

    expect(screen.getByText("Reminders are off")).toBeOnTheScreen();
  });
});

describe("a scheduling failure", () => {
  const configure = (fakes) => (fakes.alarms.isFailing = true);

  test("is shown on Home, and never as All set", async () => {
    await openApp({ configure });

    await press(/Reminders couldn’t be set/);

    expect(screen.getByText("Alarms on time")).toBeOnTheScreen();
    expect(screen.queryByText("All set")).toBeNull();
  });

  test("is shown on the event", async () => {
    await openApp({ configure, initialUrl: "mantel://events/dentist" });

    expect(await screen.findByText("Couldn’t be set on Ana’s phone")).toBeOnTheScreen();
  });

  test("is reported to the household", async () => {
    const { sentReports } = await openApp({ configure });

    expect(sentReports).toMatchObject([{ can_notify: false, can_trigger_alarms: false }]);
  });

  test("ends when a retry succeeds", async () => {
    const { alarms } = await openReliability({ configure });

    alarms.isFailing = false;
    await press(/Tap to try again/);

    expect(await screen.findByText("All set")).toBeOnTheScreen();
  });
});
