import { TODAY } from "../../../test/records";

import { findAdjacentDate, getVisibleRange } from "./periods";

test.each([
  [1, { startDate: "2027-03-01", endDate: "2027-04-04" }],
  [0, { startDate: "2027-02-28", endDate: "2027-04-03" }],
  [6, { startDate: "2027-02-27", endDate: "2027-04-02" }],
])("completes the weeks of a month when they start on weekday %i", (firstWeekday, expected) => {
  expect(getVisibleRange("month", TODAY, firstWeekday)).toEqual(expected);
});

test.each([
  ["month", "2027-01-31", 1, "2027-02-01"],
  ["month", "2027-01-15", -1, "2026-12-01"],
  ["month", "2027-04-01", -1, TODAY],
  ["week", TODAY, 1, "2027-03-29"],
  ["day", "2027-03-31", 1, "2027-04-01"],
  ["month", "2200-12-05", 1, "2200-12-05"],
  ["day", "1900-01-01", -1, "1900-01-01"],
])("pages the %s of %s by %i to %s", (view, date, offset, expected) => {
  expect(findAdjacentDate(view, date, offset, { today: TODAY, firstWeekday: 1 })).toBe(expected);
});
