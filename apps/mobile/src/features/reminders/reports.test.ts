import { buildRecord, buildRecords, NOW } from "../../../test/records";
import { DAY_MS } from "../../common/dates";

import { buildReport, getMemberState } from "./reports";

const PASSING = {
  notifications: true,
  exactAlarms: true,
  fullScreen: true,
  alarmChannel: true,
  normalChannel: true,
};

describe("buildReport", () => {
  const reportFor = (records, newestChangedAt, status = PASSING) =>
    buildReport({ records: buildRecords(records), newestChangedAt }, status, NOW);

  test("ignores changes that reminders do not depend on", () => {
    const records = [buildRecord("event"), buildRecord("task", { changed_at: NOW + 5000 })];

    expect(reportFor(records, NOW + 5000).synced_changed_at).toBe("2027-03-23T13:20:00.000Z");
  });

  test("claims no more than the device has received, despite an unsent edit from a fast clock", () => {
    const records = [buildRecord("event", { changed_at: NOW + DAY_MS })];

    expect(reportFor(records, NOW).synced_changed_at).toBe("2027-03-23T13:20:00.000Z");
  });

  test("promises nothing after a failure", () => {
    expect(reportFor([], NOW, null)).toMatchObject({ can_notify: false, can_trigger_alarms: false });
  });

  test.each([
    ["a muted alarm volume", { ...PASSING, alarmVolume: false }, true, false],
    ["a disabled normal channel", { ...PASSING, normalChannel: false }, false, true],
    ["AlarmKit without notifications", { notifications: false, systemAlarms: true }, false, true],
    ["iOS 18 without sounds", { notifications: true, timeSensitive: true, sounds: false }, true, false],
  ])("reports %s", (_, status, can_notify, can_trigger_alarms) => {
    expect(reportFor([], NOW, status)).toMatchObject({ can_notify, can_trigger_alarms });
  });
});

describe("getMemberState", () => {
  const current = {
    synced_changed_at: "2027-03-23T13:20:00Z",
    scheduled_until: "2027-04-01T00:00:00Z",
    can_notify: true,
    can_trigger_alarms: true,
  };
  const stale = { ...current, synced_changed_at: "2027-03-23T13:19:59.999Z" };

  test.each([
    ["a current device", [current], "enhanced", "scheduled"],
    ["no signed-in device", [], "normal", "waiting"],
    ["a device that is behind", [stale], "normal", "waiting"],
    ["an old device beside a current one", [stale, current], "normal", "scheduled"],
    ["alarms off", [{ ...current, can_trigger_alarms: false }], "enhanced", "alarmsOff"],
    [
      "alarms off, when the event has none",
      [{ ...current, can_trigger_alarms: false }],
      "normal",
      "scheduled",
    ],
    ["notifications off", [{ ...current, can_notify: false }], "normal", "remindersOff"],
    [
      "a reminder past the device's limit",
      [{ ...current, scheduled_until: "2027-03-24T00:00:00Z" }],
      "normal",
      "later",
    ],
  ])("describes %s", (_, reports, kind, expected) => {
    const event = buildRecord("event", { reminders: [{ kind, offset_minutes: 30 }] });

    expect(getMemberState(reports, event, NOW + DAY_MS)).toBe(expected);
  });
});
