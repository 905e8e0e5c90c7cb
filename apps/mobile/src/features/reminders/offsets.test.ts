import { formatter } from "../../../test/records";

import { describeOffset, getDefaultOffset, parseOffset } from "./offsets";

test.each([
  [0, false, "At the start"],
  [1, false, "1 minute before"],
  [90, false, "90 minutes before"],
  [120, false, "2 hours before"],
  [10080, false, "1 week before"],
  [0, true, "On the day at 09:00"],
  [30, true, "On the day at 08:30"],
  [900, true, "1 day before at 18:00"],
  [2880, true, "2 days before at 09:00"],
])("describes offset=%d with isAllDay=%s", (offset, isAllDay, expected) => {
  expect(describeOffset(offset, isAllDay, formatter)).toBe(expected);
});

test.each([
  [" 7 ", "days", { offsetMinutes: 10080 }],
  ["169", "hours", { error: "A reminder can be at most 7 days before." }],
  ["1", "hours", { error: "This event already has a reminder at that time." }],
  ["", "minutes", { error: "Enter a whole number." }],
  ["-5", "minutes", { error: "Enter a whole number." }],
  ["1.5", "hours", { error: "Enter a whole number." }],
])("parses %j %s", (text, unit, expected) => {
  expect(parseOffset({ amountText: text, unit }, [60])).toEqual(expected);
});

test("starts a new reminder from an offset that the event does not have", () => {
  expect(getDefaultOffset(false, [30, 0])).toBe(5);
});
