import { randomUUID } from "node:crypto";

import { createSyncTransport, SyncEngine } from "@mantel/sync";

import { createHousehold } from "../../../../dev/demo/household";
import { createMemoryStorage } from "../../../../dev/fakes/memoryStorage";
import { MemoryServer } from "../server/MemoryServer";

/** Opens a sync engine for `user`. It syncs only when a test calls `sync`. */
export async function openDevice(
  user,
  { storage = createMemoryStorage(), getTime = Date.now, wrapTransport } = {},
) {
  const { household_id: householdId, member_id: memberId } = user.account.membership;
  const transport = createSyncTransport(user.api, householdId);
  const engine = await SyncEngine.open({
    scope: { userId: user.account.id, householdId },
    memberId,
    storage,
    transport: { ...transport, ...wrapTransport?.(transport) },
    getTime,
    createId: randomUUID,
  });
  return {
    engine,
    storage,
    mutate: (...changes) => engine.mutate(changes),
    sync: () => engine.sync(),
    getState: () => engine.store.getState(),
    find: (type, id) => engine.store.getState().records[type].get(id),
    list: (type) => [...engine.store.getState().records[type].values()],
  };
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

/** Two synced devices on the in-memory server. Every reading of `getTime` is later than the last. */
export async function createDevicePair({ optionsA, optionsB } = {}) {
  let time = Date.parse("2027-03-23T12:00:00Z");
  const getTime = () => (time += 1_000);
  const server = new MemoryServer(getTime);
  const household = await createHousehold(server);
  const addOffset = ({ clockOffsetMs = 0, ...options } = {}) => ({
    getTime: () => getTime() + clockOffsetMs,
    ...options,
  });
  const deviceA = await openDevice(household.ana, addOffset(optionsA));
  const deviceB = await openDevice(household.ben, addOffset(optionsB));
  await syncAll(deviceA, deviceB);
  return { deviceA, deviceB, household, getTime, serverRecords: server.households.get(household.id) };
}

export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}
