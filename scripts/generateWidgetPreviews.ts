// Draws the pictures that Android's widget picker shows, from the real layouts.
import { chromium } from "@playwright/test";

import { WIDGET_NAMES } from "../apps/mobile/src/platform/widgets/types";
import { ANDROID_SIZES, drawAndroidCell, drawPage } from "../dev/widgets/gallery";
import { SAMPLE_SOURCES } from "../dev/widgets/sampleSnapshots";

import { findChromium } from "./findChromium";

async function generatePreviews(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  for (const name of WIDGET_NAMES) {
    const size = name === "EventsWidget" ? ANDROID_SIZES.medium : ANDROID_SIZES.small;
    await page.setContent(
      drawPage([drawAndroidCell(name, SAMPLE_SOURCES.planned, size, "light")], "transparent"),
    );
    await page
      .locator(".widget")
      .screenshot({ path: `apps/mobile/assets/widgets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generatePreviews();
