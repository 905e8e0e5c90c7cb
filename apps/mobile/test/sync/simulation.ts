// Drives real sync engines through edits, faulty requests, skewed clocks and restarts.
import { ApiError } from "@mantel/api";
import { deriveId } from "@mantel/sync";
import fc from "fast-check";

import { createHousehold, pushChanges } from "../../../../dev/demo/household";
import { createMemoryStorage } from "../../../../dev/fakes/memoryStorage";
import { buildChange } from "../records";

import { openDevice, syncAll, waitForStorage } from "./devices";

const DEVICE_COUNT = 3;
const FIELDS = ["title", "location", "notes"];
const EVENT_IDS = [0, 1].map((index) => deriveId("simulation", index));
const networkError = new ApiError("network_error", null);

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const fault = fc.constantFrom("none", "none", "lostRequest", "lostResponse", "repeated", "delayed");

export const scenario = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, -3_600_000, 86_400_000), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc.record({
          kind: fc.constant("edit"),
          deviceIndex,
          id: fc.constantFrom(...EVENT_IDS),
          field: fc.constantFrom(...FIELDS, "deleted"),
        }),
      },
      { weight: 1, arbitrary: fc.record({ kind: fc.constant("create"), deviceIndex }) },
      {
        weight: 4,
        arbitrary: fc.record({ kind: fc.constant("sync"), deviceIndex, pushFault: fault, pullFault: fault }),
      },
      { weight: 1, arbitrary: fc.record({ kind: fc.constant("restart"), deviceIndex }) },
      { weight: 1, arbitrary: fc.record({ kind: fc.constant("deliverDelayed"), deviceIndex }) },
    ),
    { minLength: 10, maxLength: 40, size: "max" },
  ),
});

/**
 * Returns each device's final events, the ids that were created, and every write to a field.
 * A write is superseded by a later one from its device, and by one whose author saw its value.
 */
export async function runScenario(connection, { clockOffsetsMs, steps }, getTime = Date.now) {
  const household = await createHousehold(connection);
  await pushChanges(
    household.ana,
    EVENT_IDS.map((id) => buildChange("event", { id })),
  );
  const delayedRequests = [];
  const writes = [];
  const createdIds = [...EVENT_IDS];
  let faults = {};

  async function sendWithFault(faultName, send) {
    if (faultName === "delayed") {
      delayedRequests.push(send);
    } else if (faultName === "lostResponse" || faultName === "repeated") {
      await send();
    }
    if (["lostRequest", "lostResponse", "delayed"].includes(faultName)) {
      throw networkError;
    }
    return send();
  }

  const startDevice = (index, storage) =>
    openDevice(index === 0 ? household.ana : household.ben, {
      storage,
      getTime: () => getTime() + clockOffsetsMs[index],
      wrapTransport: ({ push, pull }) => ({
        push: (mutations) => sendWithFault(faults.pushFault, () => push(mutations)),
        pull: (cursor) => sendWithFault(faults.pullFault, () => pull(cursor)),
      }),
    });
  const devices = await Promise.all(clockOffsetsMs.map((_, index) => startDevice(index)));
  await syncAll(...devices);

  function editField(index, id, field, stepIndex) {
    const { records, hiddenRecords } = devices[index].getState();
    const seenValue = (records.event.get(id) ?? hiddenRecords.event.get(id))[field];
    const value = field === "deleted" ? !seenValue : `Edit ${stepIndex}`;
    for (const write of writes.filter((other) => other.id === id && other.field === field)) {
      write.isSuperseded ||= write.index === index || (field !== "deleted" && write.value === seenValue);
    }
    writes.push({ index, id, field, value, isSuperseded: false });
    devices[index].mutate({ type: "event", id, fields: { [field]: value } });
  }

  for (const [stepIndex, { kind, deviceIndex: index, id, field, ...stepFaults }] of steps.entries()) {
    faults = stepFaults;
    if (kind === "edit") {
      editField(index, id, field, stepIndex);
    } else if (kind === "create") {
      createdIds.push(deriveId("simulation", "created", stepIndex));
      devices[index].mutate(buildChange("event", { id: createdIds.at(-1) }));
    } else if (kind === "sync") {
      await devices[index].sync();
    } else if (kind === "restart") {
      await waitForStorage();
      devices[index] = await startDevice(index, createMemoryStorage(new Map(devices[index].storage.values)));
    } else {
      await delayedRequests.pop()?.();
    }
  }

  faults = {};
  await syncAll(...devices);
  await Promise.all(delayedRequests.map((send) => send()));
  await syncAll(...devices);
  const states = devices.map((device) => device.getState());
  const eventTables = states.map(
    ({ records, hiddenRecords }) => new Map([...records.event, ...hiddenRecords.event]),
  );
  return { states, eventTables, createdIds, writes };
}

export function expectConvergence({ states, eventTables, createdIds, writes }) {
  const [events] = eventTables;
  expect(states.flatMap((state) => [...state.pendingEntries, ...state.rejectedEntries])).toEqual([]);
  eventTables.forEach((table) => expect(table).toEqual(events));
  expect([...events.keys()].sort()).toEqual([...createdIds].sort());
  for (const { id, field } of writes) {
    const candidates = writes.filter(
      (write) => write.id === id && write.field === field && !write.isSuperseded,
    );
    expect(candidates.map((write) => write.value)).toContain(events.get(id)[field]);
  }
}
