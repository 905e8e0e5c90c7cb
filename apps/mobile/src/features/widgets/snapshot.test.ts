import { getAccentHex } from "@mantel/theme";

import { loadIosTimeline } from "../../../../../dev/widgets/iosTimeline";
import { buildRecord, buildRecords, buildSchedule, formatter, NOW, REGION } from "../../../test/records";
import { buildWidgetLayout } from "../../platform/widgets/layout/buildWidgetLayout";
import { parseSnapshot } from "../../platform/widgets/parseSnapshot";
import { WIDGET_NAMES } from "../../platform/widgets/types";
import { getMealSlotId } from "../meals/logic";

import { buildWidgetSnapshot } from "./snapshot";

const buildSnapshot = (records, now = NOW) =>
  buildWidgetSnapshot(buildRecords(records), now, REGION.timeZone);
const buildDinner = (date, free_text, recipe_id = null) =>
  buildRecord("meal_slot", { id: getMealSlotId(date, "dinner"), date, content: { recipe_id, free_text } });
const weekly = { recurrence_rule: "FREQ=WEEKLY" };

test("covers the day before the local date, and 14 days from it", () => {
  const dates = Object.keys(buildSnapshot([], Date.parse("2027-03-22T23:30:00Z")).days);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([15, "2027-03-22", "2027-04-05"]);
});

test("does not change during a day", () => {
  const records = [buildRecord("event")];

  expect(buildSnapshot(records, Date.parse("2027-03-23T22:59:00Z"))).toEqual(buildSnapshot(records));
});

test("gives an event the color and name of its first participant", () => {
  const snapshot = buildSnapshot([
    buildRecord("member", { id: "ana" }),
    buildRecord("member", { id: "dani", display_name: "Dani", color: getAccentHex("rose") }),
    buildRecord("event", { participant_ids: ["dani", "ana"] }),
  ]);

  expect(snapshot.timedEvents).toMatchObject([{ participants: "Dani +1", tone: "rose" }]);
});

test("gives an event for everyone the primary color and no name", () => {
  expect(buildSnapshot([buildRecord("event")]).timedEvents).toMatchObject([
    { participants: "", tone: "primary" },
  ]);
});

test("shortens a long name", () => {
  const snapshot = buildSnapshot([
    buildRecord("member", { id: "gran", display_name: "Grandmother Wilhelmina" }),
    buildRecord("event", { participant_ids: ["gran"] }),
  ]);

  expect(snapshot.timedEvents[0].participants).toBe("Grandmother…");
});

test("lists an all-day event on each of its days", () => {
  const { days } = buildSnapshot([
    buildRecord("event", { schedule: buildSchedule("2027-03-20", "2027-03-24") }),
  ]);

  expect(Object.keys(days).filter((date) => days[date].allDayEvents.length > 0)).toEqual([
    "2027-03-22",
    "2027-03-23",
    "2027-03-24",
  ]);
});

test("leaves out a cancelled occurrence", () => {
  const snapshot = buildSnapshot([
    buildRecord("event", {
      id: "swim",
      schedule: buildSchedule("2027-03-02T17:00", "2027-03-02T18:00", weekly),
    }),
    buildRecord("event_exclusion", { event_id: "swim", date: "2027-03-23" }),
  ]);

  expect(snapshot.timedEvents.map(({ startAt }) => new Date(startAt).toISOString())).toEqual([
    "2027-03-30T15:00:00.000Z",
    "2027-04-06T15:00:00.000Z",
  ]);
});

test("names a meal after its recipe's current name", () => {
  const snapshot = buildSnapshot([
    buildRecord("recipe", { id: "risotto", name: "Pumpkin risotto" }),
    buildDinner("2027-03-23", "Risotto", "risotto"),
  ]);

  expect(snapshot.days["2027-03-23"].dinner).toBe("Pumpkin risotto");
});

test("holds no notes or locations", () => {
  const snapshot = buildSnapshot([buildRecord("event", { notes: "private", location: "private" })]);

  expect(JSON.stringify(snapshot)).not.toContain("private");
});

describe("with the app closed and offline for three days", () => {
  const snapshot = buildSnapshot([
    buildRecord("event"),
    buildRecord("event", {
      title: "Choir",
      schedule: buildSchedule("2027-03-19T19:00", "2027-03-19T20:00", weekly),
    }),
    buildDinner("2027-03-23", "Fish pie"),
    buildDinner("2027-03-26", "Pizza"),
  ]);
  const friday = new Date("2027-03-26T00:00");
  const expectedLabels = ["Friday 26 March", "Today. 19:00, Choir", "Dinner: Pizza"];

  test("Android draws the right date, events and meal from storage", () => {
    const source = parseSnapshot(JSON.stringify(snapshot));
    const labels = WIDGET_NAMES.map(
      (name) =>
        buildWidgetLayout(name, source, { now: friday.getTime(), formatter }, { width: 163, height: 163 })
          .label,
    );

    expect(labels).toEqual(expectedLabels);
  });

  test("the iOS timeline has the right date, events and meal", () => {
    const labels = WIDGET_NAMES.map(
      (name) =>
        loadIosTimeline(name, snapshot, { now: NOW, formatter }).findLast(
          ({ timestamp }) => timestamp <= friday.getTime(),
        ).props.layout.label,
    );

    expect(labels).toEqual(expectedLabels);
  });
});
