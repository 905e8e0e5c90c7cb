import { readFileSync } from "node:fs";
import path from "node:path";

import {
  createTimelineRequest,
  loadIosTimeline,
  runTimelineScript,
} from "../../../../../../dev/widgets/iosTimeline";
import {
  createDay,
  createSnapshot,
  createTime,
  createTimedEvent,
  SAMPLE_SOURCES,
  SAMPLE_TIME,
} from "../../../../../../dev/widgets/sampleSnapshots";

const getLabel = (entry) => entry.props.layout.label;
const request = createTimelineRequest("EventsWidget", SAMPLE_SOURCES.planned, SAMPLE_TIME);

describe("after a change of time zone with the app closed", () => {
  const snapshot = createSnapshot({
    days: {
      "2027-03-23": createDay({ lunch: "Lentil soup", dinner: "Pumpkin risotto" }),
      "2027-03-24": createDay({ lunch: "Ramen" }),
    },
    timedEvents: [createTimedEvent("Choir", "2027-03-23T19:00", "2027-03-23T20:30")],
  });
  const loadTimeline = (name, timeZone) =>
    loadIosTimeline(name, snapshot, createTime("2027-03-23T17:00", { timeZone }));

  test("shows the date of the new zone", () => {
    expect(getLabel(loadTimeline("DateWidget", "Asia/Tokyo")[0])).toBe("Wednesday 24 March");
  });

  test("shows an event at its time in the new zone", () => {
    expect(getLabel(loadTimeline("EventsWidget", "America/New_York")[0])).toBe("Today. 14:00, Choir");
  });

  test("shows lunch until 14:00 in the new zone", () => {
    const [lunch, dinner] = loadTimeline("MealWidget", "America/New_York");

    expect([getLabel(lunch), getLabel(dinner)]).toEqual(["Lunch: Lentil soup", "Dinner: Pumpkin risotto"]);
    expect(dinner.timestamp).toBe(Date.parse("2027-03-23T14:00-04:00"));
  });

  test("turns over at midnight in the new zone", () => {
    expect(loadTimeline("DateWidget", "Asia/Kathmandu")[1].timestamp).toBe(
      Date.parse("2027-03-24T00:00+05:45"),
    );
  });
});

test("follows the device's clock format", () => {
  expect(getLabel(runTimelineScript({ ...request, uses24HourClock: false })[0])).toContain("3:00\u00a0pm");
});

test("lays out for the widget's size", () => {
  expect(getLabel(runTimelineScript({ ...request, height: 110 })[0])).toContain("+3 more");
});

test("asks the user to sign in after a sign-out", () => {
  expect(loadIosTimeline("EventsWidget", "signedOut", SAMPLE_TIME).map(getLabel)).toEqual([
    "Today. Signed out. Open Mantel to sign in",
  ]);
});

test.each([
  ["are missing", {}],
  ["are damaged", { snapshotJson: '{"version":1,"days"' }],
  ["hold another type", { snapshotJson: 7 }],
])("asks for an update when the stored props %s", (_, storedProps) => {
  expect(runTimelineScript({ ...request, storedProps }).map(getLabel)).toEqual([
    "Today. Out of date. Open Mantel to update",
  ]);
});

// The Swift cannot be compiled without Apple's SDK, so these tests check the names that link it.
describe("SnapshotTimeline.swift", () => {
  const swift = readFileSync(path.join(__dirname, "../../../../plugins/SnapshotTimeline.swift"), "utf8");
  const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

  test("sends every field of the request", () => {
    expect(findAll(swift, /^ +"(\w+)": /gm)).toEqual(Object.keys(request).sort());
  });

  test("reads every field of an entry", () => {
    expect(findAll(swift, /\bentry\["(\w+)"\]/g)).toEqual(Object.keys(runTimelineScript(request)[0]).sort());
  });

  test("reads the storage keys that expo-widgets writes", () => {
    const libraryRoot = path.dirname(require.resolve("expo-widgets/package.json"));
    const library = readFileSync(path.join(libraryRoot, "ios/WidgetObject.swift"), "utf8");
    const listKeys = (code) => new Set(findAll(code.replace(/\\\([\w.]+\)/g, "*"), /forKey: "(.+?)"/g));

    expect(listKeys(swift)).toEqual(listKeys(library));
  });
});
