import type { FileChooser, Locator, Page } from "@playwright/test";

import { openTab, pressButton } from "./actions";

const LONG_PRESS_MS = 400;

export function getSlot(page: Page, weekday: string, slot: "lunch" | "dinner"): Locator {
  return page.getByRole("button", { name: new RegExp(`^${weekday} \\d+, ${slot}:`) }).last();
}

export function getTrayTile(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function openRecipes(page: Page): Promise<void> {
  await openTab(page, "Meals");
  await pressButton(page, "See all");
}

export async function getCenter(locator: Locator): Promise<[x: number, y: number]> {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Lifts `source` with a long press and holds it over `target`. `page.mouse.up()` drops it. */
export async function dragOver(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(...(await getCenter(target)), { steps: 8 });
}

export async function choosePhoto(page: Page, file: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
  await pressButton(page, /^(Add a|Change) photo$/);
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from gallery");
  await (await chooser).setFiles(file);
}

export const TEXT_FILE = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a picture") };
