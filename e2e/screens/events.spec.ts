import { deleteRecord } from "@mantel/sync";

import { addDays, convertToDate } from "../../apps/mobile/src/common/dates";
import { commonStrings } from "../../apps/mobile/src/common/strings";
import { getField, getText, openLink, pressButton, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { buildEvent, pickChip } from "../support/events";
import { pushChanges, REGION, test } from "../support/fixtures";

test("a new event", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, "Add");
  await pressButton(page, "Event");
  await pickChip(page, "End time", "14:00");
  await pressButton(page, "Save");
  await captureScreen(page, "event-editor-invalid");
  await pressButton(page, /^Time zone/);
  await getField(page, "Search for a city or country").fill("san");
  await captureScreen(page, "event-editor-time-zone");
});

test("a repeating event", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, /^Swimming/);
  await pressButton(page, "Edit");
  await captureScreen(page, "event-editor");
  await getField(page, "Notes").fill("Bring goggles.");
  await getText(page, "Delete event").scrollIntoViewIfNeeded();
  await captureScreen(page, "event-editor-end");
  await pressButton(page, /^Repeats/);
  await captureScreen(page, "event-repeat");
  await page.getByRole("radio", { name: "On a date" }).click();
  await captureScreen(page, "event-repeat-weekly");
  await page.getByRole("radio", { name: "After a number" }).click();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await captureScreen(page, "event-repeat-monthly");
});

test("the scope of a change to a series", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, /^Swimming/);
  await pressButton(page, "Edit");
  await getField(page, "Title").fill("Swimming gala");
  await pressButton(page, "Save");
  await captureScreen(page, "event-scope");
});

test("an event deleted while it is edited", async ({ household, openDevice }) => {
  const event = buildEvent("Weekend in Galway", "2027-03-23", "2027-03-25");
  await pushChanges(household.ben, [event]);
  const page = await openDevice(household.ana);
  await pressButton(page, /^Weekend/);
  await pressButton(page, "Edit");
  await getField(page, "Title").waitFor();
  await pushChanges(household.ben, [deleteRecord(event)]);
  await getText(page, commonStrings.deletedWhileEditing.title).waitFor();
  await captureScreen(page, "event-editor-deleted");
});

test("the detail", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, /^Dentist/);
  await captureScreen(page, "event-detail");
  await setOffline(page, true);
  await getText(page, "This needs a connection.").waitFor();
  await pressButton(page, "More actions");
  await captureScreen(page, "event-detail-actions-offline");
});

test("a long event in another zone, then deleted", async ({ demoHousehold, openDevice }) => {
  const event = buildEvent(
    "Video call with Aunt Philomena and all the cousins",
    "2027-03-23T16:00",
    "2027-03-23T20:00",
    {
      schedule: {
        time_zone: "America/New_York",
        recurrence_rule: "FREQ=MONTHLY;INTERVAL=2;BYDAY=4TU;COUNT=6",
      },
      participant_ids: Object.values(demoHousehold.memberIds),
      notes:
        "Dani shows her drawings.\nAsk about the summer, and whether the twins need a lift from the airport.",
    },
  );
  await pushChanges(demoHousehold.ben, [event]);
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, /^Video call/);
  await captureScreen(page, "event-detail-long");
  await pushChanges(demoHousehold.ben, [deleteRecord(event)]);
  await getText(page, "This is gone").waitFor();
  await captureScreen(page, "event-detail-deleted");
});

test("guest links", async ({ household, openDevice }) => {
  // The server keeps real time, and refuses a link to an event that is long past.
  const date = addDays(convertToDate(Date.now(), REGION.timeZone), 90);
  const event = buildEvent("Cleo’s birthday party", `${date}T14:00`, `${date}T16:30`, {
    location: "Play barn, Mill Lane",
    notes: "Wear socks. Cake at four.",
  });
  await pushChanges(household.ana, [event]);
  const page = await openDevice(household.ana);
  await getText(page, "Today").waitFor();
  await openLink(page, `mantel://events/${event.id}`);
  await pressButton(page, /^Invite by link/);
  await captureScreen(page, "event-invite");
  await pressButton(page, "Create and share a link");
  await getText(page, "Made by Ana").waitFor();
  await captureScreen(page, "event-invite-links");
  await pressButton(page, "Revoke link");
  await captureScreen(page, "event-invite-revoke");
});
