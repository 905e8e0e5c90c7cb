import { screen } from "@testing-library/react-native";

import { ALARM, openApp } from "../../../test/reminders";
import { press, typeText } from "../../../test/renderApp";

async function openEditor(options) {
  const app = await openApp({ reminders: [], initialUrl: "mantel://events/dentist", ...options });
  await press("Edit");
  return app;
}

async function addReminder(...choices) {
  await press("Add a reminder");
  for (const choice of choices) {
    await press(choice, "radio");
  }
  await press("Add reminder");
}

test("saves an alarm with a custom offset", async () => {
  const { serverRecords } = await openEditor();

  await press("Add a reminder");
  await press("Other", "radio");
  await press("Days", "tab");
  typeText("Days before", "3");
  await press(/^Alarm/, "radio");
  await press("Add reminder");
  await press("Save");

  expect(serverRecords.listRecords("event")[0].reminders).toEqual([
    { kind: "enhanced", offset_minutes: 4320 },
  ]);
});

test("refuses an offset of over 7 days", async () => {
  await openEditor();

  await press("Add a reminder");
  await press("Other", "radio");
  typeText("Minutes before", "10081");
  await press("Add reminder");

  expect(screen.getByText("A reminder can be at most 7 days before.")).toBeOnTheScreen();
});

test("removes a reminder", async () => {
  const { serverRecords } = await openEditor({ reminders: [ALARM] });

  await press(/^30 minutes before/);
  await press("Remove reminder");
  await press("Save");

  expect(serverRecords.listRecords("event")[0].reminders).toEqual([]);
});

test("offers no sixth reminder", async () => {
  await openEditor({ reminders: [1, 2, 3, 4].map((offset_minutes) => ({ kind: "normal", offset_minutes })) });

  await addReminder();

  expect(screen.queryByText("Add a reminder")).toBeNull();
  expect(screen.getByText("An event can have up to 5 reminders.")).toBeOnTheScreen();
});

test("gives the reason before the system asks for notifications", async () => {
  const { notifications } = await openEditor({
    configure: (fakes) => (fakes.notifications.permission = "undetermined"),
  });

  await addReminder();
  expect([screen.queryAllByText("Let Mantel remind you?").length, notifications.permission]).toEqual([
    1,
    "undetermined",
  ]);
  await press("Continue");

  expect(notifications.permission).toBe("granted");
});

test("does not ask again after Not now", async () => {
  await openEditor({ configure: (fakes) => (fakes.notifications.permission = "undetermined") });
  await addReminder();
  await press("Not now");

  await addReminder();

  expect(screen.queryByText("Let Mantel remind you?")).toBeNull();
});

test("asks for no further permission straight after Not now", async () => {
  await openEditor({
    configure(fakes) {
      fakes.notifications.permission = "undetermined";
      fakes.alarms.status.exactAlarms = false;
    },
  });
  await addReminder(/^Alarm/);

  await press("Not now");

  expect(screen.queryByText("Continue")).toBeNull();
});

test("opens the exact-alarm setting for a first alarm", async () => {
  const { alarms } = await openEditor({ configure: (fakes) => (fakes.alarms.status.exactAlarms = false) });

  await addReminder(/^Alarm/);
  await press("Continue");

  expect(alarms.openedSettings).toEqual(["exactAlarms"]);
});
