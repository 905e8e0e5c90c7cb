import { buildRecord, buildRecords, buildSchedule, formatter, NOW } from "../../../test/records";

import { buildReminderPlan } from "./plan";

const ana = buildRecord("member", { id: "ana", user_id: "ana-user" });
const ben = buildRecord("member", { id: "ben", user_id: "ben-user" });
const child = buildRecord("member", { id: "cleo" });

const buildEvent = (fields) =>
  buildRecord("event", { id: "dentist", reminders: [{ kind: "normal", offset_minutes: 30 }], ...fields });
const buildPlan = (records, members = [ana, ben, child]) =>
  buildReminderPlan(buildRecords([...members, ...records]), "ana", NOW, formatter);
const listTriggers = (plan) => plan.map(({ triggerAt }) => new Date(triggerAt).toISOString().slice(0, 16));
const withOffset = (offset_minutes) => ({ reminders: [{ kind: "normal", offset_minutes }] });

test("describes a reminder and links to its occurrence", () => {
  expect(buildPlan([buildEvent()])).toMatchObject([
    {
      title: "Dentist",
      body: "Today at 15:00",
      url: "mantel://events/dentist?date=2027-03-23",
      triggerAt: Date.parse("2027-03-23T13:30Z"),
    },
  ]);
});

test("words the start as it will read when the reminder triggers", () => {
  const event = buildEvent({ schedule: buildSchedule("2027-04-20T09:30"), ...withOffset(1440) });

  expect(buildPlan([event])[0].body).toBe("Tomorrow at 09:30");
});

test("follows a repeating event across a clock change, for 60 days", () => {
  const schedule = buildSchedule("2027-03-23T17:00", "2027-03-23T18:00", { recurrence_rule: "FREQ=WEEKLY" });
  const triggers = listTriggers(buildPlan([buildEvent({ schedule })]));

  expect([triggers.length, triggers[0], triggers[1]]).toEqual([9, "2027-03-23T15:30", "2027-03-30T14:30"]);
});

test("includes a reminder within 60 days of an event beyond them", () => {
  const event = buildEvent({ schedule: buildSchedule("2027-05-29T12:00"), ...withOffset(10080) });

  expect(listTriggers(buildPlan([event]))).toEqual(["2027-05-22T10:00"]);
});

test("counts an all-day reminder back from 09:00, across a clock change too", () => {
  const event = buildEvent({ schedule: buildSchedule("2027-03-28"), ...withOffset(1440) });

  expect(buildPlan([event])).toMatchObject([
    { triggerAt: Date.parse("2027-03-27T08:00Z"), body: "Tomorrow, all day" },
  ]);
});

test("skips a cancelled occurrence", () => {
  const schedule = buildSchedule("2027-03-24T17:00", "2027-03-24T18:00", {
    recurrence_rule: "FREQ=DAILY;COUNT=2",
  });
  const exclusion = buildRecord("event_exclusion", { event_id: "dentist", date: "2027-03-24" });

  expect(listTriggers(buildPlan([buildEvent({ schedule }), exclusion]))).toEqual(["2027-03-25T15:30"]);
});

test("does not ring for a moved lesson whose series is deleted", () => {
  const series = buildEvent({ id: "lessons", deleted: true });

  expect(buildPlan([series, buildEvent({ series_id: "lessons", original_date: "2027-03-22" })])).toEqual([]);
});

test("leaves out an event of this morning", () => {
  expect(buildPlan([buildEvent({ schedule: buildSchedule("2027-03-23T09:00") })])).toEqual([]);
});

test("rings once, as an alarm, for two reminders with one offset", () => {
  const reminders = ["enhanced", "normal"].map((kind) => ({ kind, offset_minutes: 30 }));

  expect(buildPlan([buildEvent({ reminders })]).map(({ kind }) => kind)).toEqual(["enhanced"]);
});

describe("recipients", () => {
  const optedOut = { ...ana, receives_household_reminders: false };
  const removedBen = { ...ben, removed_at: "2027-03-01T00:00:00Z" };

  test.each([
    ["a participant", ["ana", "cleo"], [ana, ben, child], 1],
    ["a participant who turned off other events", ["ana"], [optedOut, ben], 1],
    ["someone outside another member's event", ["ben"], [ana, ben], 0],
    ["everyone, for a child's event", ["cleo"], [ana, ben, child], 1],
    ["everyone, for a removed member's event", ["ben"], [ana, removedBen], 1],
    ["someone who turned off other events", [], [optedOut, ben], 0],
  ])("counts the reminders of %s", (_, participant_ids, members, expectedCount) => {
    expect(buildPlan([buildEvent({ participant_ids })], members)).toHaveLength(expectedCount);
  });
});
