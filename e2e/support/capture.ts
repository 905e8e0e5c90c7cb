import { join } from "node:path";

import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = join(__dirname, "../screenshots");
const SETTLE_MS = 350;

/** A browser ignores the system's text size, so this scales each text as a phone would, up to its limit. */
function applyTextScale(scale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>("[dir], [dir] span, input, textarea")];
  for (const { style, dataset } of elements.filter((element) => "unscaledStyle" in element.dataset)) {
    [style.fontSize, style.lineHeight] = JSON.parse(dataset.unscaledStyle);
    delete dataset.unscaledStyle;
  }
  const measurements = scale === 1 ? [] : elements.map((element) => ({ element, ...readFont(element) }));
  for (const { element, fontSize, lineHeight, limit } of measurements) {
    element.dataset.unscaledStyle = JSON.stringify([element.style.fontSize, element.style.lineHeight]);
    element.style.fontSize = `${fontSize * Math.min(scale, limit)}px`;
    element.style.lineHeight = lineHeight ? `${lineHeight * Math.min(scale, limit)}px` : "";
  }

  function readFont(element: HTMLElement) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    for (
      let depth = 0;
      depth < (element.tagName === "SPAN" ? 16 : 4) && fiber && !fiber.memoizedProps?.maxFontSizeMultiplier;
      depth++
    ) {
      fiber = fiber.return;
    }
    const limit = /ionicons/i.test(fontFamily) ? 1 : (fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight), limit };
  }
}

async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((value) => window.mantel.setFontScale(value), scale);
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(applyTextScale, scale);
}

/** Writes `<name>.<variant>.png` in light, dark, 320 points wide, and with 200% text. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  async function captureVariant(variant: string) {
    await page.waitForTimeout(SETTLE_MS);
    // Clicking a control in a sheet that is still rising can scroll the whole document.
    await page.evaluate(() =>
      document.querySelectorAll("html, body, #root").forEach((element) => element.scrollTo(0, 0)),
    );
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
  }

  await page.waitForTimeout(SETTLE_MS);
  await captureVariant("light");
  await page.emulateMedia({ colorScheme: "dark" });
  await captureVariant("dark");
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize({ width: 320, height: 640 });
  await captureVariant("narrow");
  await page.setViewportSize(viewport);
  await setTextScale(page, 2);
  await captureVariant("large-text");
  await setTextScale(page, 1);
  await page.waitForTimeout(SETTLE_MS);
}
