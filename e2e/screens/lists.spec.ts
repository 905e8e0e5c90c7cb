import { deleteRecord } from "@mantel/sync";

import { buildChange } from "../../apps/mobile/test/records";
import { getField, getText, openTab, pressButton, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, pushChanges, test } from "../support/fixtures";
import { addItem, getItem, openGroceries, scanCode } from "../support/lists";

test("the index, a note and a new list", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openTab(page, "Lists");
  await captureScreen(page, "lists-index");
  await pressButton(page, /^Heating/);
  await captureScreen(page, "lists-note");
  await pressButton(page, "Back");
  await pressButton(page, "New list or note");
  // A click on a sheet that is still rising makes the browser scroll the page.
  await page.waitForTimeout(700);
  await pressButton(page, /New list.+together/);
  await expect(getField(page, "List name")).toBeFocused();
  await pressButton(page, "Create list");
  await captureScreen(page, "lists-new-invalid");
});

test("a list, offline, with a duplicate and an item's editor", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openGroceries(page);
  await captureScreen(page, "lists-list");
  await setOffline(page, true);
  await getItem(page, "Parmesan").click();
  await addItem(page, "3 oat milk");
  await captureScreen(page, "lists-list-offline-duplicate");
  await pressButton(page, "Edit Risotto rice");
  await captureScreen(page, "lists-item");
});

test("a new household's lists, then none", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTab(page, "Lists");
  await captureScreen(page, "lists-index-new");
  await pressButton(page, /^Groceries/);
  await captureScreen(page, "lists-list-empty");
  await pushChanges(household.ben, [deleteRecord({ type: "list", id: household.groceriesListId })]);
  await getText(page, "This is gone").waitFor();
  await captureScreen(page, "lists-list-deleted");
  await pressButton(page, "Go back");
  await captureScreen(page, "lists-index-empty");
});

test("a crowded list, then a finished one", async ({ household, openDevice }) => {
  const list = buildChange("list", { name: "Everything for Cleo’s birthday weekend" });
  const name = "Extra large biodegradable balloons in the colours of the football team";
  const buildItem = (author, fields) =>
    buildChange("list_item", { list_id: list.id, added_by: household.memberIds[author], ...fields });
  await pushChanges(household.ana, [
    list,
    buildItem("ana", { name, quantity: "2 packs" }),
    buildItem("ana", { name: "Flour", quantity: "1.5 kg", position: 1 }),
  ]);
  await pushChanges(household.ben, [buildItem("ben", { name: "Flour", quantity: "1 cup", position: 2 })]);
  const page = await openDevice(household.ana);
  await openTab(page, "Lists");
  await pressButton(page, /^Everything/);
  await captureScreen(page, "lists-list-crowded");
  await page.getByRole("checkbox", { name: /^Flour/ }).click();
  await page.getByRole("checkbox", { name: /^Extra/ }).click();
  await captureScreen(page, "lists-list-finished");
});

test("the scanner", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openGroceries(page);
  await pressButton(page, "Scan a barcode");
  await captureScreen(page, "scanner");
  await scanCode(page, "upc_a", "036000291452");
  await expect(getField(page, "Product name")).toBeFocused();
  await getField(page, "Product name").fill("Rye crackers");
  await captureScreen(page, "scanner-new-product");
  await pressButton(page, "Add to list");
  await pressButton(page, "Turn the torch on");
  await captureScreen(page, "scanner-added");
  await pressButton(page, "Done");
  await page.evaluate(() => (window.mantel.fakes.camera.isGranted = false));
  await pressButton(page, "Scan a barcode");
  await captureScreen(page, "scanner-denied");
});
