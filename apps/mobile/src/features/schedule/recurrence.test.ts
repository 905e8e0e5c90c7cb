import fc from "fast-check";

import { formatter } from "../../../test/records";
import { addDays, listDates } from "../../common/dates";

import {
  advanceRecurrenceRule,
  alignRecurrenceRule,
  createDateLister,
  createRecurrence,
  describeRecurrence,
  findNextRecurrence,
  formatRecurrence,
  FREQUENCIES,
  includesDate,
  listMonthlyPatterns,
  sortWeekdayCodes,
  truncateRecurrenceRule,
  WEEKDAY_CODES,
} from "./logic";

test.each([
  ["FREQ=DAILY", "Every day"],
  ["FREQ=DAILY;INTERVAL=3;COUNT=5", "Every 3 days, 5 times"],
  ["FREQ=WEEKLY", "Every Tuesday"],
  ["FREQ=WEEKLY;BYDAY=TU,SU,MO", "Every Mon, Tue and Sun"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;UNTIL=20270630", "Every 2 weeks on Tuesday until 30 Jun 2027"],
  ["FREQ=MONTHLY", "Every month on the 23rd"],
  ["FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "Every month on the 30th"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "Every month on the last day"],
  ["FREQ=MONTHLY;BYDAY=4TU", "Every month on the fourth Tuesday"],
  ["FREQ=MONTHLY;BYMONTHDAY=1,23", "Every month on chosen days"],
  ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1", "Every year"],
])("describes %s as %s", (rule, expected) => {
  expect(describeRecurrence(rule, "2027-03-23", formatter)).toBe(expected);
});

test.each([
  ["FREQ=WEEKLY;BYDAY=TU,FR", "2027-03-24", "FREQ=WEEKLY;BYDAY=WE,FR"],
  ["FREQ=WEEKLY;BYDAY=TU,FR", "2027-03-26", "FREQ=WEEKLY;BYDAY=TU,FR"],
  ["FREQ=MONTHLY;BYMONTHDAY=23", "2027-03-31", "FREQ=MONTHLY;BYMONTHDAY=-1"],
  ["FREQ=MONTHLY;BYDAY=4TU", "2027-03-31", "FREQ=MONTHLY;BYDAY=-1WE"],
  ["FREQ=YEARLY", "2028-02-29", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1"],
  ["FREQ=DAILY;UNTIL=20270325", "2027-04-01", "FREQ=DAILY;UNTIL=20270401T235959"],
])("aligns %s, moved from 2027-03-23 to %s, as %s", (rule, startDate, expected) => {
  expect(alignRecurrenceRule(rule, "2027-03-23", startDate)).toBe(expected);
});

describe("findNextRecurrence", () => {
  test("subtracts the passed occurrences from COUNT", () => {
    expect(findNextRecurrence("FREQ=WEEKLY;COUNT=5", "2027-01-04", "2027-01-20")).toEqual({
      date: "2027-01-25",
      rule: "FREQ=WEEKLY;COUNT=2",
    });
  });

  test("returns null after the last occurrence", () => {
    expect(findNextRecurrence("FREQ=WEEKLY;COUNT=2", "2027-01-04", "2027-01-11")).toBeNull();
  });

  test("returns to the day of the month after a shorter month", () => {
    const rule = formatRecurrence(createRecurrence("MONTHLY", "2027-01-30"));
    const february = findNextRecurrence(rule, "2027-01-30", "2027-01-30");

    expect(findNextRecurrence(february.rule, february.date, february.date).date).toBe("2027-03-30");
  });
});

describe("any rule that the editor writes", () => {
  const parameters = { seed: 4, numRuns: 200 };
  const range = { startDate: "2026-01-01", endDate: "2035-12-31" };
  const dates = fc.integer({ min: 0, max: 800 }).map((dayCount) => addDays("2026-12-25", dayCount));
  const series = fc
    .record({
      startDate: dates,
      frequency: fc.constantFrom(...FREQUENCIES),
      interval: fc.integer({ min: 1, max: 3 }),
      count: fc.option(fc.integer({ min: 2, max: 30 })),
      weekdayCodes: fc.subarray(WEEKDAY_CODES),
      patternIndex: fc.nat(),
    })
    .map(({ startDate, frequency, interval, count, weekdayCodes, patternIndex }) => {
      const recurrence = { ...createRecurrence(frequency, startDate), interval, count };
      const monthlyPatterns = listMonthlyPatterns(startDate);
      const patterns = {
        WEEKLY: { byDay: sortWeekdayCodes([...recurrence.byDay, ...weekdayCodes]) },
        MONTHLY: monthlyPatterns[patternIndex % monthlyPatterns.length],
      };
      return { startDate, rule: formatRecurrence({ ...recurrence, ...patterns[frequency] }) };
    });

  test("has its start as its first occurrence, also after the start moves", () => {
    const property = fc.property(series, dates, ({ rule, startDate }, movedDate) => {
      const alignedRule = alignRecurrenceRule(rule, startDate, movedDate);

      expect(includesDate(createDateLister(rule, startDate), startDate)).toBe(true);
      expect(includesDate(createDateLister(alignedRule, movedDate), movedDate)).toBe(true);
    });

    fc.assert(property, parameters);
  });

  test("has the same dates whether it is expanded day by day or at once", () => {
    const property = fc.property(series, dates, ({ rule, startDate }, firstDate) => {
      const lister = createDateLister(rule, startDate);
      const weeks = { startDate: firstDate, endDate: addDays(firstDate, 62) };

      expect(listDates(weeks).filter((date) => includesDate(lister, date))).toEqual(lister(weeks));
    });

    fc.assert(property, parameters);
  });

  test("splits at any occurrence into two rules with the same dates", () => {
    const property = fc.property(series, fc.nat(), ({ rule, startDate }, index) => {
      const expected = createDateLister(rule, startDate)(range);
      const date = expected[1 + (index % (expected.length - 1))];

      const earlier = createDateLister(truncateRecurrenceRule(rule, startDate, date), startDate)(range);
      const later = createDateLister(advanceRecurrenceRule(rule, startDate, date), date)(range);

      expect([...earlier, ...later]).toEqual(expected);
    });

    fc.assert(property, parameters);
  });
});
