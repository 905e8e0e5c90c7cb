import { getField, getText, openLink, pressButton, setOffline } from "../support/actions";
import { changeSettings, openReliability, pushEvent, ringNextAlarm } from "../support/alerts";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const alarm = { kind: "enhanced", offset_minutes: 30 } as const;

/** A click on a sheet that is still rising would scroll the whole page to reach it. */
function waitForSheet(page) {
  return expect(page.getByRole("button", { name: "Add reminder" })).toBeInViewport({ ratio: 1 });
}

test("Notification reliability on Android", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await changeSettings(page, { exactAlarms: false });
  await getText(page, "Alarms may not ring").waitFor();
  await captureScreen(page, "reminders-home-banner");
  await openReliability(page);
  await captureScreen(page, "reliability-one-to-fix");
  await changeSettings(page, { notifications: false, alarmChannel: false, alarmVolume: false });
  await captureScreen(page, "reliability-several-to-fix");
  await changeSettings(page, {
    notifications: true,
    exactAlarms: true,
    alarmChannel: true,
    alarmVolume: true,
  });
  await captureScreen(page, "reliability-all-set");
  await page.evaluate(() => (window.mantel.fakes.alarms.isFailing = true));
  await changeSettings(page, { fullScreen: false });
  await pressButton(page, "Test alarm");
  await captureScreen(page, "reliability-failure");
});

test("Notification reliability on iOS", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana, { platform: "ios" });
  await changeSettings(page, { systemAlarms: false });
  await openReliability(page);
  await captureScreen(page, "reliability-ios");
  await page.evaluate(() => delete window.mantel.fakes.alarms.status.systemAlarms);
  await changeSettings(page, {});
  await captureScreen(page, "reliability-ios-18");
});

test("Alarm", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await ringNextAlarm(page);
  await captureScreen(page, "alarm");
});

test("Two alarms at once", async ({ household, openDevice, today }) => {
  for (const title of ["Dentist", "Parents’ evening with the new head of year"]) {
    await pushEvent(household.ana, { title, start: `${today}T15:00`, reminders: [alarm] });
  }
  const page = await openDevice(household.ana);
  await ringNextAlarm(page);
  await captureScreen(page, "alarm-two");
});

test("Reminders in the event editor", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await changeSettings(page, { notifications: false });
  await pressButton(page, "Add your first event");
  await pressButton(page, /Add a reminder/);
  await captureScreen(page, "reminder-sheet");
  await page.getByRole("radio", { name: "Other" }).click();
  await waitForSheet(page);
  await page.getByRole("radio", { name: /Alarm/ }).click();
  await getField(page, "Minutes before").fill("20000");
  await pressButton(page, "Add reminder");
  await captureScreen(page, "reminder-sheet-invalid");
  await getField(page, "Minutes before").fill("45");
  await pressButton(page, "Add reminder");
  await captureScreen(page, "reminder-permission");
  await pressButton(page, "Not now");
  for (let count = 1; count < 5; count++) {
    await pressButton(page, /Add a reminder/);
    await waitForSheet(page);
    await pressButton(page, "Add reminder");
  }
  await getText(page, /up to 5 reminders/).scrollIntoViewIfNeeded();
  await page.evaluate(() => window.scrollTo(0, 0));
  await captureScreen(page, "reminder-fields-full");
});

test("Whose phone has the reminder", async ({ household, openDevice, today }) => {
  const reminders = [{ kind: "normal", offset_minutes: 1440 } as const, alarm];
  const eventId = await pushEvent(household.ana, { start: `${today}T15:00`, reminders });
  const page = await openDevice(household.ana);
  await openLink(page, `mantel://events/${eventId}`);
  await getText(page, "Ben’s phone hasn’t got this yet").waitFor();
  await captureScreen(page, "reminder-devices-waiting");
  await changeSettings(await openDevice(household.ben), { exactAlarms: false });
  await changeSettings(page, { normalChannel: false });
  await getText(page, "Alarms are off on Ben’s phone").waitFor();
  await captureScreen(page, "reminder-devices-off");
  await changeSettings(page, { normalChannel: true });
  await setOffline(page, true);
  await getText(page, "Can’t check Ben’s phone right now").waitFor();
  await captureScreen(page, "reminder-devices-offline");
});
