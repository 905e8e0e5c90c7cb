import { join } from "node:path";

import { getField, getText, openTab, pressButton, restartApp, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { test } from "../support/fixtures";
import { choosePhoto, dragOver, getSlot, getTrayTile, openRecipes, TEXT_FILE } from "../support/meals";

test("the planner, a drag and a slot's sheet", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openTab(page, "Meals");
  await getTrayTile(page, "Fish pie").getByTestId("photo").waitFor();
  await captureScreen(page, "meals-planner");
  await dragOver(page, getTrayTile(page, "Fish pie"), getSlot(page, "Thursday", "dinner"));
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(350);
    await page.screenshot({ path: join(__dirname, `../screenshots/meals-drag.${colorScheme}.png`) });
  }
  await page.mouse.up();
  await getSlot(page, "Tuesday", "dinner").click();
  await captureScreen(page, "meals-slot");
});

test("the review of a week's ingredients", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openTab(page, "Meals");
  await pressButton(page, "Add ingredients to list");
  await captureScreen(page, "meals-review");
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "meals-review-end");
});

test("the collection, a recipe and its editor", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openRecipes(page);
  await captureScreen(page, "meals-recipes");
  await pressButton(page, /^Pumpkin risotto.*Serves/);
  await captureScreen(page, "meals-recipe");
  await getText(page, /^Fold in/).scrollIntoViewIfNeeded();
  await captureScreen(page, "meals-recipe-steps");
  await pressButton(page, "Edit recipe");
  await captureScreen(page, "meals-editor");
  await pressButton(page, "Close");
  await pressButton(page, "Plan this meal");
  await captureScreen(page, "meals-plan-recipe");
});

test("an empty planner, and a first recipe", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTab(page, "Meals");
  await pressButton(page, "Next week");
  await captureScreen(page, "meals-planner-empty");
  await pressButton(page, "Add ingredients to list");
  await captureScreen(page, "meals-review-empty");
  await pressButton(page, "Back to meals");
  await pressButton(page, /Add a recipe/);
  await choosePhoto(page, TEXT_FILE);
  await pressButton(page, "Save");
  await captureScreen(page, "meals-editor-invalid");
  await getField(page, "Name").fill("Grandmother’s slow-roasted lamb with rosemary and white beans");
  await pressButton(page, "Save");
  await pressButton(page, "See all");
  await pressButton(page, /Grandmother.*Serves/);
  await captureScreen(page, "meals-recipe-blank");
  await setOffline(page, true);
  await pressButton(page, "Delete recipe");
  await captureScreen(page, "meals-recipes-empty-offline");
});

test("a recipe that a restart interrupted while its photo was picked", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTab(page, "Meals");
  await pressButton(page, /Add a recipe/);
  await getField(page, "Name").fill("Fish pie");
  await getField(page, "Ingredients").fill("500 g cod\n1 kg potatoes");
  await pressButton(page, "Add a photo");
  await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Choose from gallery")]);
  await restartApp(page);
  await getText(page, /Add the photo again/).waitFor();
  await captureScreen(page, "meals-editor-restored");
});
