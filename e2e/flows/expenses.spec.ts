import { getField, openTab, pressButton } from "../support/actions";
import { expect, test } from "../support/fixtures";

async function openExpenses(page) {
  await openTab(page, "More");
  await pressButton(page, /^Expenses/);
}

test("acceptance 8: at weights 2 to 1, 10.00 paid by A gives shares 6.67 and 3.33 and balances of 3.33", async ({
  household,
  openDevice,
}) => {
  const [page, partnerPage] = [await openDevice(household.ana), await openDevice(household.ben)];
  await openExpenses(page);
  await pressButton(page, "Plans");
  await pressButton(page, "Add a plan");
  await getField(page, "Name").fill("Two to one");
  await getField(page, "Ana’s share").fill("2");
  await pressButton(page, "Save");
  await pressButton(page, "Back");

  await pressButton(page, "Add an expense");
  await getField(page, "Amount").fill("10,00");
  await page.getByRole("radio", { name: "Two to one" }).click();
  await pressButton(page, "Save");

  await openExpenses(partnerPage);
  await expect(partnerPage.getByLabel("Ana, +€3.33")).toBeVisible();
  await expect(partnerPage.getByLabel("Ben, −€3.33")).toBeVisible();
  await pressButton(partnerPage, /^Groceries/);
  await expect(partnerPage.getByText(/Ana€6\.67$/).last()).toBeVisible();
  await expect(partnerPage.getByText(/Ben€3\.33$/).last()).toBeVisible();
});
