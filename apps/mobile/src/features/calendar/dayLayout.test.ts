import fc from "fast-check";

import { buildRecord, buildRecords, buildSchedule, TODAY } from "../../../test/records";
import { formatWallClock, MINUTE_MS, parseWallClock } from "../../common/dates";
import { listOccurrences } from "../schedule/logic";

import { layOutDay } from "./dayLayout";

const BERLIN = "Europe/Berlin";

/** Lays out events given as pairs of wall-clock hours since the midnight of `date`. */
function layOut(hourPairs, date = TODAY) {
  const formatHour = (hour) => formatWallClock(parseWallClock(date) + hour * 60 * MINUTE_MS);
  const events = hourPairs.map(([start, end]) =>
    buildRecord("event", { schedule: buildSchedule(formatHour(start), formatHour(end)) }),
  );
  return layOutDay(
    listOccurrences(buildRecords(events), { startDate: date, endDate: date }, BERLIN),
    date,
    BERLIN,
    3,
  );
}

test("gives consecutive events the full width", () => {
  expect(
    layOut([
      [9, 10],
      [10, 11],
    ]).blocks,
  ).toMatchObject([{ columnCount: 1 }, { columnCount: 1 }]);
});

test("widens an event over the columns that are free beside it", () => {
  const { blocks } = layOut([
    [9, 12],
    [9, 10],
    [9, 10],
    [11, 12],
  ]);

  expect(blocks.at(-1)).toMatchObject({ columnIndex: 1, columnSpan: 2, columnCount: 3 });
});

test("merges the events that exceed the columns into the last one", () => {
  const { blocks } = layOut(Array(5).fill([9, 10]));

  expect(blocks.map((block) => block.occurrences.length)).toEqual([1, 1, 3]);
});

test("clips an overnight event to the day", () => {
  expect(layOut([[-2, 2]]).blocks).toMatchObject([{ startMinute: 0, endMinute: 120 }]);
});

test("lists an event that lasts through the day with the all-day ones", () => {
  expect(layOut([[-2, 26]])).toMatchObject({ blocks: [], allDayOccurrences: [{ isAllDay: false }] });
});

test("positions by the wall clock on the day that summer time starts", () => {
  expect(layOut([[9, 10]], "2027-03-28").blocks).toMatchObject([{ startMinute: 540, endMinute: 600 }]);
});

test("never draws one block over another", () => {
  const hourPairs = fc
    .tuple(fc.integer({ min: 0, max: 95 }), fc.integer({ min: 0, max: 16 }))
    .map(([start, length]) => [start / 4, (start + length) / 4]);
  const isIntersecting = (first, second) =>
    first.startMinute < second.endMinute &&
    second.startMinute < first.endMinute &&
    first.columnIndex < second.columnIndex + second.columnSpan &&
    second.columnIndex < first.columnIndex + first.columnSpan;

  const property = fc.property(fc.array(hourPairs, { maxLength: 20, size: "max" }), (pairs) => {
    const { blocks } = layOut(pairs);

    const coveredBlocks = blocks.filter((block, index) =>
      blocks.slice(0, index).some((other) => isIntersecting(block, other)),
    );
    expect(coveredBlocks).toEqual([]);
  });

  fc.assert(property, { seed: 11 });
});
