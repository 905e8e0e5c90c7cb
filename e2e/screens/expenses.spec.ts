import { getField, getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

async function openExpenses(page) {
  await openTab(page, "More");
  await pressButton(page, /^Expenses/);
}

test("expenses", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openExpenses(page);
  await expect(getText(page, "You are owed")).toBeVisible();
  await captureScreen(page, "expenses");
  await pressButton(page, /^Weekly shop/);
  await captureScreen(page, "expense-detail");
  await pressButton(page, "Edit");
  await captureScreen(page, "expense-editor");
  await getField(page, "Amount").fill("1,234");
  await pressButton(page, "Save");
  await captureScreen(page, "expense-editor-invalid");
});

test("settling up", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ben);
  await openExpenses(page);
  await pressButton(page, "Settle up");
  await captureScreen(page, "settle-up");
  await pressButton(page, /Ben pays Ana/);
  await captureScreen(page, "settle-up-payment");
  await pressButton(page, "Record payment");
  await expect(getText(page, "All square")).toBeVisible();
  await captureScreen(page, "settle-up-done");
});

test("a plan with a removed member", async ({ demoHousehold, openDevice }) => {
  const path = { household_id: demoHousehold.id };
  await demoHousehold.ben.api.request("post", "/api/households/{household_id}/leave", { path });
  const page = await openDevice(demoHousehold.ana);
  await openExpenses(page);
  await pressButton(page, "Plans");
  await expect(getText(page, "Needs editing")).toBeVisible();
  await captureScreen(page, "plans");
  await pressButton(page, /^By income/);
  await captureScreen(page, "plan-editor");
});

test("no expenses or plans", async ({ household, openDevice }) => {
  const page = await openDevice(household.ben);
  await openExpenses(page);
  await captureScreen(page, "expenses-empty");
  await pressButton(page, "Plans");
  await expect(getText(page, "No plans yet")).toBeVisible();
  await captureScreen(page, "plans-empty");
});
