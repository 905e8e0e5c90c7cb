import { getText, openSettings, openTab, pressButton, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("Family", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openTab(page, "More");
  await pressButton(page, /^Family/);
  await expect(getText(page, "Invite someone")).toBeVisible();
  await captureScreen(page, "family");
  await pressButton(page, /Cleo/);
  await captureScreen(page, "family-member-menu");
  await pressButton(page, "Edit name and colour");
  await captureScreen(page, "member-editor");
});

test("Settings", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openSettings(page);
  await captureScreen(page, "settings");
  for (const [row, name] of [
    [/^Name and country/, "household-editor"],
    ["Change password", "password"],
    ["Privacy", "privacy"],
    ["Delete account", "delete-account"],
  ]) {
    await pressButton(page, row);
    await captureScreen(page, name);
    await pressButton(page, /^(Back|Close)$/);
  }
  await getText(page, /^Mantel \d/).scrollIntoViewIfNeeded();
  await expect(getText(page, "Your data")).toBeVisible();
  await captureScreen(page, "settings-end");
});

test("export", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openSettings(page);
  await pressButton(page, "Export data");
  await setOffline(page, true);
  await captureScreen(page, "export-offline");
  await setOffline(page, false);
  await page.route("**/exports/*", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: "running", progress: 0.6 } });
  });
  await pressButton(page, "Export");
  await captureScreen(page, "export-progress");
  await page.unrouteAll({ behavior: "wait" });
  await expect(getText(page, "Your export is ready")).toBeVisible();
  await captureScreen(page, "export-ready");
});
