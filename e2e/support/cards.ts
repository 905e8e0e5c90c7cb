import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

let decoderReady: Promise<unknown> | undefined;

/** Passes the installed binary, which the library would otherwise download. */
async function loadDecoder(): Promise<unknown> {
  const binary = await readFile(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
  return prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(binary).buffer },
    fireImmediately: true,
  });
}

/** Returns the codes that ZXing reads in a screenshot of `page`. Only black on white is read. */
export async function decodeScreenshot(page: Page): Promise<{ format: string; text: string }[]> {
  await (decoderReady ??= loadDecoder());
  const results = await readBarcodes(new Uint8Array(await page.screenshot()), {
    tryInvert: false,
    textMode: "Plain",
  });
  return results.map(({ format, text }) => ({ format, text }));
}

export function getDisplayState(page: Page): Promise<{ brightness: number; isKeptAwake: boolean }> {
  return page.evaluate(() => {
    const { brightness, isKeptAwake } = window.mantel.fakes.display;
    return { brightness, isKeptAwake };
  });
}

export async function scanCard(page: Page, type: string, value: string): Promise<void> {
  await page.getByRole("button", { name: "Scan the card" }).click();
  await page.waitForFunction(() => window.mantel.fakes.camera.preview);
  await page.evaluate((barcode) => window.mantel.fakes.camera.scan(barcode), { type, value });
}
