import { deleteRecord, restoreRecord, updateRecord } from "@mantel/sync";

import { DAY_MS, HOUR_MS } from "../../src/common/dates";
import { clearMeal, findMeal, setMeal } from "../../src/features/meals/logic";
import { buildChange, buildSchedule, TODAY } from "../records";

import { createDevicePair, syncAll } from "./devices";

const EVENT = { type: "event", id: "dentist" };
const TASK = { type: "task", id: "bins" };

async function createPairWith(buildChanges, options) {
  const pair = await createDevicePair(options);
  pair.deviceA.mutate(...buildChanges(pair.household));
  await syncAll(pair.deviceA, pair.deviceB);
  return pair;
}

function buildItems({ groceriesListId }, count) {
  return Array.from({ length: count }, () => buildChange("list_item", { list_id: groceriesListId }));
}

function planDinner(name) {
  return setMeal(TODAY, "dinner", { recipe_id: null, free_text: name });
}

test("keeps edits of different fields from two devices", async () => {
  const { deviceA, deviceB } = await createPairWith(() => [buildChange("event", { id: EVENT.id })]);

  deviceB.mutate(updateRecord(EVENT, { location: "Park Street" }));
  deviceA.mutate(updateRecord(EVENT, { title: "Orthodontist" }));
  await syncAll(deviceA, deviceB);

  expect(deviceA.find("event", EVENT.id)).toMatchObject({ title: "Orthodontist", location: "Park Street" });
});

test("keeps the whole schedule of the later edit", async () => {
  const { deviceA, deviceB } = await createPairWith(() => [
    buildChange("event", { id: EVENT.id, schedule: buildSchedule("2027-03-23T10:00", "2027-03-23T14:00") }),
  ]);

  deviceB.mutate(updateRecord(EVENT, { schedule: buildSchedule("2027-03-23T10:00", "2027-03-23T11:00") }));
  deviceA.mutate(updateRecord(EVENT, { schedule: buildSchedule("2027-03-23T13:00", "2027-03-23T14:00") }));
  await syncAll(deviceA, deviceB);

  expect(deviceB.find("event", EVENT.id).schedule).toMatchObject({
    start: "2027-03-23T13:00",
    end: "2027-03-23T14:00",
  });
});

test("keeps five deleted items deleted when another device edits one", async () => {
  const { deviceA, deviceB } = await createPairWith((household) => buildItems(household, 5));

  deviceA.mutate(...deviceA.list("list_item").map(deleteRecord));
  deviceB.mutate(updateRecord(deviceB.list("list_item")[0], { name: "Oat milk" }));
  await syncAll(deviceB, deviceA);

  expect(deviceB.list("list_item")).toEqual([]);
});

test.each([
  ["a day fast", { optionsA: { clockOffsetMs: DAY_MS } }],
  ["an hour slow", { optionsB: { clockOffsetMs: -HOUR_MS } }],
])("lets an edit replace a value that its author saw when a clock is %s", async (_, options) => {
  const { deviceA, deviceB } = await createPairWith(() => [buildChange("task", { id: TASK.id })], options);

  deviceB.mutate(updateRecord(TASK, { title: "Recycling" }));
  await syncAll(deviceB, deviceA);

  expect(deviceA.find("task", TASK.id).title).toBe("Recycling");
});

test("merges two offline fills of one meal slot into the later content", async () => {
  const { deviceA, deviceB } = await createDevicePair();

  deviceA.mutate(planDinner("Soup"));
  deviceB.mutate(planDinner("Tacos"));
  await syncAll(deviceB, deviceA);

  expect(deviceA.list("meal_slot").map((slot) => slot.content.free_text)).toEqual(["Tacos"]);
});

test("shows the last content of a slot that is filled, cleared and filled again", async () => {
  const { deviceA, deviceB } = await createDevicePair();

  for (const change of [planDinner("Soup"), clearMeal(TODAY, "dinner"), planDinner("Tacos")]) {
    deviceA.mutate(change);
    await syncAll(deviceA, deviceB);
  }

  expect(findMeal(deviceB.getState().records, TODAY, "dinner").name).toBe("Tacos");
});

test("clears 600 items, which exceed one push", async () => {
  const { deviceA, deviceB } = await createPairWith((household) => buildItems(household, 600));

  deviceA.mutate(...deviceA.list("list_item").map(deleteRecord));
  deviceA.mutate(buildChange("task", { id: TASK.id }));
  await syncAll(deviceA, deviceB);

  expect([deviceB.list("list_item").length, deviceB.list("task").length]).toEqual([0, 1]);
});

test("hides the items of a deleted list", async () => {
  const { deviceA, deviceB, household } = await createPairWith((created) => buildItems(created, 2));

  deviceA.mutate(deleteRecord({ type: "list", id: household.groceriesListId }));
  await syncAll(deviceA, deviceB);

  expect(deviceB.list("list_item")).toEqual([]);
});

test("shows the items again when their list is restored", async () => {
  const { deviceA, household } = await createPairWith((created) => buildItems(created, 2));
  const list = { type: "list", id: household.groceriesListId };
  deviceA.mutate(deleteRecord(list));
  await deviceA.sync();

  deviceA.mutate(restoreRecord(list));

  expect(deviceA.list("list_item")).toHaveLength(2);
});

test("keeps the identity of records that an edit does not touch", async () => {
  const { deviceA } = await createPairWith((household) => buildItems(household, 2));
  const [edited, untouched] = deviceA.list("list_item");

  deviceA.mutate(updateRecord(edited, { checked: true }));
  await deviceA.sync();

  expect(deviceA.find("list_item", untouched.id)).toBe(untouched);
});
