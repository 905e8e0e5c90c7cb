import { addDays, getWeekRange } from "../../apps/mobile/src/common/dates";
import { buildChange } from "../../apps/mobile/test/records";
import { getPicturePath } from "../../dev/demo/meals";
import { loadIosTimeline } from "../../dev/widgets/iosTimeline";
import { createAndroidEvaluator, createIosEvaluator } from "../../dev/widgets/nativeTrees";
import { createTime } from "../../dev/widgets/sampleSnapshots";
import { getField, getText, openTab, pressButton, restartApp, setOffline } from "../support/actions";
import { expect, pushChanges, test } from "../support/fixtures";
import { getItem } from "../support/lists";
import { choosePhoto, dragOver, getCenter, getSlot, getTrayTile, TEXT_FILE } from "../support/meals";

async function startRecipe(page, name) {
  await openTab(page, "Meals");
  await pressButton(page, /Add a recipe/);
  await getField(page, "Name").fill(name);
}

async function createRecipeWithPhoto(page, name) {
  await startRecipe(page, name);
  await choosePhoto(page, getPicturePath("tacos"));
  await page.getByRole("button", { name: "Change photo" }).waitFor();
  await pressButton(page, "Save");
}

async function openPlanner({ household, openDevice }, recipes = [{ name: "Fish pie" }]) {
  await pushChanges(
    household.ana,
    recipes.map((fields) => buildChange("recipe", fields)),
  );
  const page = await openDevice(household.ana);
  await openTab(page, "Meals");
  return page;
}

/** Returns a function that sends touch events, as a finger does. */
async function enableTouch(page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setTouchEmulationEnabled", { enabled: true });
  return (type, point?) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: point ? [{ x: point[0], y: point[1] }] : [],
    });
}

const getPhoto = (page, name) => getTrayTile(page, name).getByTestId("photo");

test("acceptance 4: a recipe dragged onto Tuesday dinner fills the slot and Tuesday's widget", async ({
  household,
  openDevice,
  today,
}) => {
  const tuesday = addDays(getWeekRange(today, 1).startDate, 8);
  const page = await openDevice(household.ana);
  await createRecipeWithPhoto(page, "Veggie tacos");
  await expect(getPhoto(page, "Veggie tacos")).toBeVisible();
  await pressButton(page, "Next week");

  await dragOver(page, getTrayTile(page, "Veggie tacos"), getSlot(page, "Tuesday", "dinner"));
  await expect(getSlot(page, "Tuesday", "dinner")).toHaveAttribute("aria-selected", "true");
  await page.mouse.up();

  await expect(getSlot(page, "Tuesday", "dinner")).toContainText("Veggie tacos");
  const getSnapshot = () => page.evaluate(() => window.mantel.fakes.widgets.snapshot);
  await expect.poll(async () => (await getSnapshot()).days[tuesday]?.dinner).toBe("Veggie tacos");
  const source = await getSnapshot();
  const [evaluateAndroid, evaluateIos] = [createAndroidEvaluator(), createIosEvaluator()];
  function getWidgetTrees(date) {
    const time = createTime(`${date}T15:00`);
    const size = { width: 163, height: 163 };
    return [
      evaluateAndroid({ name: "MealWidget", source, time, size, fontScale: 1 }, "light"),
      evaluateIos(loadIosTimeline("MealWidget", source, time)[0].props, { colorScheme: "light" }),
    ].map((tree) => JSON.stringify(tree).includes("Veggie tacos"));
  }
  expect(getWidgetTrees(tuesday)).toEqual([true, true]);
  expect(getWidgetTrees(addDays(tuesday, 1))).toEqual([false, false]);
});

test("a finger pulls a recipe up from the tray onto a slot of a scrolled week", async ({
  household,
  openDevice,
}) => {
  const page = await openPlanner({ household, openDevice });
  await page.setViewportSize({ width: 320, height: 568 });
  await getSlot(page, "Sunday", "dinner").scrollIntoViewIfNeeded();
  const sendTouch = await enableTouch(page);
  const [x, y] = await getCenter(getTrayTile(page, "Fish pie"));
  const [targetX, targetY] = await getCenter(getSlot(page, "Saturday", "dinner"));

  await sendTouch("touchStart", [x, y]);
  for (let step = 1; step <= 10; step++) {
    await sendTouch("touchMove", [x + ((targetX - x) * step) / 10, y + ((targetY - y) * step) / 10]);
  }
  await sendTouch("touchEnd");

  await expect(getSlot(page, "Saturday", "dinner")).toContainText("Fish pie");
  expect(await page.evaluate(() => window.mantel.fakes.haptics.impactCount)).toBe(1);
});

test("resting a recipe at the bottom edge scrolls to the end of the week", async ({
  household,
  openDevice,
}) => {
  const page = await openPlanner({ household, openDevice });
  await page.setViewportSize({ width: 320, height: 568 });
  await dragOver(page, getTrayTile(page, "Fish pie"), getSlot(page, "Monday", "dinner"));
  const { y: trayTop } = await page.getByRole("button", { name: "See all" }).boundingBox();

  await page.mouse.move(240, trayTop - 30);
  await expect(getSlot(page, "Sunday", "dinner")).toHaveAttribute("aria-selected", "true");
  await page.mouse.up();

  await expect(getSlot(page, "Sunday", "dinner")).toContainText("Fish pie");
});

test("a filled slot dragged onto another swaps the two meals", async ({ household, openDevice }) => {
  const page = await openPlanner({ household, openDevice }, [{ name: "Fish pie" }, { name: "Omelette" }]);
  for (const [name, weekday] of [
    ["Fish pie", "Monday"],
    ["Omelette", "Friday"],
  ]) {
    await dragOver(page, getTrayTile(page, name), getSlot(page, weekday, "lunch"));
    await page.mouse.up();
  }

  await dragOver(page, getSlot(page, "Monday", "lunch"), getSlot(page, "Friday", "lunch"));
  await page.mouse.up();

  await expect(getSlot(page, "Monday", "lunch")).toContainText("Omelette");
  await expect(getSlot(page, "Friday", "lunch")).toContainText("Fish pie");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a recipe's ingredients reach the list through the review", async ({ household, openDevice }) => {
  const page = await openPlanner({ household, openDevice }, [{ name: "Omelette", ingredients: ["2 eggs"] }]);
  for (const weekday of ["Monday", "Friday"]) {
    await dragOver(page, getTrayTile(page, "Omelette"), getSlot(page, weekday, "dinner"));
    await page.mouse.up();
  }

  await pressButton(page, "Add ingredients to list");
  await pressButton(page, "Add 1 item");
  await pressButton(page, "View");

  await expect(getItem(page, "Eggs, 4")).toBeVisible();
});

test("a photo taken offline shows at once, uploads later and stays on the other device", async ({
  household,
  openDevice,
}) => {
  const [ana, ben] = await Promise.all([openDevice(household.ana), openDevice(household.ben)]);
  await openTab(ben, "Meals");
  await setOffline(ana, true);
  await createRecipeWithPhoto(ana, "Veggie tacos");
  await expect(getPhoto(ana, "Veggie tacos")).toBeVisible();

  await restartApp(ana);
  await expect(getPhoto(ben, "Veggie tacos")).toBeVisible({ timeout: 15_000 });
  await restartApp(ben, { isOffline: true });
  await openTab(ben, "Meals");

  await expect(getPhoto(ben, "Veggie tacos").locator("img")).toHaveJSProperty("naturalWidth", 900);
});

const LARGE_FILE = { name: "large.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(15 * 1024 * 1024 + 1) };

for (const [kind, file, message] of [
  ["is not an image", TEXT_FILE, /^That file isn’t a picture/],
  ["is over 15 MB", LARGE_FILE, /^That photo is too large/],
] as const) {
  test(`a file that ${kind} is refused, and the recipe is kept`, async ({ household, openDevice }) => {
    const page = await openDevice(household.ana);
    await startRecipe(page, "Fish pie");

    await choosePhoto(page, file);

    await expect(getText(page, message)).toBeVisible();
    await pressButton(page, "Save");
    await expect(getTrayTile(page, "Fish pie")).toBeVisible();
  });
}

test("the meal widget's tap opens the planner", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana, { initialUrl: "mantel://meals" });

  await expect(page.getByRole("tab", { name: "Meals" })).toHaveAttribute("aria-selected", "true");
});
