import { updateRecord } from "@mantel/sync";
import { screen } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp, typeText } from "../../../test/renderApp";

const PLAN = { type: "sharing_plan", id: "plan" };

function buildPlan({ ana, ben }, weights = { [ana]: 1, [ben]: 1 }) {
  return buildChange("sharing_plan", { id: PLAN.id, name: "Rent", weights });
}

function buildExpense({ ana, ben }, fields) {
  return buildChange("expense", {
    note: "Boiler",
    amount_cents: 10_000,
    payer_id: ana,
    weights: { [ana]: 1, [ben]: 1 },
    ...fields,
  });
}

async function openExpenses(buildChanges, options) {
  const app = await renderApp({
    changes: buildChanges && (({ memberIds }) => buildChanges(memberIds)),
    ...options,
  });
  await press("More", "tab");
  await press(/^Expenses/);
  return app;
}

function removeBen({ household: { ana, id, memberIds } }) {
  return ana.api.request("delete", "/api/households/{household_id}/members/{member_id}", {
    path: { household_id: id, member_id: memberIds.ben },
  });
}

test("shows each share while the amount is typed", async () => {
  await openExpenses();

  await press("Add an expense");
  typeText("Amount", "15,39");

  expect(screen.getByRole("checkbox", { name: /Ben/ })).toHaveTextContent(/€7\.69/);
});

test("names why an amount is ambiguous and keeps it", async () => {
  await openExpenses();

  await press("Add an expense");
  typeText("Amount", "1,234");
  await press("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/thousands or decimals/);
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1,234");
});

test("leaves an unticked member out of an equal split", async () => {
  const { serverRecords, household } = await openExpenses();

  await press("Add an expense");
  typeText("Amount", "10");
  await press(/Ana/, "checkbox");
  await press("Save");

  expect(serverRecords.listRecords("expense")[0].weights).toEqual({ [household.memberIds.ben]: 1 });
});

test("starts from the split that the user chose last", async () => {
  await openExpenses((ids) => [buildPlan(ids), buildExpense(ids, { plan_id: PLAN.id })]);

  await press("Add an expense");

  expect(screen.getByRole("radio", { name: "Rent" })).toBeChecked();
});

test("keeps an old debt when its plan has changed and the expense is edited", async () => {
  await openExpenses((ids) => [
    buildPlan(ids),
    buildExpense(ids, { plan_id: PLAN.id }),
    updateRecord(PLAN, { weights: { [ids.ana]: 2, [ids.ben]: 1 } }),
  ]);

  await press(/^Boiler/);
  await press("Edit");
  typeText("What for", "Boiler service");
  await press("Save");
  await press("Back");

  expect(screen.getByLabelText("Ben, −€50.00")).toBeOnTheScreen();
});

test("keeps a removed member's name and debt", async () => {
  await openExpenses((ids) => [buildExpense(ids, { amount_cents: 2_400 })], { prepare: removeBen });

  expect(screen.getByLabelText("Ben, −€12.00")).toBeOnTheScreen();
});

test("refuses a plan that holds a removed member", async () => {
  await openExpenses((ids) => [buildPlan(ids)], { prepare: removeBen });

  await press("Add an expense");
  await press("Rent", "radio");

  expect(screen.getByText(/Rent includes someone who has left/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Rent" })).not.toBeChecked();
});

test("records a part payment", async () => {
  await openExpenses((ids) => [buildExpense(ids)]);

  await press("Settle up");
  await press(/Ben pays Ana/);
  typeText("Amount", "20");
  await press("Record payment");

  expect(screen.getByRole("button", { name: /Ben pays Ana/ })).toHaveTextContent(/€30\.00/);
});

test("refuses a plan whose weights are all zero", async () => {
  await openExpenses((ids) => [buildPlan(ids)]);

  await press("Plans");
  await press(/^Rent/);
  typeText("Ana’s share", "0");
  typeText("Ben’s share", "");
  await press("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("At least one person needs a share above 0.");
});

test("shows plans read-only to a member who is not the owner", async () => {
  await openExpenses((ids) => [buildPlan(ids)], { user: "ben" });

  await press("Plans");

  expect(screen.getByText("Rent")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Rent|Add a plan/ })).toBeNull();
});
