import { loadIosTimeline } from "../../../../../../dev/widgets/iosTimeline";
import {
  createDay,
  createSnapshot,
  createTimedEvent,
  SAMPLE_TIME,
  SAMPLE_SOURCES,
} from "../../../../../../dev/widgets/sampleSnapshots";
import { formatWallClock, listDates, MINUTE_MS, parseWallClock } from "../../../common/dates";
import { WIDGET_NAMES } from "../types";

const findLabelAt = (timeline, time) =>
  timeline.findLast(({ timestamp }) => timestamp <= Date.parse(time)).props.layout.label;

test("has an entry for now, for each event's end and for midnight", () => {
  const timeline = loadIosTimeline("EventsWidget", SAMPLE_SOURCES.planned, SAMPLE_TIME);

  expect(timeline.map(({ timestamp }) => new Date(timestamp).toTimeString().slice(0, 5))).toEqual([
    "14:20",
    "15:45",
    "18:30",
    "20:30",
    "20:45",
    "21:15",
    "00:00",
  ]);
});

test("ends with the out-of-date state when the snapshot runs out", () => {
  const timeline = loadIosTimeline("MealWidget", SAMPLE_SOURCES.planned, SAMPLE_TIME);

  expect(findLabelAt(timeline, "2027-03-24T00:00")).toContain("Open Mantel to update");
});

test("turns the date over for 14 days, and then shows no wrong date", () => {
  const timeline = loadIosTimeline("DateWidget", "signedOut", SAMPLE_TIME);

  expect(findLabelAt(timeline, "2027-04-05T23:59")).toBe("Monday 5 April");
  expect(findLabelAt(timeline, "2027-04-06T00:00")).toContain("Open Mantel to update");
});

describe("with 30 events a day", () => {
  const dates = listDates({ startDate: "2027-03-23", endDate: "2027-04-05" });
  const timedEvents = dates.flatMap((date) =>
    Array.from({ length: 30 }, (_, index) => {
      const time = formatWallClock(parseWallClock(`${date}T08:00`) + index * 20 * MINUTE_MS);
      return createTimedEvent(date, time, time);
    }),
  );
  const snapshot = createSnapshot({
    days: Object.fromEntries(dates.map((date) => [date, createDay()])),
    timedEvents,
  });
  const timeline = loadIosTimeline("EventsWidget", snapshot, SAMPLE_TIME);

  test("bounds the entry count", () => {
    expect(timeline.length).toBeLessThanOrEqual(55);
  });

  test("still turns over on the last day", () => {
    expect(findLabelAt(timeline, "2027-04-05T00:00")).toContain("08:00, 2027-04-05");
  });
});

test("holds no null or undefined, which Swift would read as NSNull", () => {
  const timelines = WIDGET_NAMES.flatMap((name) =>
    Object.values(SAMPLE_SOURCES).map((source) => loadIosTimeline(name, source, SAMPLE_TIME)),
  );

  expect(JSON.stringify(timelines, (_, value) => value ?? null)).not.toContain("null");
});
