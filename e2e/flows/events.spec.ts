import { addDays } from "../../apps/mobile/src/common/dates";
import { getField, getText, openTab, pressButton, setOffline } from "../support/actions";
import { buildEvent, pickChip } from "../support/events";
import { expect, pullRecords, pushChanges, test } from "../support/fixtures";

async function createGuestLink(page) {
  await pressButton(page, "Create and share a link");
  const message = await page.waitForFunction(() => window.mantel.fakes.sharing.texts.at(-1));
  return (await message.jsonValue()).match(/http\S+/)[0];
}

async function listEvents(user) {
  const records = await pullRecords(user);
  return records
    .filter(({ type, fields }) => type === "event" && !fields.deleted)
    .map(({ fields }) => fields);
}

function buildWeeklyLesson(today) {
  const start = `${addDays(today, -7)}T17:00`;
  return buildEvent("Piano", start, start, { schedule: { recurrence_rule: "FREQ=WEEKLY" } });
}

test("acceptance 1: an event added for today appears on the other member's calendar and Home within 5 s", async ({
  household,
  openDevice,
}) => {
  const ana = await openDevice(household.ana);
  const ben = await openDevice(household.ben);
  await openTab(ben, "Calendar");
  await openTab(ana, "Calendar");
  await pressButton(ana, "Add an event");
  await getField(ana, "Title").fill("Dentist");

  await pressButton(ana, "Save");

  const row = ben.getByRole("button", { name: /^Dentist, 15:00/ });
  await expect(row).toBeVisible({ timeout: 5_000 });
  await openTab(ben, "Home");
  await expect(row).toHaveAccessibleName(/In \d+ min/);
});

test("acceptance 9: a guest link shows only its event, and Link expired once it is revoked", async ({
  household,
  openDevice,
  browser,
  today,
}) => {
  await pushChanges(household.ana, [
    buildEvent("Birthday party", `${today}T16:00`, `${today}T18:00`, {
      location: "Play barn",
      participant_ids: [household.memberIds.ben],
    }),
    buildEvent("Dentist", `${today}T19:00`),
  ]);
  const ana = await openDevice(household.ana);
  await pressButton(ana, /^Birthday party/);
  await pressButton(ana, /^Invite by link/);
  const guest = await browser.newPage();

  await guest.goto(await createGuestLink(ana));

  await expect(guest.getByRole("heading", { name: "Birthday party" })).toBeVisible();
  await expect(guest.locator("body")).toContainText("Play barn");
  expect(await guest.content()).not.toMatch(/Dentist|Maple Road|\bBen\b|\bAna\b/);

  await pressButton(ana, "Revoke link");
  await pressButton(ana, "Revoke");
  await expect(getText(ana, "Made by Ana")).toBeHidden();
  await guest.reload();

  await expect(guest.getByRole("heading", { name: "Link expired" })).toBeVisible();
  await guest.close();
});

test("a guest link to one date of a series follows a later edit of the series", async ({
  household,
  openDevice,
  request,
  today,
}) => {
  await pushChanges(household.ana, [buildWeeklyLesson(today)]);
  const ana = await openDevice(household.ana);
  await pressButton(ana, /^Piano/);
  await pressButton(ana, /^Invite by link/);
  const url = await createGuestLink(ana);
  const ben = await openDevice(household.ben, { time: `${addDays(today, 7)}T14:20` });

  await pressButton(ben, /^Piano/);
  await pressButton(ben, "Edit");
  await getField(ben, "Location").fill("Room 4");
  await pressButton(ben, "Save");
  await pressButton(ben, /^All/);

  await expect.poll(async () => (await request.get(url)).text()).toContain("Room 4");
});

test("Invite by link in the editor saves a new event and opens its invite sheet", async ({
  household,
  openDevice,
}) => {
  const ana = await openDevice(household.ana);
  await pressButton(ana, "Add your first event");
  await getField(ana, "Title").fill("Barbecue");

  await pressButton(ana, /^Invite by link/);

  expect(await createGuestLink(ana)).toContain("/invite?token=");
});

test("the server accepts the rule and zone that the editor writes", async ({ household, openDevice }) => {
  const ana = await openDevice(household.ana);
  await pressButton(ana, "Add your first event");
  await getField(ana, "Title").fill("Rent");
  await pickChip(ana, "Start date", "2031-01-30");
  await pressButton(ana, /^Time zone/);
  await getField(ana, "Search for a city or country").fill("chicago");
  await ana.getByRole("radio", { name: /^Chicago/ }).click();
  await pressButton(ana, /^Repeats/);
  await ana.getByRole("radio", { name: "Monthly" }).click();
  await ana.getByRole("radio", { name: "On a date" }).click();
  await pickChip(ana, "Last day", "2031-12-31");
  await pressButton(ana, "Done");

  await pressButton(ana, "Save");

  await expect
    .poll(() => listEvents(household.ben))
    .toMatchObject([
      {
        schedule: {
          start: "2031-01-30T15:00",
          time_zone: "America/Chicago",
          recurrence_rule: "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;UNTIL=20311231T235959",
        },
      },
    ]);
});

for (const scope of ["This one", "This and following"]) {
  test(`two offline edits of "${scope}" merge into one event`, async ({ household, openDevice, today }) => {
    await pushChanges(household.ana, [buildWeeklyLesson(today)]);
    const edits = [
      { page: await openDevice(household.ana), field: "Title", value: "Recital" },
      { page: await openDevice(household.ben), field: "Location", value: "Town hall" },
    ];
    for (const { page, field, value } of edits) {
      await pressButton(page, /^Piano/);
      await setOffline(page, true);
      await pressButton(page, "Edit");
      await getField(page, field).fill(value);
      await pressButton(page, "Save");
      await pressButton(page, new RegExp(`^${scope}`));
    }

    await Promise.all(edits.map(({ page }) => setOffline(page, false)));

    for (const { page } of edits) {
      await expect(page.getByRole("heading", { name: "Recital" })).toBeVisible();
      await expect(page.getByRole("button", { name: /^Town hall/ })).toBeVisible();
    }
    expect(await listEvents(household.ana)).toHaveLength(2);
  });
}

test("deleting from the editor returns to Home, where Undo restores the event", async ({
  household,
  openDevice,
  today,
}) => {
  await pushChanges(household.ana, [buildEvent("Dentist", `${today}T19:00`)]);
  const ana = await openDevice(household.ana);
  await pressButton(ana, /^Dentist/);
  await pressButton(ana, "Edit");
  await getField(ana, "Notes").fill("Unsaved");

  await pressButton(ana, "Delete event");
  await expect(ana.getByRole("tab", { name: "Home" })).toBeVisible();
  await pressButton(ana, "Undo");

  await expect(ana.getByRole("button", { name: /^Dentist/ })).toBeVisible();
});
