import { ApiError } from "@mantel/api";
import { startSyncScheduler, updateRecord } from "@mantel/sync";

import { buildChange } from "../records";

import { createDevicePair, openDevice, syncAll, waitForStorage } from "./devices";

const TASK = { type: "task", id: "bins" };
const networkError = new ApiError("network_error", null);

afterEach(() => jest.useRealTimers());

test("keeps three checked items checked when an older pull arrives", async () => {
  const { deviceA, household } = await createDevicePair();
  deviceA.mutate(...[1, 2, 3].map(() => buildChange("list_item", { list_id: household.groceriesListId })));
  await deviceA.sync();
  let releasePull;
  const device = await openDevice(household.ana, {
    storage: deviceA.storage,
    wrapTransport: ({ pull }) => ({
      // A pull without a cursor returns the three items as they are now.
      pull: () =>
        pull(undefined).then((page) => new Promise((resolve) => (releasePull = () => resolve(page)))),
    }),
  });
  const sync = device.sync();
  await waitForStorage();

  device.list("list_item").forEach((item) => device.mutate(updateRecord(item, { checked: true })));
  releasePull();
  await sync;

  expect(device.list("list_item").map((item) => item.checked)).toEqual([true, true, true]);
});

test("applies a push once when its response is lost", async () => {
  let losesResponse = true;
  const wrapTransport = ({ push }) => ({
    push: (mutations) =>
      push(mutations).then((rejections) => (losesResponse ? Promise.reject(networkError) : rejections)),
  });
  // A fast clock would let a second application outrank the other device's edit.
  const { deviceA, deviceB } = await createDevicePair({
    optionsA: { wrapTransport, clockOffsetMs: 86_400_000 },
  });
  deviceA.mutate(buildChange("task", { id: TASK.id, title: "Bins" }));
  await syncAll(deviceA, deviceB);
  deviceB.mutate(updateRecord(TASK, { title: "Recycling" }));
  await deviceB.sync();

  losesResponse = false;
  await deviceA.sync();

  expect(deviceA.list("task").map((task) => task.title)).toEqual(["Recycling"]);
});

test("stays editable while a request never answers", async () => {
  const { deviceA, household } = await createDevicePair();
  const hang = () => new Promise(() => undefined);
  const device = await openDevice(household.ana, {
    storage: deviceA.storage,
    wrapTransport: () => ({ push: hang, pull: hang }),
  });
  void device.sync();

  device.mutate(buildChange("list_item", { list_id: household.groceriesListId, name: "Milk" }));
  await waitForStorage();

  const restarted = await openDevice(household.ana, { storage: device.storage });
  expect([device, restarted].map(({ list }) => list("list_item")[0].name)).toEqual(["Milk", "Milk"]);
});

describe("with one invalid mutation among ten", () => {
  async function pushTenMutations(options) {
    const pair = await createDevicePair(options);
    for (let index = 0; index < 10; index++) {
      pair.deviceA.mutate(buildChange("task", { title: index === 4 ? " " : `Task ${index}` }));
    }
    await syncAll(pair.deviceA, pair.deviceB);
    return pair;
  }

  test("applies the other nine", async () => {
    const { deviceB } = await pushTenMutations();

    expect(deviceB.list("task")).toHaveLength(9);
  });

  test("keeps the rejected one across a restart", async () => {
    const { deviceA, household } = await pushTenMutations();

    const restarted = await openDevice(household.ana, { storage: deviceA.storage });

    expect(restarted.getState().rejectedEntries.map((entry) => entry.rejectionCode)).toEqual([
      "string_too_short",
    ]);
  });

  test("applies the other nine even if the server refuses the whole request", async () => {
    const wrapTransport = ({ push }) => ({
      push: (mutations) =>
        mutations.some(({ changes }) => changes[0].fields.title === " ")
          ? Promise.reject(new ApiError("invalid_request", 422))
          : push(mutations),
    });

    const { deviceB } = await pushTenMutations({ optionsA: { wrapTransport } });

    expect(deviceB.list("task")).toHaveLength(9);
  });
});

test("shows no partial record for an edit of a rejected one", async () => {
  const { deviceA } = await createDevicePair();
  deviceA.mutate(buildChange("task", { id: TASK.id, title: " " }));
  await deviceA.sync();

  deviceA.mutate(updateRecord(TASK, { done: true }));

  expect(deviceA.list("task")).toEqual([]);
});

describe("after the server is restored from a backup", () => {
  async function restoreBackup(optionsA) {
    const pair = await createDevicePair({ optionsA });
    const restore = pair.serverRecords.createBackup();
    pair.deviceA.mutate(buildChange("task", { title: "After the backup" }));
    await pair.deviceA.sync();
    restore();
    return pair;
  }

  test("replaces the replica and keeps the outbox", async () => {
    const { deviceA } = await restoreBackup();

    deviceA.mutate(buildChange("task", { title: "Unsent" }));
    await deviceA.sync();

    expect(deviceA.list("task").map((task) => task.title)).toEqual(["Unsent"]);
  });

  test("keeps the old replica until the last page has arrived", async () => {
    const wrapTransport = ({ pull }) => ({
      pull: (cursor) =>
        pull(cursor).then((page) => (page.records[0]?.type === "list" ? Promise.reject(networkError) : page)),
    });
    const { deviceA, serverRecords } = await restoreBackup({ wrapTransport });
    serverRecords.pageSize = 1;

    await deviceA.sync();

    expect(deviceA.list("task")).toHaveLength(1);
  });
});

test("retries a failed sync with growing delays", async () => {
  const { household } = await createDevicePair();
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValueOnce(1).mockReturnValueOnce(1).mockReturnValueOnce(1);
  const startTime = Date.now();
  const attemptTimes = [];
  const pull = () => {
    attemptTimes.push(Date.now() - startTime);
    return Promise.reject(networkError);
  };
  const { engine } = await openDevice(household.ana, { wrapTransport: () => ({ pull }) });

  const scheduler = startSyncScheduler(engine);
  await jest.advanceTimersByTimeAsync(7_000);
  scheduler.stop();

  expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000]);
});
