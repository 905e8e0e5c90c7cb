import { randomUUID } from "node:crypto";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { createHousehold, pushChanges } from "../../../dev/demo/household";
import { FAKE_SESSION_KEY } from "../../../dev/fakes/coreFakes";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createMemoryStorage } from "../../../dev/fakes/memoryStorage";
import { App } from "../src/app/App";
import { getAppRuntime } from "../src/app/appRuntime";

import { NOW, REGION } from "./records";
import { MemoryServer } from "./server/MemoryServer";

// The tab navigator updates its state on a timer after each transition.
const TAB_TRANSITION_MS = 60;
const runtimes = [];

afterEach(() => act(() => Promise.all(runtimes.splice(0).map((runtime) => runtime.stop()))));

/** Creates an in-memory server with Ana's and Ben's household. Its clock starts at NOW. */
export async function createBackend() {
  const clockOffsetMs = NOW - Date.now();
  const server = new MemoryServer(() => Date.now() + clockOffsetMs);
  const household = await createHousehold(server);
  return { server, household, serverRecords: server.households.get(household.id) };
}

/**
 * Renders the whole app at NOW, and waits for its first screen.
 *
 * - `changes(household)` returns records for the server to hold first.
 * - `user` is "ana" (the owner), "ben", or null for signed out.
 * - `prepare({server, household, fakes})` runs before the app starts.
 * - `backend` and `storage` continue from an earlier render, as after a restart.
 * - Other options, such as `platform`, `region`, `initialUrl` and `isOffline`, go to the fakes.
 */
export async function renderApp({ changes, user = "ana", prepare, backend, storage, ...fakeOptions } = {}) {
  const { server, household, serverRecords } = backend ?? (await createBackend());
  if (changes) {
    await pushChanges(household.ana, changes(household));
  }
  const { tokens, account } = household[user] ?? {};
  storage ??= createMemoryStorage(
    new Map(user ? [[FAKE_SESSION_KEY, JSON.stringify({ tokens, account })]] : []),
  );
  const fakes = createFakeServices({
    connection: server,
    storage,
    region: REGION,
    clockOffsetMs: NOW - Date.now(),
    createId: randomUUID,
    createFileUri: (_bytes, fileName) => `file:///cache/${fileName}`,
    viewCapture: { capturePng: async (_view, fileName) => `file:///cache/${fileName}.png` },
    ...fakeOptions,
  });
  await prepare?.({ server, household, fakes });

  render(<App services={fakes} />);
  const runtime = getAppRuntime(fakes);
  runtimes.push(runtime);
  await settle();
  await settle(TAB_TRANSITION_MS);
  return { server, household, serverRecords, fakes, runtime, storage };
}

/** Lets pending syncs finish. The in-memory server and storage need no timers. */
export function settle(delayMs = 0) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

/** Presses the last control with this name, which is the topmost. A row's name includes its subtitle. */
export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle(role === "tab" ? TAB_TRANSITION_MS : 0);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Fills the open fake date or time picker. */
export async function pickValue(value) {
  typeText("Picker value", value);
  await press("Pick");
}
