import fc from "fast-check";

import { IOS_SIZES, loadIosTimeline } from "../../../../../dev/widgets/iosTimeline";
import { buildRecord, buildRecords, buildSchedule, NOW, REGION } from "../../../test/records";
import { DAY_MS, HOUR_MS, listDates } from "../../common/dates";
import { Formatter } from "../../common/formatter";
import { buildWidgetLayout } from "../../platform/widgets/layout/buildWidgetLayout";
import { WIDGET_NAMES } from "../../platform/widgets/types";
import { getMealSlotId } from "../meals/logic";

import { buildWidgetSnapshot } from "./snapshot";

const daily = { recurrence_rule: "FREQ=DAILY" };
const records = buildRecords([
  buildRecord("event", {
    title: "Run",
    schedule: buildSchedule("2027-03-01T06:00", "2027-03-01T07:00", daily),
  }),
  buildRecord("event", {
    title: "Night shift",
    schedule: buildSchedule("2027-03-01T22:00", "2027-03-02T02:00", daily),
  }),
  buildRecord("event", { title: "Holiday", schedule: buildSchedule("2027-03-22", "2027-03-24") }),
  ...listDates({ startDate: "2027-03-20", endDate: "2027-04-10" }).map((date) =>
    buildRecord("meal_slot", {
      id: getMealSlotId(date, "lunch"),
      date,
      slot: "lunch",
      content: { recipe_id: null, free_text: `Lunch of ${date}` },
    }),
  ),
]);
const size = IOS_SIZES.medium;
const createTime = (now, timeZone) => ({ now, formatter: new Formatter({ ...REGION, timeZone }) });
const getLabel = (name, snapshot, time) => buildWidgetLayout(name, snapshot, time, size).label;
const getFreshLabel = (name, time) =>
  getLabel(name, buildWidgetSnapshot(records, time.now, time.formatter.region.timeZone), time);

test("a flight to the west shows the date before the snapshot was written", () => {
  const writtenAt = Date.parse("2027-03-23T10:00+09:00");
  const snapshot = buildWidgetSnapshot(records, writtenAt, "Asia/Tokyo");

  const label = getLabel("MealWidget", snapshot, createTime(writtenAt + HOUR_MS, "America/Los_Angeles"));

  expect(label).toContain("Lunch of 2027-03-22");
});

test("the snapshot's last day is complete in a zone to the west", () => {
  const snapshot = buildWidgetSnapshot(records, NOW, "Asia/Tokyo");

  const time = createTime(Date.parse("2027-04-05T12:00-07:00"), "America/Los_Angeles");

  expect(getLabel("EventsWidget", snapshot, time)).toBe("Today. 13:00, Night shift. 21:00, Run");
});

test("the iOS timeline in any zone shows what the running app would", () => {
  const zones = fc.constantFrom(
    "Pacific/Honolulu",
    "America/Los_Angeles",
    "America/St_Johns",
    "America/Santiago",
    "Europe/Berlin",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Auckland",
  );
  const delays = fc.integer({ min: 0, max: 5 * DAY_MS });
  const scenarios = fc.record({
    name: fc.constantFrom(...WIDGET_NAMES),
    oldZone: zones,
    newZone: zones,
    reloadDelay: delays,
    viewDelay: delays,
  });

  fc.assert(
    fc.property(scenarios, ({ name, oldZone, newZone, reloadDelay, viewDelay }) => {
      const snapshot = buildWidgetSnapshot(records, NOW, oldZone);
      const timeline = loadIosTimeline(name, snapshot, createTime(NOW + reloadDelay, newZone), size);
      const viewedAt = NOW + reloadDelay + viewDelay;

      const entry = timeline.findLast(({ timestamp }) => timestamp <= viewedAt);

      expect(entry.props.layout.label).toBe(getFreshLabel(name, createTime(viewedAt, newZone)));
    }),
  );
});
