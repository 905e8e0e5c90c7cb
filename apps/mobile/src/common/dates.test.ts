import { addDays, convertToInstant, convertToLocalDateTime, countDaysBetween, getWeekRange } from "./dates";

test("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("counts whole days across a daylight-saving change", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

test.each([
  [1, "2027-03-22", "2027-03-28"],
  [0, "2027-03-28", "2027-04-03"],
])("starts the week on firstWeekday=%i", (firstWeekday, startDate, endDate) => {
  expect(getWeekRange("2027-03-28", firstWeekday)).toEqual({ startDate, endDate });
});

test.each([
  ["an ordinary time", "2027-03-23T17:00", "Europe/Berlin", "2027-03-23T16:00:00.000Z"],
  ["a skipped time", "2027-03-28T02:30", "Europe/Berlin", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "2027-10-31T02:30", "Europe/Berlin", "2027-10-31T00:30:00.000Z"],
  ["a time just after a change", "2027-03-28T03:00", "Europe/Berlin", "2027-03-28T01:00:00.000Z"],
  ["a skipped midnight", "2027-09-05", "America/Santiago", "2027-09-05T04:00:00.000Z"],
  ["a half-hour zone", "2027-03-23T09:00", "Asia/Kolkata", "2027-03-23T03:30:00.000Z"],
])("converts %s to an instant", (_, value, timeZone, expected) => {
  expect(new Date(convertToInstant(value, timeZone)).toISOString()).toBe(expected);
});

test("converts an instant to the zone's wall clock", () => {
  expect(convertToLocalDateTime(Date.parse("2027-03-16T16:00:00Z"), "America/New_York")).toBe(
    "2027-03-16T12:00",
  );
});
