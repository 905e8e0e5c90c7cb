import {
  createDay,
  createSnapshot,
  createTime,
  createTimedEvent,
  SAMPLE_TIME,
  SAMPLE_SOURCES,
} from "../../../../../../dev/widgets/sampleSnapshots";
import { parseSnapshot } from "../parseSnapshot";
import { getNextChange } from "../selectDay";

import { buildWidgetLayout } from "./buildWidgetLayout";

const SMALL = { width: 163, height: 163 };
const MEDIUM = { width: 346, height: 163 };

const describeEvents = (source, time = SAMPLE_TIME, size = MEDIUM) =>
  buildWidgetLayout("EventsWidget", source, time, size).label;
const describeMeal = (source, time = SAMPLE_TIME, size = SMALL) =>
  buildWidgetLayout("MealWidget", source, time, size).label;

describe("events widget", () => {
  test("shows the next four and +1 more of seven events, two finished", () => {
    expect(describeEvents(SAMPLE_SOURCES.planned)).toBe(
      "Today. 15:00, Dentist, Dani. 17:30, Swimming, Cleo. 19:00, Choir, Ben. 20:30, Call the plumber, Ana. +1 more",
    );
  });

  test("counts the rows that a short widget cannot fit", () => {
    expect(describeEvents(SAMPLE_SOURCES.planned, SAMPLE_TIME, { width: 250, height: 110 })).toBe(
      "Today. 15:00, Dentist, Dani. 17:30, Swimming, Cleo. +3 more",
    );
  });

  test("lists all-day events first, then one that began yesterday", () => {
    expect(describeEvents(SAMPLE_SOURCES.crowded)).toMatch(
      /^Today\. All day, Costume day.*\. Now, Night shift, Ben\./,
    );
  });

  test("follows the 12-hour clock", () => {
    const time = createTime("2027-03-23T14:20", { uses24HourClock: false });

    expect(describeEvents(SAMPLE_SOURCES.crowded, time)).toContain("10:30\u00a0pm");
  });

  test("keeps an event until its end", () => {
    expect(describeEvents(SAMPLE_SOURCES.planned, createTime("2027-03-23T15:44"))).toContain("Dentist");
    expect(describeEvents(SAMPLE_SOURCES.planned, createTime("2027-03-23T15:45"))).not.toContain("Dentist");
  });

  test("does not count an event that ended at midnight", () => {
    const snapshot = createSnapshot({
      timedEvents: [createTimedEvent("Party", "2027-03-22T22:00", "2027-03-23T00:00")],
    });

    expect(describeEvents(snapshot)).toBe("Today. A clear day. Tap to add an event");
  });

  test("says so when every event has finished", () => {
    expect(describeEvents(SAMPLE_SOURCES.finished)).toContain("That’s all for today");
  });

  test("moves an event to its day in the zone to which the device has travelled", () => {
    const snapshot = createSnapshot({
      days: { "2027-03-23": createDay(), "2027-03-24": createDay() },
      timedEvents: [createTimedEvent("Call", "2027-03-23T20:00", "2027-03-23T21:00")],
    });

    expect(describeEvents(snapshot, createTime("2027-03-23T16:00", { timeZone: "Asia/Tokyo" }))).toBe(
      "Today. 04:00, Call",
    );
  });
});

describe("meal widget", () => {
  test("shows lunch until 14:00", () => {
    expect(describeMeal(SAMPLE_SOURCES.planned, createTime("2027-03-23T13:59"))).toBe("Lunch: Lentil soup");
  });

  test("shows dinner from 14:00", () => {
    expect(describeMeal(SAMPLE_SOURCES.planned, createTime("2027-03-23T14:00"))).toBe(
      "Dinner: Pumpkin risotto",
    );
  });

  test("shows dinner in the morning when no lunch is planned", () => {
    expect(describeMeal(SAMPLE_SOURCES.crowded, createTime("2027-03-23T08:00"))).toMatch(/^Dinner: /);
  });

  test("asks for dinner when only a past lunch is planned", () => {
    const snapshot = createSnapshot({ days: { "2027-03-23": createDay({ lunch: "Soup" }) } });

    expect(describeMeal(snapshot)).toBe("Meals. Nothing planned. Tap to pick dinner");
  });

  test("shows both meals where there is room", () => {
    expect(describeMeal(SAMPLE_SOURCES.planned, SAMPLE_TIME, MEDIUM)).toBe(
      "Lunch: Lentil soup. Dinner: Pumpkin risotto",
    );
  });
});

describe.each(["EventsWidget", "MealWidget"])("%s without data", (name) => {
  const buildLayout = (source) => buildWidgetLayout(name, source, SAMPLE_TIME, SMALL);

  test("asks a signed-out user to sign in", () => {
    expect(buildLayout(parseSnapshot(null)).label).toContain("Open Mantel to sign in");
  });

  test("opens Home from a snapshot that has run out", () => {
    expect(buildLayout(SAMPLE_SOURCES["out-of-date"])).toMatchObject({
      url: "mantel://home",
      label: expect.stringContaining("Open Mantel to update"),
    });
  });

  const validText = JSON.stringify(SAMPLE_SOURCES.planned);
  test.each([
    ["is truncated", validText.slice(0, 90)],
    ["is null", "null"],
    ["has another version", validText.replace('"version":1', '"version":2')],
    ["has an unknown color", validText.replace('"rose"', '"mauve"')],
    ["has a time out of range", validText.replace(/"startAt":\d+/, '"startAt":1e20')],
    ["has a day without events", validText.replace('"allDayEvents":[]', '"allDayEvents":null')],
    ["has a meal that is not text", validText.replace('"Pumpkin risotto"', "{}")],
  ])("asks for an update when the stored snapshot %s", (_, text) => {
    expect(buildLayout(parseSnapshot(text)).label).toContain("Open Mantel to update");
  });
});

test("reads back a stored snapshot", () => {
  expect(parseSnapshot(JSON.stringify(SAMPLE_SOURCES.crowded))).toEqual(SAMPLE_SOURCES.crowded);
});

test("shows the date without a snapshot", () => {
  expect(buildWidgetLayout("DateWidget", "signedOut", SAMPLE_TIME, SMALL).label).toBe("Tuesday 23 March");
});

test("shows the date of the device's zone, not of the process's", () => {
  const time = createTime("2027-03-23T16:00", { timeZone: "Asia/Tokyo" });

  expect(buildWidgetLayout("DateWidget", "signedOut", time, SMALL).label).toBe("Wednesday 24 March");
});

test.each([
  ["an event's end", "2027-03-23T08:00", "2027-03-23T09:00"],
  ["the end of lunch", "2027-03-23T13:00", "2027-03-23T14:00"],
  ["midnight", "2027-03-23T21:15", "2027-03-24T00:00"],
  ["midnight after a 23-hour day", "2027-03-28T00:00", "2027-03-29T00:00"],
])("redraws at %s", (_, now, expected) => {
  expect(getNextChange(SAMPLE_SOURCES.planned, createTime(now))).toBe(createTime(expected).now);
});
