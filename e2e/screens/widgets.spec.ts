import { join } from "node:path";

import { drawAndroidGallery, drawIosGallery } from "../../dev/widgets/gallery";
import { SAMPLE_SOURCES } from "../../dev/widgets/sampleSnapshots";
import { getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { test } from "../support/fixtures";

const LARGE_IPHONE_SIZES = { small: { width: 158, height: 158 }, medium: { width: 338, height: 158 } };

for (const [state, source] of Object.entries(SAMPLE_SOURCES)) {
  test(`widget trees, ${state}`, async ({ page }) => {
    const galleries = {
      [`android-${state}.light`]: drawAndroidGallery(source, "light"),
      [`android-${state}.dark`]: drawAndroidGallery(source, "dark"),
      [`android-${state}.large-text`]: drawAndroidGallery(source, "light", 2),
      [`ios-${state}.light`]: drawIosGallery(source, "light"),
      [`ios-${state}.dark`]: drawIosGallery(source, "dark"),
      [`ios-${state}.large-phone`]: drawIosGallery(source, "light", LARGE_IPHONE_SIZES),
    };
    for (const [name, html] of Object.entries(galleries)) {
      await page.setContent(html);
      await page.screenshot({ path: join(__dirname, `../screenshots/widgets-${name}.png`) });
    }
  });
}

async function captureHelp(page, name) {
  await openTab(page, "More");
  await pressButton(page, /Settings/);
  await pressButton(page, /Widgets/);
  await getText(page, "Add a widget").last().waitFor();
  await captureScreen(page, name);
}

test("Widgets help on Android", async ({ demoHousehold, openDevice }) => {
  await captureHelp(await openDevice(demoHousehold.ana), "widgets-help");
});

test("Widgets help on iOS, for an empty household", async ({ household, openDevice }) => {
  await captureHelp(await openDevice(household.ana, { platform: "ios" }), "widgets-help-ios-empty");
});
