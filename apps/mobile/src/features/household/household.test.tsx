import { ApiError } from "@mantel/api";
import { screen } from "@testing-library/react-native";

import { addChildren, createUser } from "../../../../../dev/demo/household";
import { createBackend, press, renderApp, typeText } from "../../../test/renderApp";

async function renderSetup() {
  const backend = await createBackend();
  await addChildren(backend.household);
  backend.household.newcomer = await createUser(backend.server);
  return renderApp({ backend, user: "newcomer" });
}

async function enterInviteCode(code) {
  await press("Join with a code", "tab");
  typeText("Invite code", code);
  await press("Continue");
}

async function openFamily(user) {
  const app = await renderApp({ user });
  await press("More", "tab");
  await press(/^Family/);
  return app;
}

test("creates a household in the device's country", async () => {
  const { server } = await renderSetup();

  typeText("Household name", "Oak Lane");
  typeText("Your name", "Eve");
  await press("Create household");

  expect([...server.households.values()].at(-1).listRecords("household")).toMatchObject([
    { name: "Oak Lane", country: "IRL" },
  ]);
});

test("explains an unknown invite code", async () => {
  await renderSetup();

  await enterInviteCode("zzzz-zzzz");

  expect(
    await screen.findByText("That code doesn’t match a household. Check it and try again."),
  ).toBeOnTheScreen();
});

test("lets a joining user claim a member without an account", async () => {
  const { household, serverRecords } = await renderSetup();

  await enterInviteCode(household.inviteCode.toLowerCase());
  await press("Cleo", "radio");
  await press("Join household");

  expect(serverRecords.findFields("member", household.memberIds.cleo).user_id).toBe(
    household.newcomer.account.id,
  );
});

test("lets any member add a child", async () => {
  const { serverRecords } = await openFamily("ben");

  await press(/Add a child/);
  typeText("Name", "Cleo");
  await press("Save");

  expect(serverRecords.listRecords("member").at(-1)).toMatchObject({ display_name: "Cleo", user_id: null });
});

test("lets the owner remove a member", async () => {
  await openFamily("ana");

  await press(/Ben/);
  await press("Remove from household");
  await press("Remove");

  expect(screen.queryByText("Ben")).toBeNull();
});

test("offers a member no action on another account", async () => {
  await openFamily("ben");

  expect(screen.queryByRole("button", { name: /Ana/ })).toBeNull();
});

test("lets the owner leave after handing over ownership", async () => {
  await openFamily("ana");

  await press(/Ben/);
  await press("Make owner");
  await press("Make owner");
  await press("Leave household");
  await press("Leave");

  expect(screen.getByText("Set up your home")).toBeOnTheScreen();
});

test("shares the invite code", async () => {
  const { fakes, household } = await openFamily("ben");

  await press("Share the code");

  expect(fakes.sharing.texts[0].replaceAll(" ", "")).toContain(household.inviteCode);
});

test("does not leave while changes are unsent", async () => {
  const { server } = await openFamily("ben");
  server.addRoute("post", "/api/households/{household_id}/mutations", () =>
    Promise.reject(new ApiError("service_unavailable", 503)),
  );
  await press(/Add a child/);
  typeText("Name", "Cleo");
  await press("Save");

  await press("Leave household");
  await press("Leave");

  expect(server.requestLog.filter((request) => request.endsWith("/leave"))).toEqual([]);
});
