import { act, screen, waitFor } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { ALARM, openApp } from "../../../test/reminders";
import { press } from "../../../test/renderApp";

describe("alarm screen", () => {
  async function ringAlarm(options) {
    const app = await openApp(options);
    act(() => app.alarms.ringDue(Date.parse("2027-03-23T13:30:00Z")));
    return app;
  }

  test("shows both titles of two alarms in the same minute", async () => {
    await ringAlarm({
      changes: () => ["Dentist", "Choir"].map((title) => buildChange("event", { title, reminders: [ALARM] })),
    });

    expect(screen.getByRole("heading", { name: "Dentist" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Choir" })).toBeOnTheScreen();
  });

  test("loops the ringtone until Dismiss", async () => {
    const { ringtone } = await ringAlarm();
    expect(ringtone.isPlaying).toBe(true);

    await press("Dismiss");

    expect(ringtone.isPlaying).toBe(false);
  });

  test("snoozes the alarm", async () => {
    const { alarms } = await ringAlarm();

    await press("Snooze 5 minutes");

    expect([alarms.ringing.length, alarms.extra.length]).toEqual([0, 1]);
  });
});

describe("event detail", () => {
  const initialUrl = "mantel://events/dentist";
  const benReport = {
    synced_changed_at: "2027-03-24T00:00:00Z",
    scheduled_until: "2027-05-01T00:00:00Z",
    can_notify: true,
    can_trigger_alarms: true,
  };

  test("shows each phone that has the reminder", async () => {
    await openApp({ initialUrl, benReport });

    expect(await screen.findByText("Set on Ana’s phone")).toBeOnTheScreen();
    expect(await screen.findByText("Set on Ben’s phone")).toBeOnTheScreen();
  });

  test("shares a message with a member whose phone has not got it", async () => {
    const { sharing } = await openApp({ initialUrl });

    await press("Tell Ben");

    expect(sharing.texts).toEqual([
      "Please open Mantel, so that your phone gets the reminder for “Dentist” (Today at 15:00).",
    ]);
  });

  test("opens from a tapped notification", async () => {
    const { notifications } = await openApp({ reminders: [{ kind: "normal", offset_minutes: 5 }] });

    act(() => notifications.tap(notifications.pending.reminders[0].url));

    expect(await screen.findByText("5 minutes before")).toBeOnTheScreen();
  });
});

test("sends no second report while nothing that it covers has changed", async () => {
  const { runtime, flush, sentReports } = await openApp();

  await act(async () => runtime.sessions.store.getState().household.engine.mutate([buildChange("task")]));
  await flush();

  expect(sentReports).toHaveLength(1);
});

test("sends a report that failed offline once the connection returns", async () => {
  const { alarms, lifecycle, flush, sentReports } = await openApp();
  await act(async () => lifecycle.setOffline(true));
  alarms.status.exactAlarms = false;
  await flush();

  await act(async () => lifecycle.setOffline(false));

  await waitFor(() => expect(sentReports.at(-1).can_trigger_alarms).toBe(false));
});

test("turning off other people's events removes their alarms", async () => {
  const { alarms, flush } = await openApp();
  await press("More", "tab");
  await press(/^Settings/);

  await press(/^Remind me of events I’m not in/, "switch");
  await flush();

  expect(alarms.planned).toEqual([]);
});

test("sign-out removes every alarm and reminder", async () => {
  const { runtime, alarms, notifications } = await openApp({
    reminders: [ALARM, { kind: "normal", offset_minutes: 5 }],
  });

  await act(() => runtime.sessions.signOut());

  await waitFor(() => expect([...alarms.planned, ...notifications.pending.reminders]).toEqual([]));
});
