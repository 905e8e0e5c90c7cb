import fc from "fast-check";

import { checkAmount, formatAmountInput, parseAmountCents } from "./amounts";
import { strings } from "./strings";

test.each([
  ["15,38", 1538],
  ["15.38", 1538],
  ["€ 15", 1500],
  ["1.234,56", 123_456],
  ["1,234.56", 123_456],
  ["19.99", 1999],
  [" 15,5 EUR ", 1550],
  ["1\u202f234,56 zł", 123_456],
  ["CHF 1’234.50", 123_450],
  ["kr. 15,-", 1500],
  ["1,234,567", 123_456_700],
  ["₹1,23,456.00", 12_345_600],
  [",5", 50],
  ["15.", 1500],
  ["１５", 1500],
])("reads %j as %i cents", (text, expected) => {
  expect(parseAmountCents(text)).toBe(expected);
});

test.each([
  ["1,234", "ambiguous"],
  ["0", "zero"],
  ["-5", "negative"],
  ["€ −5", "negative"],
  ["", "empty"],
  ["0.125", "tooManyDecimals"],
  ["1000000001", "tooLarge"],
  ["12 50", "unreadable"],
  ["1.2.3", "unreadable"],
  ["5k", "unreadable"],
  ["10+5", "unreadable"],
  ["1e3", "unreadable"],
  ["ten", "unreadable"],
])("refuses %j as %s", (text, problem) => {
  expect([parseAmountCents(text), checkAmount(text)]).toEqual([null, strings.amountProblems[problem]]);
});

test("reads back any amount as any of several locales writes it", () => {
  const formats = ["en-IE", "de-DE", "fr-FR", "de-CH", "pl-PL", "en-IN"].map(
    (locale) => new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" }),
  );

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000_000 }), (cents) => {
      const texts = [formatAmountInput(cents), ...formats.map((format) => format.format(cents / 100))];

      expect(texts.map(parseAmountCents)).toEqual(texts.map(() => cents));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("answers any text with a positive integer or null", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' €-k") }), (text) => {
      const cents = parseAmountCents(text);

      expect(cents === null || (Number.isInteger(cents) && cents > 0)).toBe(true);
    }),
    { seed: 7, numRuns: 2_000 },
  );
});
