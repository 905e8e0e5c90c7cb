import { buildChange, buildRecord, NOW } from "../../../test/records";
import { createDevicePair, syncAll } from "../../../test/sync/devices";

import { completeTask, findNextDue, reopenTask } from "./completion";

async function createPairWithWeeklyTask() {
  const pair = await createDevicePair();
  pair.deviceA.mutate(
    buildChange("task", { id: "bins", due_date: "2027-01-04", recurrence_rule: "FREQ=WEEKLY" }),
  );
  await syncAll(pair.deviceA, pair.deviceB);
  return pair;
}

function complete(device, today) {
  device.mutate(...completeTask(device.find("task", "bins"), NOW, today));
}

function reopen(device) {
  device.mutate(...reopenTask(device.find("task", "bins"), device.getState().records.task));
}

function listOpenDueDates(device) {
  return device
    .list("task")
    .filter((task) => !task.done)
    .map((task) => task.due_date);
}

test("creates one next task when two members complete a repeating task offline", async () => {
  const { deviceA, deviceB } = await createPairWithWeeklyTask();

  complete(deviceA, "2027-01-20");
  complete(deviceB, "2027-01-20");
  await syncAll(deviceA, deviceB);

  expect(listOpenDueDates(deviceA)).toEqual(["2027-01-25"]);
});

test("creates one next task when a repeating task is completed, undone and completed", async () => {
  const { deviceA, deviceB } = await createPairWithWeeklyTask();

  complete(deviceA, "2027-01-04");
  reopen(deviceA);
  complete(deviceA, "2027-01-12");
  await syncAll(deviceA, deviceB);

  expect(listOpenDueDates(deviceB)).toEqual(["2027-01-18"]);
});

test("withdraws the next task when a completion is undone", async () => {
  const { deviceA } = await createPairWithWeeklyTask();

  complete(deviceA, "2027-01-04");
  reopen(deviceA);

  expect(listOpenDueDates(deviceA)).toEqual(["2027-01-04"]);
});

test("schedules a task that is completed early after its due date", () => {
  const task = buildRecord("task", { due_date: "2027-03-30", recurrence_rule: "FREQ=WEEKLY" });

  expect(findNextDue(task, "2027-03-23").date).toBe("2027-04-06");
});

test("ends a series after its last counted occurrence", () => {
  const task = buildRecord("task", { due_date: "2027-03-23", recurrence_rule: "FREQ=DAILY;COUNT=1" });

  expect(findNextDue(task, "2027-03-23")).toBeNull();
});
