import type { Tone } from "@mantel/theme";

import { convertToInstant, type LocalDateTime } from "../../apps/mobile/src/common/dates";
import { Formatter, type Region } from "../../apps/mobile/src/common/formatter";
import {
  SNAPSHOT_VERSION,
  type SnapshotDay,
  type TimedSnapshotEvent,
  type WidgetSnapshot,
  type WidgetSource,
} from "../../apps/mobile/src/platform/widgets/types";
import type { WidgetTime } from "../../apps/mobile/src/platform/widgets/widgetTime";

const REGION: Region = {
  countryCode: "IE",
  timeZone: "Europe/Berlin",
  uses24HourClock: true,
  firstWeekday: 1,
};

/** `localTime` is read in Berlin, whichever zone `region` gives the device. */
export function createTime(localTime: LocalDateTime, region: Partial<Region> = {}): WidgetTime {
  return {
    now: convertToInstant(localTime, REGION.timeZone),
    formatter: new Formatter({ ...REGION, ...region }),
  };
}

export const SAMPLE_TIME = createTime("2027-03-23T14:20");

/** `start` and `end` are local date-times in Berlin. */
export function createTimedEvent(
  title: string,
  start: string,
  end: string,
  participants = "",
  tone: Tone = "primary",
): TimedSnapshotEvent {
  return { title, participants, tone, startAt: createTime(start).now, endAt: createTime(end).now };
}

export function createDay(overrides: Partial<SnapshotDay> = {}): SnapshotDay {
  return { allDayEvents: [], lunch: null, dinner: null, ...overrides };
}

export function createSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    days: { "2027-03-23": createDay() },
    timedEvents: [],
    ...overrides,
  };
}

const plannedSnapshot = createSnapshot({
  days: { "2027-03-23": createDay({ lunch: "Lentil soup", dinner: "Pumpkin risotto" }) },
  timedEvents: [
    createTimedEvent("Car service", "2027-03-23T08:15", "2027-03-23T09:00", "Ana", "teal"),
    createTimedEvent("Lunch with Mum", "2027-03-23T12:00", "2027-03-23T13:00", "Ben", "blue"),
    createTimedEvent("Dentist", "2027-03-23T15:00", "2027-03-23T15:45", "Dani", "rose"),
    createTimedEvent("Swimming", "2027-03-23T17:30", "2027-03-23T18:30", "Cleo", "plum"),
    createTimedEvent("Choir", "2027-03-23T19:00", "2027-03-23T20:30", "Ben", "blue"),
    createTimedEvent("Call the plumber", "2027-03-23T20:30", "2027-03-23T20:45", "Ana", "teal"),
    createTimedEvent("Bins out", "2027-03-23T21:00", "2027-03-23T21:15"),
  ],
});

const crowdedSnapshot = createSnapshot({
  days: {
    "2027-03-23": createDay({
      allDayEvents: [{ title: "Costume day at school", participants: "Dani +2", tone: "rose" }],
      dinner: "Slow-roasted tomato and white bean stew with rosemary dumplings",
    }),
  },
  timedEvents: [
    createTimedEvent("Night shift", "2027-03-22T22:00", "2027-03-23T15:00", "Ben", "blue"),
    ...Array.from({ length: 10 }, () =>
      createTimedEvent(
        "Parents’ evening with the new head of year",
        "2027-03-23T22:30",
        "2027-03-23T23:00",
        "Alexandra +3",
        "green",
      ),
    ),
  ],
});

/** Every state that the widgets can show at `SAMPLE_TIME`. */
export const SAMPLE_SOURCES = {
  planned: plannedSnapshot,
  crowded: crowdedSnapshot,
  empty: createSnapshot(),
  finished: createSnapshot({ timedEvents: plannedSnapshot.timedEvents.slice(0, 2) }),
  "signed-out": "signedOut",
  "out-of-date": createSnapshot({ days: { "2027-03-09": createDay() } }),
  damaged: "unreadable",
} satisfies Record<string, WidgetSource>;
