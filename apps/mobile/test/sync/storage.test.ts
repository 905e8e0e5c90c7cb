import { SyncEngine, updateRecord } from "@mantel/sync";

import { createMemoryStorage } from "../../../../dev/fakes/memoryStorage";
import { buildChange } from "../records";

import { createDevicePair, openDevice, syncAll, waitForStorage } from "./devices";
import formatVersion1 from "./formatVersion1.json";

function buildNotes(count, body) {
  return Array.from({ length: count }, (_, index) =>
    buildChange("list", { id: `note-${index}`, kind: "note", body }),
  );
}

function failWrite() {
  throw new Error("No space left on device");
}

/** Runs edits, a shard split and a full sync on a device that dies after `writeLimit` storage writes. */
async function runUntilKilled(writeLimit) {
  const { deviceB, household, serverRecords, getTime } = await createDevicePair();
  const storage = createMemoryStorage();
  let writeCount = 0;
  storage.beforeWrite = () => ++writeCount > writeLimit && failWrite();
  const device = await openDevice(household.ana, { storage, getTime });
  const storedTitles = [];

  const steps = [
    () => deviceB.mutate(...buildNotes(6, "x".repeat(10_000))),
    () =>
      deviceB.mutate(
        ...deviceB
          .list("list")
          .slice(1, 4)
          .map((note) => updateRecord(note, { body: "y".repeat(20_000) })),
      ),
    () => serverRecords.createBackup()(),
  ];
  for (const [index, runStep] of steps.entries()) {
    runStep();
    await deviceB.sync();
    device.mutate(buildChange("task", { title: `Task ${index}` }));
    await waitForStorage();
    if (writeCount <= writeLimit) {
      storedTitles.push(`Task ${index}`);
    }
    await device.sync();
  }

  const restarted = await openDevice(household.ana, {
    storage: createMemoryStorage(storage.values),
    getTime,
  });
  await syncAll(restarted, deviceB);
  return { restarted, deviceB, storedTitles, writeCount };
}

test("loses no stored edit and converges when killed between any two storage writes", async () => {
  const { writeCount } = await runUntilKilled(Infinity);
  expect(writeCount).toBeGreaterThan(15);

  for (let writeLimit = 0; writeLimit <= writeCount; writeLimit++) {
    const { restarted, deviceB, storedTitles } = await runUntilKilled(writeLimit);

    expect(deviceB.list("task").map((task) => task.title)).toEqual(storedTitles);
    expect(restarted.getState().records).toEqual(deviceB.getState().records);
  }
});

test("keeps every stored value below 256 KB", async () => {
  const { deviceA } = await createDevicePair();
  const byteCounts = [];
  const { setItem } = deviceA.storage;
  deviceA.storage.setItem = (key, value) => {
    byteCounts.push(Buffer.byteLength(value));
    return setItem(key, value);
  };

  deviceA.mutate(...buildNotes(40, "€".repeat(20_000)));
  await deviceA.sync();

  expect(Math.max(...byteCounts)).toBeLessThan(256 * 1024);
});

test("writes one key for an edit, before it syncs", async () => {
  const { deviceA } = await createDevicePair();
  deviceA.storage.beforeWrite = jest.fn();

  deviceA.mutate(buildChange("task"));
  await waitForStorage();

  expect(deviceA.storage.beforeWrite).toHaveBeenCalledTimes(1);
});

test("reports a failed write", async () => {
  const { deviceA } = await createDevicePair();
  deviceA.storage.beforeWrite = failWrite;

  deviceA.mutate(buildChange("task"));
  await waitForStorage();

  expect(deviceA.getState().hasStorageError).toBe(true);
});

test("sends the edit once storage works again", async () => {
  const { deviceA, deviceB } = await createDevicePair();
  deviceA.storage.beforeWrite = failWrite;
  deviceA.mutate(buildChange("task"));
  await deviceA.sync();

  deviceA.storage.beforeWrite = () => undefined;
  await syncAll(deviceA, deviceB);

  expect(deviceB.list("task")).toHaveLength(1);
});

test("stops reporting a failed write once storage works, even offline", async () => {
  const wrapTransport = () => ({ push: () => Promise.reject(new Error("Offline")) });
  const { deviceA } = await createDevicePair({ optionsA: { wrapTransport } });
  deviceA.storage.beforeWrite = failWrite;
  deviceA.mutate(buildChange("task"));
  await deviceA.sync();

  deviceA.storage.beforeWrite = () => undefined;
  await deviceA.sync();

  expect(deviceA.getState().hasStorageError).toBe(false);
});

test("ignores a record type from a newer server", async () => {
  const { deviceA, serverRecords } = await createDevicePair();
  const { records } = deviceA.getState();

  serverRecords.writeFields("pet", "rex", { name: "Rex" });
  await deviceA.sync();

  expect(deviceA.getState()).toMatchObject({ failureCode: null, records });
});

// The fixture is frozen: a later format must migrate it, not replace it.
test("opens values stored in format version 1", async () => {
  const values = Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]);

  const engine = await SyncEngine.open({
    scope: { userId: "user", householdId: "household" },
    memberId: "ana",
    storage: createMemoryStorage(new Map(values)),
  });

  expect(engine.store.getState()).toMatchObject({
    hasReplica: true,
    rejectedEntries: [{ rejectionCode: "owner_only" }],
  });
  expect(engine.store.getState().records.task.get("bins")).toMatchObject({ title: "Bins", done: true });
});
