import { buildRecord, buildRecords, buildSchedule, NOW } from "../../../test/records";

import { buildHomeData } from "./homeData";

const members = [
  buildRecord("member", { id: "ana" }),
  buildRecord("member", { id: "ben" }),
  buildRecord("member", { id: "former", removed_at: "2027-02-01T00:00:00Z" }),
];

function buildData(records, timeZone = "Europe/Berlin") {
  return buildHomeData(buildRecords([...members, ...records]), "ana", NOW, timeZone);
}

function buildEvent(title, start, end) {
  return buildRecord("event", { title, schedule: buildSchedule(start, end) });
}

function summarize(entries) {
  return entries.map(({ occurrence, emphasis, note }) => [occurrence.event.title, emphasis, note]);
}

test("mutes finished events and highlights the next one", () => {
  const { todayEntries } = buildData([
    buildEvent("Swimming", "2027-03-23T17:30", "2027-03-23T18:30"),
    buildEvent("Dentist", "2027-03-23T15:00", "2027-03-23T15:45"),
    buildEvent("Workshop", "2027-03-23T13:00", "2027-03-23T16:00"),
    buildEvent("Garage", "2027-03-23T08:00", "2027-03-23T09:00"),
    buildEvent("Birthday", "2027-03-23"),
  ]);

  expect(summarize(todayEntries)).toEqual([
    ["Birthday", undefined, undefined],
    ["Garage", "finished", "Finished"],
    ["Workshop", undefined, "Now"],
    ["Dentist", "next", "In 40 min"],
    ["Swimming", undefined, undefined],
  ]);
});

test("highlights the event in progress when none follows", () => {
  const { todayEntries } = buildData([buildEvent("Workshop", "2027-03-23T13:00", "2027-03-23T16:00")]);

  expect(summarize(todayEntries)).toEqual([["Workshop", "next", "Now"]]);
});

test("lists an event that crosses midnight under both days", () => {
  const data = buildData([buildEvent("Night shift", "2027-03-23T22:00", "2027-03-24T02:00")]);

  expect([data.todayEntries.length, data.tomorrowEntries.length]).toEqual([1, 1]);
});

test("takes today from the device's time zone", () => {
  expect(buildData([], "Pacific/Auckland").today).toBe("2027-03-24");
});

test.each([
  ["another member's overdue task", { assignee_id: "ben", due_date: "2027-03-22" }, 1],
  ["another member's task for today", { assignee_id: "ben", due_date: "2027-03-23" }, 0],
  ["an own task with no date", { assignee_id: "ana" }, 1],
  ["an own finished task", { assignee_id: "ana", done: true }, 0],
  ["an unassigned task for tomorrow", { due_date: "2027-03-24" }, 1],
  ["an unassigned task for the day after", { due_date: "2027-03-25" }, 0],
  ["a removed member's task for tomorrow", { assignee_id: "former", due_date: "2027-03-24" }, 1],
])("decides whether %s remains to do", (_, fields, expectedCount) => {
  expect(buildData([buildRecord("task", fields)]).tasks).toHaveLength(expectedCount);
});

test("lists medicines that have expired or expire within 30 days", () => {
  const medicines = ["2027-03-01", "2027-04-22", "2027-04-23"].map((date) =>
    buildRecord("inventory_item", { expiry: { date, precision: "day" } }),
  );

  expect(buildData(medicines).medicines.map(({ expiry }) => expiry.date)).toEqual([
    "2027-03-01",
    "2027-04-22",
  ]);
});
