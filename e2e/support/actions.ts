import type { Locator, Page } from "@playwright/test";

/** Finds text on the current screen. Screens under it on the stack stay in the DOM, hidden. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

/** A string matches the whole name. Pass a pattern for a row, whose name includes its subtitle. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Fills the open fake date or time picker. */
export async function pickValue(page: Page, value: string): Promise<void> {
  await getField(page, "Picker value").fill(value);
  await pressButton(page, "Pick");
  await getField(page, "Picker value").waitFor({ state: "detached" });
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.evaluate((value) => window.mantel.fakes.lifecycle.setOffline(value), isOffline);
}

export function openLink(page: Page, url: string): Promise<void> {
  return page.evaluate((value) => window.mantel.fakes.links.receive(value), url);
}

/** Kills and starts the app. Storage stays, and the other fakes are new. */
export async function restartApp(
  page: Page,
  options: { isOffline?: boolean; initialUrl?: string } = {},
): Promise<void> {
  await page.evaluate((value) => sessionStorage.setItem("restartOptions", value), JSON.stringify(options));
  await page.reload();
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressButton(page, "Settings");
}
