import { getField, getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

async function openAssistant(page) {
  await openTab(page, "More");
  await pressButton(page, /^Assistant/);
}

test("consent, request and review", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openAssistant(page);
  await captureScreen(page, "assistant-consent");
  await pressButton(page, "Turn on the assistant");
  await captureScreen(page, "assistant");
  await pressButton(page, "Shopping list");
  await captureScreen(page, "assistant-preview");
  await pressButton(page, "Send");
  await captureScreen(page, "assistant-review");
  await pressButton(page, "Ask something else");
  await getField(page, "Your request").fill("Simulate failure");
  await pressButton(page, "Send");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "assistant-failed");
});

for (const [name, status, text] of [
  ["assistant-limit", { is_available: true, remaining_count: 0 }, "Daily limit reached"],
  ["assistant-unavailable", { is_available: false, remaining_count: 20 }, "The assistant isn’t available"],
]) {
  test(name, async ({ household, openDevice }) => {
    const page = await openDevice(household.ana);
    await page.route("**/assistant/status", (route) =>
      route.fulfill({ json: { ...status, daily_limit: 20 } }),
    );
    await openAssistant(page);
    await pressButton(page, "Turn on the assistant");
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, name);
  });
}
