import { act, screen } from "@testing-library/react-native";

import { createHousehold } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { press, renderApp, settle, typeText } from "../../../test/renderApp";

import { getActiveHousehold } from "./runtime";

async function renderWithUnsentTask(options) {
  const app = await renderApp(options);
  await act(async () => {
    app.fakes.lifecycle.setOffline(true);
    getActiveHousehold(app.runtime).engine.mutate([buildChange("task", { title: "Unsent" })]);
  });
  await settle();
  return app;
}

async function goOnline({ fakes }) {
  await act(async () => fakes.lifecycle.setOffline(false));
  await settle();
}

async function signIn({ email, password }) {
  typeText("E-mail", email);
  typeText("Password", password);
  await press("Sign in");
}

function listHouseholdKeys({ storage }) {
  return [...storage.values.keys()].filter((key) => key.startsWith("v1/")).map((key) => key.split("/")[3]);
}

describe("when the session ends with unsent edits", () => {
  async function revokeSession() {
    const app = await renderWithUnsentTask();
    app.server.revokeSessions(() => true);
    await goOnline(app);
    return app;
  }

  test("erases everything but the outbox", async () => {
    expect(listHouseholdKeys(await revokeSession())).toEqual(["outbox"]);
  });

  test("sends them after the same user signs in", async () => {
    const { household, serverRecords } = await revokeSession();

    await signIn(household.ana);

    expect(serverRecords.listRecords("task")).toMatchObject([{ title: "Unsent" }]);
  });

  test("does not send them for another user", async () => {
    const { household, serverRecords } = await revokeSession();

    await signIn(household.ben);

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(serverRecords.listRecords("task")).toEqual([]);
  });
});

test("never sends a queued edit to the author's new household", async () => {
  const app = await renderWithUnsentTask({ user: "ben" });
  const { api } = app.household.ben;
  const other = await createHousehold(app.server);
  await api.request("post", "/api/households/{household_id}/leave", {
    path: { household_id: app.household.id },
  });
  await api.request("post", "/api/households/join", {
    body: { invite_code: other.inviteCode, display_name: "Ben" },
  });

  await goOnline(app);

  expect(getActiveHousehold(app.runtime).householdId).toBe(other.id);
  expect(app.server.households.get(other.id).listRecords("task")).toEqual([]);
});

test("erases the household from a removed member's device and says so", async () => {
  const app = await renderApp({ user: "ben" });
  const path = { household_id: app.household.id, member_id: app.household.memberIds.ben };

  await act(() =>
    app.household.ana.api.request("delete", "/api/households/{household_id}/members/{member_id}", { path }),
  );

  expect(await screen.findByText("You’re no longer in that household")).toBeOnTheScreen();
  expect(listHouseholdKeys(app)).toEqual([]);
});

test("stays signed in when the access token expires", async () => {
  const app = await renderWithUnsentTask();
  app.server.sessions.forEach((session) => (session.accessToken = null));

  await goOnline(app);

  expect(app.serverRecords.listRecords("task")).toHaveLength(1);
});

test("keeps the stored data when the keychain cannot be read", async () => {
  const first = await renderWithUnsentTask();
  await act(() => first.runtime.stop());
  const storedKeys = listHouseholdKeys(first);
  const prepare = ({ fakes }) =>
    (fakes.sessionStore.read = () => Promise.reject(new Error("Device is locked")));

  const second = await renderApp({ backend: first, storage: first.storage, prepare });

  expect(screen.getByText("Can’t open your data")).toBeOnTheScreen();
  expect(listHouseholdKeys(second)).toEqual(storedKeys);
});

describe("signing out with unsent edits", () => {
  async function pressSignOut() {
    const app = await renderWithUnsentTask();
    await press("More", "tab");
    await press("Settings");
    await press("Sign out");
    return app;
  }

  test("asks first", async () => {
    await pressSignOut();

    expect(screen.getByText("1 change on this phone hasn’t reached your household yet.")).toBeOnTheScreen();
  });

  test("erases all household data once confirmed", async () => {
    const app = await pressSignOut();

    await press("Sign out anyway");

    expect(listHouseholdKeys(app)).toEqual([]);
  });
});
