import { Formatter } from "./formatter";

const irish = new Formatter({
  countryCode: "IE",
  timeZone: "Europe/Dublin",
  uses24HourClock: true,
  firstWeekday: 1,
});
const american = new Formatter({
  countryCode: "US",
  timeZone: "America/New_York",
  uses24HourClock: false,
  firstWeekday: 0,
});

test("orders day and month by region", () => {
  expect([irish, american].map((formatter) => formatter.formatDate("2027-03-23", "full"))).toEqual([
    "Tuesday 23 March",
    "Tuesday, March 23",
  ]);
});

test.each([
  ["2027-03-22", "Yesterday"],
  ["2027-03-23", "Today"],
  ["2027-03-24", "Tomorrow"],
  ["2027-03-26", "Friday 26 March"],
  ["2028-01-04", "Tuesday 4 January 2028"],
])("formats %s relative to 2027-03-23 as %s", (date, expected) => {
  expect(irish.formatRelativeDate(date, "2027-03-23")).toBe(expected);
});

test.each([
  ["2027-03-23T00:05", "12:05\u00a0am"],
  ["2027-03-23T12:00", "12:00\u00a0pm"],
])("formats %s on a 12-hour clock", (value, expected) => {
  expect(american.formatLocalTime(value)).toBe(expected);
});

test("names both months of a range that spans two", () => {
  expect(irish.formatDateRange({ startDate: "2027-03-29", endDate: "2027-04-04" })).toBe("29 Mar – 4 Apr");
});

test("formats cents as an amount", () => {
  expect(irish.formatAmount(123_450, "EUR")).toBe("€1,234.50");
});
