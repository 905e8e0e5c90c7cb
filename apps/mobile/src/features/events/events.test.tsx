import { deleteRecord, updateRecord } from "@mantel/sync";
import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange, buildSchedule } from "../../../test/records";
import { pickValue, press, renderApp, typeText } from "../../../test/renderApp";

const EVENT = { type: "event", id: "piano" };
const WEEKLY = buildSchedule("2027-03-09T17:00", "2027-03-09T18:00", {
  recurrence_rule: "FREQ=WEEKLY;BYDAY=TU",
});

function openDetail(fields = {}, { extraChanges = [], ...options } = {}) {
  return renderApp({
    changes: () => [buildChange("event", { id: EVENT.id, title: "Piano", ...fields }), ...extraChanges],
    initialUrl: "mantel://events/piano?date=2027-03-23",
    ...options,
  });
}

async function openEditor(fields, options) {
  const app = await openDetail(fields, options);
  await press("Edit");
  return app;
}

async function openNewEvent() {
  const app = await renderApp();
  await press("Add your first event");
  return app;
}

describe("a new event", () => {
  test("is saved with its participants in the order chosen", async () => {
    const { serverRecords, household } = await openNewEvent();

    typeText("Title", "Dentist");
    await press("Ben", "checkbox");
    await press("Ana", "checkbox");
    await press("Save");

    expect(serverRecords.listRecords("event")).toMatchObject([
      { title: "Dentist", participant_ids: [household.memberIds.ben, household.memberIds.ana] },
    ]);
  });

  test("is refused without a title", async () => {
    const { serverRecords } = await openNewEvent();

    await press("Save");

    expect(screen.getByText("Give the event a title.")).toBeOnTheScreen();
    expect(serverRecords.listRecords("event")).toEqual([]);
  });

  test("is refused with an end before the start", async () => {
    const { serverRecords } = await openNewEvent();

    typeText("Title", "Dentist");
    await press(/^End time/);
    await pickValue("14:00");
    await press("Save");

    expect(screen.getByText("The end is before the start.")).toBeOnTheScreen();
    expect(serverRecords.listRecords("event")).toEqual([]);
  });

  test("repeats on the chosen weekdays", async () => {
    const { serverRecords } = await openNewEvent();

    typeText("Title", "Swimming");
    await press(/^Repeats/);
    await press("Weekly", "radio");
    await press("Friday", "checkbox");
    await press("Repeat less often");
    await press("After a number", "radio");
    await press("Done");
    await press("Save");

    expect(serverRecords.listRecords("event")[0].schedule.recurrence_rule).toBe(
      "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,FR;COUNT=10",
    );
  });

  test("cannot stop repeating before it starts", async () => {
    await openNewEvent();
    await press(/^Repeats/);
    await press("Daily", "radio");
    await press("On a date", "radio");

    await press(/^Last day,/);
    await pickValue("2027-03-01");

    expect(screen.getByText("The last day can’t be before 23 March 2027.")).toBeOnTheScreen();
  });
});

describe("an edit", () => {
  test("leaves another member's concurrent edit of another field", async () => {
    const { serverRecords, household } = await openEditor();
    await act(() => pushChanges(household.ben, [updateRecord(EVENT, { location: "Room 4" })]));

    typeText("Title", "Organ");
    await press("Save");

    expect(serverRecords.listRecords("event")).toMatchObject([{ title: "Organ", location: "Room 4" }]);
  });

  test("restores an event that another member deleted meanwhile", async () => {
    const { household } = await openEditor();
    typeText("Title", "Organ");
    await act(() => pushChanges(household.ben, [deleteRecord(EVENT)]));

    await press("Save");

    expect(screen.getByRole("heading", { name: "Organ" })).toBeOnTheScreen();
  });

  test("of one occurrence returns to the detail of the moved one", async () => {
    await openEditor({ schedule: WEEKLY });

    await press(/^Start date/);
    await pickValue("2027-03-24");
    await press("Save");
    await press(/^This one/);

    expect(screen.getByText("Tomorrow, 17:00–18:00")).toBeOnTheScreen();
  });

  test("that brings back a cancelled date says so before it is saved", async () => {
    const exclusion = buildChange("event_exclusion", { event_id: EVENT.id, date: "2027-03-30" });
    const { serverRecords } = await openEditor({ schedule: WEEKLY }, { extraChanges: [exclusion] });
    await press(/^Repeats/);
    await press("Monthly", "radio");
    await press("Done");

    await press("Save");
    await press(/^This and following/);

    expect(screen.getByText(/^You cancelled or changed 30 March\./)).toBeOnTheScreen();
    expect(serverRecords.listRecords("event")).toMatchObject([{ schedule: WEEKLY }]);
  });
});

describe("the detail", () => {
  test("names the event's zone when it differs from the phone's", async () => {
    await openDetail(
      {},
      { region: { timeZone: "America/New_York", countryCode: "IE", uses24HourClock: true, firstWeekday: 1 } },
    );

    expect(await screen.findByText("Today, 10:00–10:45")).toBeOnTheScreen();
    expect(screen.getByText("Berlin time: Today, 15:00–15:45")).toBeOnTheScreen();
  });

  test("opens the location in the maps app", async () => {
    const { fakes } = await openDetail({ location: "Park Street 14" });

    await press(/^Park Street 14/);

    expect(fakes.links.opened).toEqual(["maps:Park Street 14"]);
  });

  test("shows the next occurrence for a link with a damaged date", async () => {
    await openDetail({ schedule: WEEKLY }, { initialUrl: "mantel://events/piano?date=2027-02-31x" });

    expect(await screen.findByText("Today, 17:00–18:00")).toBeOnTheScreen();
  });

  test("says when another member deletes the event", async () => {
    const { household } = await openDetail();

    await act(() => pushChanges(household.ben, [deleteRecord(EVENT)]));

    expect(await screen.findByText("This is gone")).toBeOnTheScreen();
  });

  test("deletes one occurrence of a series", async () => {
    const { serverRecords } = await openDetail({ schedule: WEEKLY });

    await press("More actions");
    await press("Delete event");
    await press(/^This one/);

    expect(serverRecords.listRecords("event_exclusion")).toMatchObject([
      { event_id: "piano", date: "2027-03-23" },
    ]);
  });
});
