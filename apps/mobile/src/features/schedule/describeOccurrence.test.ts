import { buildSchedule, formatter, REGION, TODAY } from "../../../test/records";

import { formatTimeOnDate, formatTiming } from "./describeOccurrence";
import { getTiming } from "./expansion";

function buildTiming(start, end) {
  return getTiming(buildSchedule(start, end), start.slice(0, 10), REGION.timeZone);
}

test.each([
  ["2027-03-23T15:00", "2027-03-23T15:45", "Today, 15:00–15:45"],
  ["2027-03-23T15:00", "2027-03-23T15:00", "Today, 15:00"],
  ["2027-03-23T22:00", "2027-03-24T00:00", "Today, 22:00–00:00"],
  ["2027-03-26T22:00", "2027-03-27T02:00", "Fri 26 Mar, 22:00 – Sat 27 Mar, 02:00"],
  ["2027-03-26", "2027-03-26", "Friday 26 March, all day"],
  ["2027-12-30", "2028-01-02", "Thu 30 Dec – 2 Jan 2028"],
])("formats %s to %s as %s", (start, end, expected) => {
  expect(formatTiming(buildTiming(start, end), TODAY, formatter)).toBe(expected);
});

test.each([
  ["2027-03-26", "18:00"],
  ["2027-03-27", "All day"],
  ["2027-03-28", "Until 11:00"],
])("shows a weekend trip on %s as %s", (date, expected) => {
  expect(formatTimeOnDate(buildTiming("2027-03-26T18:00", "2027-03-28T11:00"), date, formatter)).toBe(
    expected,
  );
});
