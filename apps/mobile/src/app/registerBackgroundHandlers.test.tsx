import { randomUUID } from "node:crypto";

import { pushChanges } from "../../../../dev/demo/household";
import { FAKE_SESSION_KEY } from "../../../../dev/fakes/coreFakes";
import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { createMemoryStorage } from "../../../../dev/fakes/memoryStorage";
import { buildChange, NOW, REGION } from "../../test/records";
import { createBackend, settle } from "../../test/renderApp";

import { getAppRuntime } from "./appRuntime";
import { registerBackgroundHandlers } from "./registerBackgroundHandlers";

const processes = [];
afterEach(() => Promise.all(processes.splice(0).map((fakes) => getAppRuntime(fakes).stop())));

/** Starts a process with no screen, as the system does, and runs the background task in it. */
async function runInBackground(server, storage, options = {}) {
  const clockOffsetMs = NOW - Date.now();
  const fakes = createFakeServices({
    connection: server,
    storage,
    region: REGION,
    clockOffsetMs,
    createId: randomUUID,
    ...options,
  });
  fakes.lifecycle.setActive(false);
  processes.push(fakes);
  registerBackgroundHandlers(fakes);
  await fakes.backgroundTask.runTask();
  return fakes;
}

async function createClosedApp() {
  const { server, household } = await createBackend();
  const { tokens, account } = household.ana;
  const storage = createMemoryStorage(new Map([[FAKE_SESSION_KEY, JSON.stringify({ tokens, account })]]));
  await pushChanges(household.ben, [
    buildChange("event", { reminders: [{ kind: "enhanced", offset_minutes: 30 }] }),
  ]);
  return { server, household, storage };
}

test("registers the widget handler", async () => {
  const { server, storage } = await createClosedApp();

  expect((await runInBackground(server, storage)).widgets.isHandlerRegistered).toBe(true);
});

test("brings another member's event to the widgets and the alarms", async () => {
  const { server, storage } = await createClosedApp();

  const { widgets, alarms } = await runInBackground(server, storage);

  expect(widgets.snapshot.timedEvents).toMatchObject([{ title: "Dentist" }]);
  expect(alarms.planned).toMatchObject([{ title: "Dentist" }]);
});

test("applies the stored records, never an empty plan, when it runs offline", async () => {
  const { server, storage } = await createClosedApp();
  await getAppRuntime(await runInBackground(server, storage)).stop();

  const { widgets, alarms } = await runInBackground(server, storage, { isOffline: true });

  expect([widgets.writeCount, alarms.planned.length]).toEqual([1, 1]);
});

test("clears the widgets and alarms, and stops, once the session has been revoked", async () => {
  const { server, storage } = await createClosedApp();
  const { widgets, alarms, backgroundTask } = await runInBackground(server, storage);
  expect(backgroundTask.isEnabled).toBe(true);

  server.revokeSessions(() => true);
  await backgroundTask.runTask();

  expect([widgets.snapshot, alarms.planned, backgroundTask.isEnabled]).toEqual([null, [], false]);
});

test("syncs when the push gateway delivers a message", async () => {
  const { server, household, storage } = await createClosedApp();
  const { widgets, pushGateway } = await runInBackground(server, storage);
  await pushChanges(household.ben, [buildChange("event", { title: "Choir" })]);
  await settle();
  expect(widgets.snapshot.timedEvents).toHaveLength(1);

  pushGateway.deliverMessage();
  await settle();

  expect(widgets.snapshot.timedEvents).toHaveLength(2);
});
