import { getText, openTab, pressButton } from "../support/actions";
import { expect, pullRecords, test } from "../support/fixtures";

async function openAssistant(page) {
  await openTab(page, "More");
  await pressButton(page, /^Assistant/);
}

test("acceptance 10: without consent, the assistant shows only the prompt and makes no request", async ({
  household,
  openDevice,
}) => {
  const page = await openDevice(household.ana);
  await openTab(page, "More");
  // The launch's own sync and reminder report must finish before recording starts.
  await page.waitForTimeout(3_000);
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  page.on("websocket", (socket) => requests.push(socket.url()));

  await openAssistant(page);
  await page.getByRole("button", { name: "Turn on the assistant" }).waitFor();
  await page.waitForTimeout(1_000);

  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect(requests).toEqual([]);
});

test("the request's body is exactly the preview", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openAssistant(page);
  await pressButton(page, "Turn on the assistant");
  await pressButton(page, "Dinners");
  const context = await getText(page, /^Today: /).textContent();

  const request = page.waitForRequest(
    (candidate) => candidate.url().endsWith("/assistant/requests") && candidate.method() === "POST",
  );
  await pressButton(page, "Send");

  expect((await request).postDataJSON()).toEqual({
    prompt: "Plan dinners for the free days this week",
    context,
  });
});

test("accepted suggestions reach the household and use one request", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openAssistant(page);
  await pressButton(page, "Turn on the assistant");

  await pressButton(page, "An appointment");
  await pressButton(page, "Send");
  await pressButton(page, "Add 1 suggestion");

  await expect(getText(page, "19 of 20 requests left today")).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(household.ben)).filter(({ type }) => type === "event"))
    .toHaveLength(1);
});
