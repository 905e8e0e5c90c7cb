import { addDays, DAY_MS } from "../../apps/mobile/src/common/dates";
import { getField, getText, openTab, pickValue, pressButton, restartApp } from "../support/actions";
import { expect, test } from "../support/fixtures";

/** Runs the background task `dayCount` days later, and returns the medicine notifications of this process. */
function runDailyCheck(page, dayCount = 0) {
  return page.evaluate(async (offsetMs) => {
    const { clock, backgroundTask, notifications } = window.mantel.fakes;
    clock.setTime(clock.getTime() + offsetMs);
    notifications.deliverDue();
    await backgroundTask.runTask();
    return notifications.delivered.filter(({ group }) => group === "medicines");
  }, dayCount * DAY_MS);
}

async function addMedicine(page, name, expiryDate) {
  await openTab(page, "More");
  await pressButton(page, /^Inventory/);
  await openTab(page, "Medicine");
  await pressButton(page, "Add a medicine");
  await getField(page, "Name").fill(name);
  await pressButton(page, "Pick a date");
  await pickValue(page, expiryDate);
  await pressButton(page, "Save");
}

test("acceptance 6: a medicine that expires in 20 days notifies once on each device, and not the next day", async ({
  household,
  openDevice,
  today,
}) => {
  const pages = [await openDevice(household.ana), await openDevice(household.ben)];

  await addMedicine(pages[0], "Fever syrup", addDays(today, 20));

  for (const page of pages) {
    await expect.poll(() => runDailyCheck(page)).toMatchObject([{ title: "Fever syrup expires soon" }]);
    expect(await runDailyCheck(page, 1)).toHaveLength(1);
    await restartApp(page);
    await getText(page, "Fever syrup").waitFor();
    expect(await runDailyCheck(page, 2)).toEqual([]);
  }
});

test("a tap on the notification opens the medicine", async ({ household, openDevice, today }) => {
  const [anaPage, benPage] = [await openDevice(household.ana), await openDevice(household.ben)];
  await addMedicine(anaPage, "Fever syrup", addDays(today, 20));
  await expect.poll(() => runDailyCheck(benPage)).toHaveLength(1);

  await benPage.evaluate(() => {
    const { notifications } = window.mantel.fakes;
    notifications.tap(notifications.delivered[0].url);
  });

  await expect(getField(benPage, "Name")).toHaveValue("Fever syrup");
});
