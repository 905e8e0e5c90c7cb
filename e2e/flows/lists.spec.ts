import { getField, getText, openTab, pressButton, restartApp, setOffline } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { addItem, getItem, openGroceries, scanCode } from "../support/lists";

async function openBothLists({ household, openDevice }) {
  const pages = await Promise.all([openDevice(household.ana), openDevice(household.ben)]);
  await Promise.all(pages.map(openGroceries));
  return pages;
}

test("acceptance 5: a barcode named on one device prefills its name on another", async ({
  household,
  openDevice,
}) => {
  const [ana, ben] = await openBothLists({ household, openDevice });
  await pressButton(ana, "Scan a barcode");
  await scanCode(ana, "upc_a", "036000291452");
  await expect(getField(ana, "Product name")).toHaveValue("");
  await getField(ana, "Product name").fill("Oat milk");
  await pressButton(ana, "Add to list");
  await expect(getItem(ben, "Oat milk")).toBeVisible();

  await pressButton(ben, "Scan a barcode");
  // As iOS reports the same code.
  await scanCode(ben, "ean13", "0036000291452");

  await expect(getField(ben, "Product name")).toHaveValue("Oat milk");
});

test("the add bar keeps the focus, and the other member sees the item", async ({ household, openDevice }) => {
  const [ana, ben] = await openBothLists({ household, openDevice });

  await addItem(ana, "500g rice");

  await expect(getField(ana, "Add an item")).toBeFocused();
  await expect(getItem(ben, "Rice, 500 g")).toBeVisible();
});

test("milk that is added again survives an offline clearing of checked items", async ({
  household,
  openDevice,
}) => {
  const [ana, ben] = await openBothLists({ household, openDevice });
  await addItem(ana, "milk");
  await getItem(ana, "Milk").click();
  await expect(getItem(ben, "Milk")).toBeChecked();

  await setOffline(ana, true);
  await addItem(ben, "milk");
  await pressButton(ana, "Clear ticked items");
  await setOffline(ana, false);

  await expect(getItem(ana, "Milk")).not.toBeChecked();
  await expect(getItem(ben, "Milk")).not.toBeChecked();
});

test("the same name added on two offline devices shows as one row", async ({ household, openDevice }) => {
  const [ana, ben] = await openBothLists({ household, openDevice });
  await Promise.all([setOffline(ana, true), setOffline(ben, true)]);
  await addItem(ana, "2 milk");
  await addItem(ben, "Milk x3");

  await Promise.all([setOffline(ana, false), setOffline(ben, false)]);

  await expect(ana.getByRole("checkbox")).toHaveAccessibleName("Milk, 5");
  await expect(ben.getByRole("checkbox")).toHaveAccessibleName("Milk, 5");
});

test("an item added with no signal survives a restart", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openGroceries(page);
  await setOffline(page, true);
  await addItem(page, "coffee");
  await expect(getItem(page, "Coffee")).toBeVisible();

  await restartApp(page, { isOffline: true });
  await openGroceries(page);

  await expect(getItem(page, "Coffee")).toBeVisible();
});

test("a note reaches the other member while it is still open", async ({ household, openDevice }) => {
  const [ana, ben] = await Promise.all([openDevice(household.ana), openDevice(household.ben)]);
  await Promise.all([openTab(ana, "Lists"), openTab(ben, "Lists")]);
  await pressButton(ana, /New note/);

  await getField(ana, "Title").fill("Heating");
  await getField(ana, "Note").fill("Use the red switch");

  await expect(getText(ben, "Use the red switch")).toBeVisible();
});
