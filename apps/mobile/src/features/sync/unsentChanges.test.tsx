import { act, screen } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp, settle } from "../../../test/renderApp";
import { getActiveHousehold } from "../session";

async function openRejectedPlan() {
  const app = await renderApp({ user: "ben" });
  const plan = buildChange("sharing_plan", { name: "Halves", weights: { [app.household.memberIds.ben]: 1 } });
  await act(async () => getActiveHousehold(app.runtime).engine.mutate([plan]));
  await press(/1 change couldn’t be saved/);
  return app;
}

test("names a rejected change and the reason", async () => {
  await openRejectedPlan();

  expect(screen.getByText("Halves")).toBeOnTheScreen();
  expect(screen.getByText("Only the household’s owner can change this.")).toBeOnTheScreen();
});

test("applies a retried change once its cause is gone", async () => {
  const { serverRecords, household } = await openRejectedPlan();
  await act(async () =>
    serverRecords.writeFields("household", household.id, { owner_id: household.memberIds.ben }),
  );

  await press("Try again");

  expect(serverRecords.listRecords("sharing_plan")).toHaveLength(1);
});

test("discards a rejected change after asking", async () => {
  await openRejectedPlan();

  await press("Discard");
  await press("Discard");

  expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
});

test("counts unsent changes while offline", async () => {
  const { fakes, runtime } = await renderApp();

  await act(async () => {
    fakes.lifecycle.setOffline(true);
    getActiveHousehold(runtime).engine.mutate([buildChange("task")]);
  });
  await settle();

  expect(screen.getByText("Offline · 1 change will be sent later")).toBeOnTheScreen();
});

test("offers a retry when the first download fails", async () => {
  const { fakes } = await renderApp({ isOffline: true });
  fakes.lifecycle.isOffline = false;

  await press("Try again");

  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
});
