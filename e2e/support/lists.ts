import type { Locator, Page } from "@playwright/test";

import { getField, openTab, pressButton } from "./actions";

export async function openGroceries(page: Page): Promise<void> {
  await openTab(page, "Lists");
  await pressButton(page, /^Groceries/);
}

/** `name` is the item's name and, after a comma, its quantity. */
export function getItem(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name, exact: true });
}

export async function addItem(page: Page, text: string): Promise<void> {
  await getField(page, "Add an item").fill(text);
  await getField(page, "Add an item").press("Enter");
}

export async function scanCode(page: Page, type: string, value: string): Promise<void> {
  await page.getByTestId("camera-preview").waitFor();
  await page.evaluate((barcode) => window.mantel.fakes.camera.scan(barcode), { type, value });
}
