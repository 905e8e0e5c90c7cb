import { buildChange } from "../../apps/mobile/test/records";
import { getField, getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, pushChanges, test } from "../support/fixtures";

async function openInventory(page) {
  await openTab(page, "More");
  await pressButton(page, /^Inventory/);
}

test("inventory", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openInventory(page);
  await expect(getText(page, "31 March · 8 days left")).toBeVisible();
  await captureScreen(page, "inventory-medicine");
  await openTab(page, "Freezer");
  await captureScreen(page, "inventory-freezer");
  await pressButton(page, /^Pumpkin soup/);
  await captureScreen(page, "inventory-editor");
});

test("no items, the editor's refusals, and the notification permission", async ({
  household,
  openDevice,
}) => {
  const page = await openDevice(household.ana);
  await page.evaluate(() => (window.mantel.fakes.notifications.permission = "undetermined"));
  await openInventory(page);
  await captureScreen(page, "inventory-freezer-empty");
  await openTab(page, "Medicine");
  await captureScreen(page, "inventory-medicine-empty");
  await pressButton(page, "Add a medicine");
  await getField(page, "Expiry date").fill("31.04.2027");
  await pressButton(page, "Save");
  await captureScreen(page, "inventory-editor-invalid");
  await getField(page, "Name").fill("Fever syrup");
  await getField(page, "Expiry date").fill("EXP 03 2027");
  await pressButton(page, "Save");
  await captureScreen(page, "inventory-permission");
  await pressButton(page, "Not now");
  await pushChanges(household.ben, [
    buildChange("inventory_item", {
      name: "Children’s sugar-free paracetamol oral suspension, strawberry flavour",
      quantity: 1200,
      expiry: { date: "2026-09-30", precision: "month" },
    }),
  ]);
  await expect(getText(page, "Expired September 2026")).toBeVisible();
  await captureScreen(page, "inventory-permission-missing");
});
