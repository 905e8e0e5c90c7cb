import { randomUUID } from "node:crypto";

import { buildChange } from "../../apps/mobile/test/records";
import { getField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { scanCard } from "../support/cards";
import { expect, pushChanges, test } from "../support/fixtures";

test("cards", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, "Cards");
  await captureScreen(page, "cards");
  await pressButton(page, /^Green Grocer/);
  await expect(getText(page, "2 012345 678903")).toBeVisible();
  await captureScreen(page, "card-checkout");
  await pressButton(page, "Edit card");
  await captureScreen(page, "card-editor");
  await pressButton(page, "Close");
  await pressButton(page, "Previous card");
  await pressButton(page, "Previous card");
  await captureScreen(page, "card-checkout-qr");
  await pressButton(page, "Close");
  await pressButton(page, "Search cards");
  await getField(page, "Search cards").fill("bakery");
  await captureScreen(page, "cards-no-match");
});

test("no cards, and the editor's refusals", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await pressButton(page, "Cards");
  await captureScreen(page, "cards-empty");
  await pressButton(page, "Add a card");
  await getField(page, "Card number").fill("2 012345 678904");
  await pressButton(page, "Save");
  await expect(getText(page, /check digit/)).toBeVisible();
  await captureScreen(page, "card-editor-invalid");
  await scanCard(page, "pdf417", "R-100");
  await captureScreen(page, "card-editor-unsupported");
});

test("a long name, and a photo that has not arrived", async ({ household, openDevice }) => {
  const store_name = "Northern Railways and Coastal Ferries Family Travel Club";
  await pushChanges(household.ben, [
    buildChange("loyalty_card", { store_name, code: null, photo_id: randomUUID() }),
  ]);
  const page = await openDevice(household.ana);
  await pressButton(page, "Cards");
  await pressButton(page, /^Northern/);
  await expect(getText(page, /hasn’t reached this phone/)).toBeVisible();
  await captureScreen(page, "card-checkout-photo-pending");
});
