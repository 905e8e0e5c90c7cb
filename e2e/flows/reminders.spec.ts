import { getField, getText, openLink, pickValue, pressButton } from "../support/actions";
import {
  changeSettings,
  getPlannedAlarms,
  openReliability,
  pushEvent,
  ringNextAlarm,
} from "../support/alerts";
import { expect, test } from "../support/fixtures";

const alarm = { kind: "enhanced", offset_minutes: 30 } as const;

test("acceptance 2: an enhanced reminder 1 minute ahead reaches the alarm module, and rings", async ({
  household,
  openDevice,
}) => {
  const [ana, ben] = [await openDevice(household.ana), await openDevice(household.ben)];

  await pressButton(ana, "Add your first event");
  await getField(ana, "Title").fill("Dentist");
  await pressButton(ana, /^Start time/);
  await pickValue(ana, "14:51");
  await pressButton(ana, /Add a reminder/);
  await ana.getByRole("radio", { name: /Alarm/ }).click();
  await pressButton(ana, "Add reminder");
  // However long the typing took, the reminder is one minute ahead.
  for (const page of [ana, ben]) {
    await page.evaluate(() => {
      const { clock } = window.mantel.fakes;
      clock.setTime(new Date(clock.getTime()).setHours(14, 20, 0, 0));
    });
  }
  await pressButton(ana, "Save");

  await expect.poll(() => getPlannedAlarms(ana)).toEqual(["Dentist 14:21:00"]);
  await expect.poll(() => getPlannedAlarms(ben)).toEqual(["Dentist 14:21:00"]);
  await ringNextAlarm(ben);
  await expect(getText(ben, "Today at 14:51")).toBeVisible();
  await expect.poll(() => ben.evaluate(() => window.mantel.fakes.ringtone.isPlaying)).toBe(true);
  await pressButton(ben, "Dismiss");
  await expect.poll(() => ben.evaluate(() => window.mantel.fakes.ringtone.isPlaying)).toBe(false);
});

test("acceptance 3: a revoked exact-alarm permission fails its check and shows the Home banner", async ({
  household,
  openDevice,
}) => {
  const page = await openDevice(household.ana);

  await changeSettings(page, { exactAlarms: false });
  await pressButton(page, /Alarms may not ring/);
  await expect(page.getByLabel("Alarms on time: Not allowed")).toBeVisible();
  await pressButton(page, "Fix: Alarms on time");
  await expect
    .poll(() => page.evaluate(() => window.mantel.fakes.alarms.openedSettings))
    .toEqual(["exactAlarms"]);

  await changeSettings(page, { exactAlarms: true });
  await expect(getText(page, "All set")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getText(page, "Alarms may not ring")).toBeHidden();
});

test("the test alarm rings by itself", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openReliability(page);

  await pressButton(page, "Test alarm");

  await expect(getText(page, "This is how an alarm rings")).toBeVisible({ timeout: 30_000 });
});

test("an event follows the other member's phone from not reached, to set, to off", async ({
  household,
  openDevice,
  today,
}) => {
  const eventId = await pushEvent(household.ana, { start: `${today}T18:00`, reminders: [alarm] });
  const ana = await openDevice(household.ana);
  await openLink(ana, `mantel://events/${eventId}`);
  await expect(getText(ana, "Set on Ana’s phone")).toBeVisible();
  await expect(getText(ana, "Ben’s phone hasn’t got this yet")).toBeVisible();

  const ben = await openDevice(household.ben);
  await expect(getText(ana, "Set on Ben’s phone")).toBeVisible();

  await changeSettings(ben, { fullScreen: false });
  await expect(getText(ana, "Alarms are off on Ben’s phone")).toBeVisible();
});
