import { createFakeAlertServices } from "../../../../../dev/fakes/createFakeAlertServices";
import { createMemoryStorage } from "../../../../../dev/fakes/memoryStorage";
import { buildRecord, buildRecords, buildSchedule, formatter, NOW } from "../../../test/records";
import { addDays } from "../../common/dates";

import { buildReminderPlan } from "./plan";
import { ReminderScheduler } from "./ReminderScheduler";

const ana = buildRecord("member", { id: "ana", user_id: "ana-user" });
const normal = (offset_minutes) => ({ kind: "normal", offset_minutes });
const enhanced = (offset_minutes) => ({ kind: "enhanced", offset_minutes });
const buildEvent = (start, reminders, fields = {}) =>
  buildRecord("event", { id: "dentist", schedule: buildSchedule(start), reminders, ...fields });
const listTimes = (entries) => entries.map(({ triggerAt }) => new Date(triggerAt).toString().slice(0, 21));

function createDevice(platform = "android") {
  let now = NOW;
  const services = {
    ...createFakeAlertServices({ platform, getNow: () => now }),
    storage: createMemoryStorage(),
  };
  const device = {
    ...services,
    scheduler: new ReminderScheduler(services),
    restart: () => (device.scheduler = new ReminderScheduler(services)),
    advanceTo(localTime) {
      now = new Date(localTime).getTime();
      services.notifications.deliverDue();
      services.alarms.ringDue();
    },
    async sync(events) {
      const plan = buildReminderPlan(buildRecords([ana, ...events]), "ana", now, formatter);
      const status = await services.alarms.getReliabilityStatus();
      return device.scheduler.applyPlan({ plan, status, now, formatter });
    },
  };
  return device;
}

test("sends normal reminders to notifications and enhanced ones to alarms", async () => {
  const device = createDevice();

  await device.sync([buildEvent("2027-03-23T17:00", [normal(60), enhanced(5)])]);

  expect(listTimes(device.notifications.pending.reminders)).toEqual(["Tue Mar 23 2027 16:00"]);
  expect(listTimes(device.alarms.planned)).toEqual(["Tue Mar 23 2027 16:55"]);
});

test("adds a time-sensitive notification to an alarm on iOS", async () => {
  const device = createDevice("ios");

  await device.sync([buildEvent("2027-03-23T17:00", [enhanced(5)])]);

  expect(device.notifications.pending.reminders).toMatchObject([{ alarm: device.alarms.planned[0] }]);
});

test("has one reminder, on Thursday, for an event moved there from Friday", async () => {
  const device = createDevice();
  await device.sync([buildEvent("2027-03-26T10:00", [normal(30)])]);

  await device.sync([buildEvent("2027-03-25T10:00", [normal(30)])]);

  expect(listTimes(device.notifications.pending.reminders)).toEqual(["Thu Mar 25 2027 09:30"]);
});

test("leaves the medicine notifications alone", async () => {
  const device = createDevice();
  await device.notifications.replaceGroup("medicines", [{ key: "drops", triggerAt: NOW + 1000 }]);

  await device.sync([]);
  await device.scheduler.clear();

  expect(device.notifications.pending.medicines).toHaveLength(1);
});

describe("while an alarm rings", () => {
  const events = [buildEvent("2027-03-23T15:00", [enhanced(30)])];
  let device;
  beforeEach(async () => {
    device = createDevice();
    await device.sync(events);
    device.advanceTo("2027-03-23T14:30");
  });

  test("a sync during its snooze keeps the snooze", async () => {
    await device.alarms.snoozeRinging();

    await device.sync(events);
    device.advanceTo("2027-03-23T14:35");

    expect(device.alarms.ringing.map(({ title }) => title)).toEqual(["Dentist"]);
  });

  test("a sync after Dismiss makes nothing ring or notify again", async () => {
    await device.alarms.dismissRinging();

    device.restart();
    await device.sync(events);
    device.advanceTo("2027-03-23T15:00");

    expect([...device.alarms.ringing, ...device.notifications.delivered]).toEqual([]);
  });
});

describe("40 events with two reminders each, on iOS", () => {
  const events = Array.from({ length: 40 }, (_, index) =>
    buildEvent(`${addDays("2027-03-24", index)}T12:00`, [normal(60), normal(10)], { id: `event-${index}` }),
  );

  test("schedules the earliest, and reports where they end", async () => {
    const device = createDevice("ios");

    const firstOmittedAt = await device.sync(events);

    expect(device.notifications.pending.reminders).toHaveLength(48);
    expect(firstOmittedAt).toBe(new Date("2027-04-17T11:00").getTime());
  });

  test("schedules the rest on a later run", async () => {
    const device = createDevice("ios");
    await device.sync(events);

    device.advanceTo("2027-04-10T00:00");
    await device.sync(events);

    expect(listTimes(device.notifications.pending.reminders).at(-1)).toBe("Sun May 02 2027 11:50");
  });
});

describe("a reminder that arrives after its time", () => {
  const lateEvents = [buildEvent("2027-03-23T15:00", [enhanced(60), normal(1440)])];

  test("notifies at once, with the start as it reads now", async () => {
    const device = createDevice();

    await device.sync(lateEvents);

    expect(device.notifications.delivered).toMatchObject([{ title: "Dentist", body: "Today at 15:00" }]);
  });

  test("does not notify again after a restart", async () => {
    const device = createDevice();
    await device.sync(lateEvents);

    device.restart();
    await device.sync(lateEvents);

    expect(device.notifications.delivered).toHaveLength(1);
  });

  test("does not notify again after a deletion is undone", async () => {
    const device = createDevice();
    await device.sync(lateEvents);

    await device.sync([]);
    await device.sync(lateEvents);

    expect(device.notifications.delivered).toHaveLength(1);
  });

  test("notifies once for a daily event with a week's notice", async () => {
    const device = createDevice();
    const schedule = buildSchedule("2027-03-24T08:00", "2027-03-24T09:00", { recurrence_rule: "FREQ=DAILY" });

    await device.sync([buildEvent("2027-03-24T08:00", [normal(10080)], { schedule })]);

    expect(device.notifications.delivered).toMatchObject([{ body: "Tomorrow at 08:00" }]);
  });

  test("does not notify once the event has started", async () => {
    const device = createDevice();

    await device.sync([buildEvent("2027-03-23T14:15", [normal(5)])]);

    expect(device.notifications.delivered).toEqual([]);
  });

  test("waits for the notification permission", async () => {
    const device = createDevice();
    device.notifications.permission = "denied";
    await device.sync(lateEvents);

    device.notifications.permission = "granted";
    await device.sync(lateEvents);

    expect(device.notifications.delivered).toHaveLength(1);
  });
});

describe("when the alarm module fails", () => {
  const events = [buildEvent("2027-03-23T17:00", [normal(60), enhanced(5)])];

  test("rejects, and still schedules the notifications", async () => {
    const device = createDevice();
    device.alarms.isFailing = true;

    await expect(device.sync(events)).rejects.toThrow("replaceAlarms failed");

    expect(device.notifications.pending.reminders).toHaveLength(1);
  });

  test("applies the same plan again on the next run", async () => {
    const device = createDevice();
    device.alarms.isFailing = true;
    await device.sync(events).catch(() => undefined);

    device.alarms.isFailing = false;
    await device.sync(events);

    expect(device.alarms.planned).toHaveLength(1);
  });
});

test("makes no native call for a plan that has not changed", async () => {
  const device = createDevice();
  const events = [buildEvent("2027-03-23T17:00", [enhanced(5)])];
  await device.sync(events);
  const replaceAlarms = jest.spyOn(device.alarms, "replaceAlarms");

  await device.sync(events);

  expect(replaceAlarms).not.toHaveBeenCalled();
});
