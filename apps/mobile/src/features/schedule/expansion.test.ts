import { buildSchedule } from "../../../test/records";

import { expandOccurrences } from "./expansion";
import { formatRecurrence } from "./recurrence";
import { createRecurrence } from "./recurrencePatterns";

function listStarts(start, rule, startDate, endDate = startDate) {
  const schedule = buildSchedule(start, start, { recurrence_rule: rule });
  return expandOccurrences(schedule, { startDate, endDate }).map((occurrence) => occurrence.start);
}

test("keeps the wall-clock time of a weekly event across the start of summer time", () => {
  expect(listStarts("2027-03-23T17:00", "FREQ=WEEKLY", "2027-03-23", "2027-03-30")).toEqual([
    "2027-03-23T16:00:00.000Z",
    "2027-03-30T15:00:00.000Z",
  ]);
});

test("moves a skipped time forward by the gap", () => {
  expect(listStarts("2027-03-01T02:30", "FREQ=DAILY", "2027-03-28")).toEqual(["2027-03-28T01:30:00.000Z"]);
});

test("keeps the length of an occurrence that the gap moves past its end", () => {
  const schedule = buildSchedule("2027-03-01T02:30", "2027-03-01T03:00", { recurrence_rule: "FREQ=DAILY" });

  expect(expandOccurrences(schedule, { startDate: "2027-03-28", endDate: "2027-03-28" })).toEqual([
    { start: "2027-03-28T01:30:00.000Z", end: "2027-03-28T02:00:00.000Z" },
  ]);
});

test("takes the first of a repeated time", () => {
  expect(listStarts("2027-03-01T02:30", "FREQ=DAILY", "2027-10-31")).toEqual(["2027-10-31T00:30:00.000Z"]);
});

test("falls on 28 February when a yearly event from a leap day meets a common year", () => {
  const rule = formatRecurrence(createRecurrence("YEARLY", "2020-02-29"));

  expect(listStarts("2020-02-29", rule, "2027-01-01", "2028-12-31")).toEqual(["2027-02-28", "2028-02-29"]);
});

test.each([
  ["2027-01-29", ["2027-02-28", "2027-03-29", "2027-04-29"]],
  ["2027-01-30", ["2027-02-28", "2027-03-30", "2027-04-30"]],
  ["2027-01-31", ["2027-02-28", "2027-03-31", "2027-04-30"]],
])("skips no month of a monthly event from %s", (start, expected) => {
  const rule = formatRecurrence(createRecurrence("MONTHLY", start));

  expect(listStarts(start, rule, "2027-02-01", "2027-04-30")).toEqual(expected);
});

test("includes a multi-day occurrence that started before the range", () => {
  const schedule = buildSchedule("2027-03-05", "2027-03-07", { recurrence_rule: "FREQ=WEEKLY" });

  expect(expandOccurrences(schedule, { startDate: "2027-03-14", endDate: "2027-03-14" })).toEqual([
    { start: "2027-03-12", end: "2027-03-14" },
  ]);
});

test.each([
  ["20270325", 3],
  ["20270325T170000", 3],
  ["20270325T165959", 2],
])("ends a daily event at 17:00 with UNTIL=%s after %i occurrences", (until, expectedCount) => {
  const starts = listStarts("2027-03-23T17:00", `FREQ=DAILY;UNTIL=${until}`, "2027-03-01", "2027-03-31");

  expect(starts).toHaveLength(expectedCount);
});

test.each([
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3", ["2027-03-23", "2027-03-28", "2027-04-06"]],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3;WKST=SU", ["2027-03-23", "2027-04-04", "2027-04-06"]],
  ["FREQ=MONTHLY;BYDAY=4TU", ["2027-03-23", "2027-04-27", "2027-05-25"]],
  ["FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=-3", ["2027-03-23", "2027-04-20", "2027-05-24"]],
  ["FREQ=YEARLY;BYMONTH=3,5;BYMONTHDAY=23", ["2027-03-23", "2027-05-23"]],
])("expands %s", (rule, expected) => {
  expect(listStarts("2027-03-23", rule, "2027-03-01", "2027-05-31")).toEqual(expected);
});

test("counts a daily rule from 1900 up to the range", () => {
  expect(listStarts("1900-01-01", "FREQ=DAILY;BYMONTH=1,12;COUNT=99999", "2200-12-31")).toEqual([
    "2200-12-31",
  ]);
});

test("returns nothing for a rule that never matches again", () => {
  expect(listStarts("1900-01-01", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", "2027-01-01", "2027-12-31")).toEqual(
    [],
  );
});

test.each(["nonsense", "FREQ=SECONDLY", "FREQ=WEEKLY;BYDAY=XX", "FREQ=DAILY;INTERVAL=-1"])(
  "shows the start alone for the unreadable rule %s",
  (rule) => {
    expect(listStarts("2027-03-23", rule, "2027-03-01", "2027-03-31")).toEqual(["2027-03-23"]);
  },
);
