import fc from "fast-check";

import { REGION } from "../../../test/records";
import { addDays } from "../../common/dates";
import { Formatter } from "../../common/formatter";

import { formatExpiry } from "./expiry";
import { parseExpiry, parseExpiryDate } from "./parseExpiry";

test.each([
  ["03/2027", "2027-03-31"],
  ["02/28", "2028-02-29"],
  ["14.03.2027", "2027-03-14"],
  ["2027-03-14", "2027-03-14"],
  ["EXP 03 2027", "2027-03-31"],
  ["Exp.: 03.2027", "2027-03-31"],
  ["MAR 2027", "2027-03-31"],
  ["MAR27", "2027-03-31"],
  ["Sept ’27", "2027-09-30"],
  ["2027 MAR", "2027-03-31"],
  ["03-27", "2027-03-31"],
  ["2027-03", "2027-03-31"],
  ["14 March 2027", "2027-03-14"],
  ["March 14th, 2027", "2027-03-14"],
  ["14MAR27", "2027-03-14"],
  ["Best before end: 3/27", "2027-03-31"],
  ["04/03/27", "2027-03-04"],
  ["0327", "2027-03-31"],
  ["032027", "2027-03-31"],
  ["202703", "2027-03-31"],
  ["140327", "2027-03-14"],
  ["14032027", "2027-03-14"],
  ["20032027", "2027-03-20"],
  ["20270314", "2027-03-14"],
  ["０３／２０２７", "2027-03-31"],
])("reads %j as %s", (text, expected) => {
  expect(parseExpiryDate(text)).toBe(expected);
});

test.each([
  ["04/03/2027", "2027-04-03"],
  ["14 March 2027", "2027-03-14"],
  ["2027-03-04", "2027-03-04"],
  ["03/27", "2027-03-31"],
])("reads %j as %s in a month-first region", (text, expected) => {
  expect(parseExpiryDate(text, true)).toBe(expected);
});

test.each([
  ["soon", "doesn’t read as a date"],
  ["", "doesn’t read as a date"],
  ["1 2 3 4", "doesn’t read as a date"],
  ["2027", "Add the month"],
  ["March", "Add the year"],
  ["14 March", "Add the year"],
  ["March 14", "Add the year"],
  ["12.03", "Add the year"],
  ["03/227", "year doesn’t look right"],
  ["03/3027", "year doesn’t look right"],
  ["13/2027", "no month 13"],
  ["03/14/2027", "no month 14"],
  ["29.02.2027", "no day 29: that month has 28 days"],
])("refuses %j with its cause", (text, expected) => {
  expect(parseExpiry(text)).toEqual({ error: expect.stringContaining(expected) });
});

test("returns null for text that is not a date", () => {
  expect(parseExpiryDate("31.04.2027")).toBeNull();
});

test.each(["IE", "US"])("reads back every date that it shows in %s", (countryCode) => {
  const formatter = new Formatter({ ...REGION, countryCode });
  fc.assert(
    fc.property(fc.nat(40_000), fc.boolean(), (dayOffset, isMonthOnly) => {
      const date = addDays("1995-01-01", dayOffset);
      const expiry = isMonthOnly
        ? { date: addDays(`${date.slice(0, 7)}-01`, -1), precision: "month" }
        : { date, precision: "day" };

      expect(parseExpiry(formatExpiry(expiry, formatter), formatter.isMonthFirst)).toEqual({ expiry });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("returns a real date or null for any text", () => {
  const token = fc.oneof(
    fc.nat(32).map(String),
    fc.nat(2300).map(String),
    fc.constantFrom("mar", "EXP"),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 4 }), fc.constantFrom("", " ", "/"), (tokens, separator) => {
      const date = parseExpiryDate(tokens.join(separator));

      expect(date && addDays(date, 0)).toBe(date);
    }),
    { seed: 7, numRuns: 3_000 },
  );
});
