import { updateRecord } from "@mantel/sync";
import { act, screen, waitFor } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { press, renderApp } from "../../../test/renderApp";

const DENTIST = { type: "event", id: "dentist" };

async function openApp(options = {}) {
  const app = await renderApp({ changes: () => [buildChange("event", { id: DENTIST.id })], ...options });
  const flush = () => act(() => app.runtime.flushEffects());
  await flush();
  const mutate = (changes) =>
    act(() => app.runtime.sessions.store.getState().household.engine.mutate(changes));
  return { ...app, flush, mutate, widgets: app.fakes.widgets };
}

const listTitles = (widgets) => widgets.snapshot.timedEvents.map(({ title }) => title);

test("writes the snapshot after an edit, offline too", async () => {
  const { widgets, fakes, mutate } = await openApp();
  act(() => fakes.lifecycle.setOffline(true));

  mutate([updateRecord(DENTIST, { title: "Orthodontist" })]);

  await waitFor(() => expect(listTitles(widgets)).toEqual(["Orthodontist"]));
});

test("writes the snapshot after another member's change", async () => {
  const { widgets, household } = await openApp();

  await act(() => pushChanges(household.ben, [updateRecord(DENTIST, { title: "Orthodontist" })]));

  await waitFor(() => expect(listTitles(widgets)).toEqual(["Orthodontist"]));
});

test("does not write a snapshot that has not changed", async () => {
  const { widgets, mutate, flush } = await openApp();

  mutate([updateRecord(DENTIST, { notes: "Bring the card" })]);
  await flush();

  expect(widgets.writeCount).toBe(1);
});

test("writes at once when the app goes to the background", async () => {
  const { widgets, fakes, mutate } = await openApp();
  mutate([updateRecord(DENTIST, { title: "Orthodontist" })]);

  await act(async () => fakes.lifecycle.setActive(false));

  expect(listTitles(widgets)).toEqual(["Orthodontist"]);
});

test("moves the 14 days on at midnight", async () => {
  const { widgets, fakes, runtime } = await openApp();

  fakes.clock.setTime(Date.parse("2027-03-23T23:00:00Z"));
  act(() => runtime.clock.refresh());

  await waitFor(() => expect(Object.keys(widgets.snapshot.days).at(-1)).toBe("2027-04-06"));
});

test("writes again after a change of time zone", async () => {
  const { widgets, fakes, runtime } = await openApp();

  fakes.clock.setRegion({ timeZone: "Europe/Dublin" });
  act(() => runtime.clock.refresh());

  await waitFor(() => expect(widgets.writeCount).toBe(2));
});

test("retries a failed write after the next change of any kind", async () => {
  const { widgets, mutate, flush } = await openApp();
  widgets.isFailing = true;
  mutate([updateRecord(DENTIST, { title: "Orthodontist" })]);
  await flush();

  widgets.isFailing = false;
  mutate([buildChange("task")]);

  await waitFor(() => expect(listTitles(widgets)).toEqual(["Orthodontist"]));
});

test("clears the snapshot on sign-out", async () => {
  const { widgets, runtime } = await openApp();

  await act(() => runtime.sessions.signOut());

  await waitFor(() => expect(widgets.snapshot).toBeNull());
});

test("leaves the widgets alone while the session cannot be read", async () => {
  const { widgets } = await openApp({
    prepare: ({ fakes }) =>
      (fakes.sessionStore.read = () => Promise.reject(new Error("The keychain is locked"))),
  });

  expect(widgets.writeCount).toBe(0);
});

test("leaves the widgets alone until the first download has finished", async () => {
  const { widgets } = await openApp({ isOffline: true });

  expect(widgets.writeCount).toBe(0);
});

test.each([
  ["android", "Tap Widgets, and find Mantel."],
  ["ios", /Tap Edit, then Add Widget/],
])("the help screen shows the user's own data and the steps for %s", async (platform, step) => {
  await openApp({ platform });

  await press("More", "tab");
  await press(/^Settings/);
  await press(/^Widgets/);

  expect(screen.getByLabelText("Today. 15:00, Dentist")).toBeOnTheScreen();
  expect(screen.getByText(step)).toBeOnTheScreen();
});

test("a widget's link opens the calendar at a cold start", async () => {
  await openApp({ initialUrl: "mantel://calendar" });

  expect(await screen.findByRole("tab", { name: "Calendar", selected: true })).toBeOnTheScreen();
});
