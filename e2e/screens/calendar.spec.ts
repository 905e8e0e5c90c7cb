import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { openTab, pressButton, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { buildEvent, shareImage } from "../support/events";
import { pushChanges, test } from "../support/fixtures";

async function openCalendar(page) {
  await openTab(page, "Calendar");
  await page.getByRole("button", { name: /Patrick/ }).waitFor();
}

async function captureImage(page, name) {
  await writeFile(join(__dirname, `../screenshots/${name}.png`), (await shareImage(page)).bytes);
}

async function captureViews(page, suffix) {
  await captureScreen(page, `calendar-month${suffix}`);
  await captureImage(page, `shared-month${suffix}`);
  await openTab(page, "Week");
  await captureScreen(page, `calendar-week${suffix}`);
  await captureImage(page, `shared-week${suffix}`);
  await openTab(page, "Day");
  await captureScreen(page, `calendar-day${suffix}`);
}

test("the three views", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openCalendar(page);
  await captureViews(page, "");
});

test("a crowded day on a 12-hour phone", async ({ demoHousehold, openDevice, today }) => {
  const { ana, ben, cleo, dani } = demoHousehold.memberIds;
  const buildTimed = (title, start, end, ...participant_ids) =>
    buildEvent(title, `${today}T${start}`, `${today}T${end}`, { participant_ids });
  await pushChanges(demoHousehold.ana, [
    buildEvent("Grandparents visiting", "2027-03-22", "2027-03-25"),
    buildEvent("Library books due", today, today, { participant_ids: [cleo] }),
    buildEvent("Night shift", "2027-03-22T22:00", `${today}T06:00`, { participant_ids: [ben] }),
    buildTimed("Boiler service and the annual safety inspection", "13:00", "16:00", ana),
    buildTimed("Call the bank", "13:30", "13:45", ben),
    buildTimed("Art club", "15:00", "16:30", cleo),
    buildTimed("Grocery delivery", "15:15", "16:15"),
    buildTimed("Team meeting", "15:30", "17:00", ben),
    buildTimed("Homework", "17:00", "18:00", dani, cleo),
    buildTimed("Dinner at Granny’s", "19:00", "21:00", ana, ben, cleo, dani),
  ]);
  const region = { countryCode: "US", uses24HourClock: false, firstWeekday: 0 };
  const page = await openDevice(demoHousehold.ana, { region });
  await openCalendar(page);
  await captureViews(page, "-crowded");
  await pressButton(page, /more events from/);
  await captureScreen(page, "calendar-day-overflow");
});

test("an empty calendar", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openCalendar(page);
  await captureScreen(page, "calendar-month-empty");
  await page.getByRole("radio", { name: "Ben" }).click();
  await pressButton(page, /Patrick/);
  await setOffline(page, true);
  await page.getByRole("button", { name: /^Offline/ }).waitFor();
  await captureScreen(page, "calendar-month-holiday-offline");
  await openTab(page, "Week");
  await captureScreen(page, "calendar-week-holiday");
  await openTab(page, "Day");
  await captureScreen(page, "calendar-day-holiday");
});
