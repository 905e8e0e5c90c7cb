import { buildRecord, buildRecords, buildSchedule } from "../../../test/records";
import { convertToLocalDateTime } from "../../common/dates";

import {
  findOccurrence,
  findRelevantOccurrence,
  groupOccurrencesByDate,
  listOccurrences,
} from "./occurrences";

const MARCH = { startDate: "2027-03-01", endDate: "2027-03-31" };
const BERLIN = "Europe/Berlin";
const NEW_YORK = "America/New_York";

function buildEvent(start, end = start, recurrence_rule = null, title = "Swimming") {
  return buildRecord("event", { title, schedule: buildSchedule(start, end, { recurrence_rule }) });
}

function listCoveredDates(event, range, timeZone) {
  const groups = groupOccurrencesByDate(listOccurrences(buildRecords([event]), range, timeZone), range);
  return [...groups].filter(([, occurrences]) => occurrences.length > 0).map(([date]) => date);
}

test("follows the event's own zone when the viewer's changes to summer time earlier", () => {
  const records = buildRecords([buildEvent("2027-03-09T17:00", undefined, "FREQ=WEEKLY")]);

  const occurrences = listOccurrences(records, MARCH, NEW_YORK);

  expect(occurrences.map(({ start }) => convertToLocalDateTime(start, NEW_YORK))).toEqual([
    "2027-03-09T11:00",
    "2027-03-16T12:00",
    "2027-03-23T12:00",
    "2027-03-30T11:00",
  ]);
});

describe.each([BERLIN, NEW_YORK, "Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "on a device in %s",
  (timeZone) => {
    function buildLocalEvent(start, end) {
      return buildRecord("event", { schedule: buildSchedule(start, end, { time_zone: timeZone }) });
    }

    function listStarts(event, startDate, endDate) {
      const occurrences = listOccurrences(buildRecords([event]), { startDate, endDate }, timeZone);
      return new Map(occurrences.map(({ date, start }) => [date, new Date(start).toISOString()]));
    }

    test("shows an all-day event on its date only", () => {
      const july = { startDate: "2027-07-01", endDate: "2027-07-31" };

      expect(listCoveredDates(buildEvent("2027-07-14"), july, timeZone)).toEqual(["2027-07-14"]);
    });

    test("shows an event that passes midnight on both days", () => {
      const event = buildLocalEvent("2027-03-23T22:00", "2027-03-24T02:00");

      expect(listCoveredDates(event, MARCH, timeZone)).toEqual(["2027-03-23", "2027-03-24"]);
    });

    test("shows an event that ends at midnight on the first day only", () => {
      const event = buildLocalEvent("2027-03-23T22:00", "2027-03-24T00:00");

      expect(listCoveredDates(event, MARCH, timeZone)).toEqual(["2027-03-23"]);
    });

    test("shows an event without duration at midnight on the day that starts", () => {
      const event = buildLocalEvent("2027-03-23T00:00", "2027-03-23T00:00");

      expect(listCoveredDates(event, MARCH, timeZone)).toEqual(["2027-03-23"]);
    });

    test.each([
      ["2027-03-23T17:00", "FREQ=WEEKLY", "2027-03-23", "2027-03-23T16:00:00.000Z"],
      ["2027-03-23T17:00", "FREQ=WEEKLY", "2027-03-30", "2027-03-30T15:00:00.000Z"],
      ["2027-03-01T02:30", "FREQ=DAILY", "2027-03-28", "2027-03-28T01:30:00.000Z"],
      ["2027-03-01T02:30", "FREQ=DAILY", "2027-10-31", "2027-10-31T00:30:00.000Z"],
    ])("starts %s in Berlin with %s on %s at %s", (start, rule, date, expected) => {
      expect(listStarts(buildEvent(start, start, rule), "2027-03-01", "2027-11-30").get(date)).toBe(expected);
    });

    test("keeps a leap-day anniversary on the last day of February", () => {
      const event = buildEvent("2020-02-29", undefined, "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1");

      expect([...listStarts(event, "2027-01-01", "2028-12-31").keys()]).toEqual(["2027-02-28", "2028-02-29"]);
    });
  },
);

test("lists an occurrence under the viewer's date when that differs from the event's", () => {
  const range = { startDate: "2027-03-22", endDate: "2027-03-22" };

  const occurrences = listOccurrences(buildRecords([buildEvent("2027-03-23T02:00")]), range, NEW_YORK);

  expect(occurrences).toMatchObject([{ date: "2027-03-23", firstDate: "2027-03-22" }]);
});

test("orders all-day events first and the rest by start", () => {
  const records = buildRecords([
    buildEvent("2027-03-23T17:00", undefined, null, "Late"),
    buildEvent("2027-03-22T23:00", "2027-03-23T01:00", null, "Overnight"),
    buildEvent("2027-03-23", undefined, null, "All day"),
  ]);

  const titles = listOccurrences(records, MARCH, BERLIN).map(({ event }) => event.title);

  expect(titles).toEqual(["All day", "Overnight", "Late"]);
});

test("keeps the identity of an occurrence when another event changes", () => {
  const event = buildEvent("2027-03-23");
  const [before] = listOccurrences(buildRecords([event]), MARCH, BERLIN);

  const [after] = listOccurrences(buildRecords([event, buildEvent("2027-03-24")]), MARCH, BERLIN);

  expect(after).toBe(before);
});

test("finds no occurrence on a date outside the rule", () => {
  expect(
    findOccurrence(buildEvent("2027-03-23", undefined, "FREQ=WEEKLY"), "2027-03-24", BERLIN),
  ).toBeUndefined();
});

describe("findRelevantOccurrence", () => {
  const event = buildEvent("2027-03-02T17:00", undefined, "FREQ=WEEKLY;COUNT=4");
  const exclusion = buildRecord("event_exclusion", { event_id: event.id, date: "2027-03-16" });

  test.each([
    ["today's", "2027-03-09", "2027-03-09"],
    ["the next that is not cancelled", "2027-03-10", "2027-03-23"],
    ["the last after the series has ended", "2031-01-01", "2027-03-23"],
  ])("returns %s", (_, today, expected) => {
    expect(findRelevantOccurrence(buildRecords([event, exclusion]), event, today, BERLIN).date).toBe(
      expected,
    );
  });
});
