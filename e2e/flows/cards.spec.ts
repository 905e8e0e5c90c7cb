import { buildChange } from "../../apps/mobile/test/records";
import { getField, getText, pressButton, restartApp } from "../support/actions";
import { decodeScreenshot, getDisplayState, scanCard } from "../support/cards";
import { expect, pushChanges, test } from "../support/fixtures";

// ZXing reports every UPC number as 13 digits.
const CODES = [
  { format: "ean13", value: "0036000291452", decodedFormat: "EAN13" },
  { format: "ean13", value: "2012345678903", decodedFormat: "EAN13" },
  { format: "ean8", value: "96385074", decodedFormat: "EAN8" },
  { format: "upc_e", value: "04252614", decodedFormat: "UPCE", decodedText: "0042100005264" },
  { format: "code128", value: "A1234567", decodedFormat: "Code128" },
  { format: "code128", value: "633174910212345678901234", decodedFormat: "Code128" },
  { format: "code39", value: "NP-22 91", decodedFormat: "Code39" },
  { format: "itf", value: "123456", decodedFormat: "ITF" },
  { format: "codabar", value: "A21234000123456B", decodedFormat: "Codabar" },
  { format: "codabar", value: "C789-$:/.+0D", decodedFormat: "Codabar" },
  { format: "qr", value: "Crème brûlée für Łódź", decodedFormat: "QRCode" },
];

const buildCard = ({ format, value }, index) =>
  buildChange("loyalty_card", { store_name: `Shop ${index + 1}`, code: { format, value } });

for (const [colorScheme, width] of [
  ["light", 390],
  ["dark", 390],
  ["dark", 320],
] as const) {
  test(`acceptance 7: every format scans at full brightness from an offline cold start (${colorScheme}, ${width} wide)`, async ({
    household,
    openDevice,
  }) => {
    await pushChanges(household.ben, CODES.map(buildCard));
    const page = await openDevice(household.ana);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 720 });
    await page.getByRole("button", { name: "Cards", exact: true }).waitFor();
    await restartApp(page, { isOffline: true });

    await pressButton(page, "Cards");
    await expect(getText(page, /^Offline/)).toBeVisible();
    await pressButton(page, "Shop 1, Everyone");

    await expect.poll(() => getDisplayState(page)).toEqual({ brightness: 1, isKeptAwake: true });
    for (const { value, decodedFormat, decodedText = value } of CODES) {
      await expect.poll(() => decodeScreenshot(page)).toEqual([{ format: decodedFormat, text: decodedText }]);
      await pressButton(page, "Next card");
    }
    await pressButton(page, "Close");
    await expect.poll(() => getDisplayState(page)).toEqual({ brightness: 0.4, isKeptAwake: false });
  });
}

test("a swipe shows the next card", async ({ household, openDevice }) => {
  await pushChanges(household.ben, CODES.slice(0, 3).map(buildCard));
  const page = await openDevice(household.ana);
  await pressButton(page, "Cards");
  await pressButton(page, "Shop 1, Everyone");
  await getText(page, "1 of 3").waitFor();

  await page.mouse.move(320, 600);
  await page.mouse.down();
  await page.mouse.move(80, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "Shop 2" })).toBeVisible();
});

test("a card scanned on one device scans from another device's screen", async ({ household, openDevice }) => {
  const [anaPage, benPage] = [await openDevice(household.ana), await openDevice(household.ben)];
  await pressButton(anaPage, "Cards");
  await pressButton(anaPage, "Add a card");
  await getField(anaPage, "Shop").fill("Bakery");
  await scanCard(anaPage, "code128", "ab 0042");
  await pressButton(anaPage, "Save");

  await pressButton(benPage, "Cards");
  await pressButton(benPage, "Bakery, Everyone");

  await expect.poll(() => decodeScreenshot(benPage)).toEqual([{ format: "Code128", text: "ab 0042" }]);
});

test("the photo of a card in another format scans on another device, offline", async ({
  household,
  openDevice,
}) => {
  await pushChanges(household.ben, [buildCard({ format: "qr", value: "photographed" }, 0)]);
  const [anaPage, benPage] = [await openDevice(household.ana), await openDevice(household.ben)];
  await pressButton(anaPage, "Cards");
  await pressButton(anaPage, "Shop 1, Everyone");
  const buffer = await anaPage.getByRole("img", { name: /^Code to scan/ }).screenshot();
  await pressButton(anaPage, "Close");

  await pressButton(anaPage, "Add a card");
  await getField(anaPage, "Shop").fill("Railway");
  await scanCard(anaPage, "aztec", "R-100");
  await pressButton(anaPage, "Add a photo of the card");
  const fileChooser = anaPage.waitForEvent("filechooser");
  await pressButton(anaPage, "Choose from gallery");
  await (await fileChooser).setFiles({ name: "card.png", mimeType: "image/png", buffer });
  await getText(anaPage, "Change photo").waitFor();
  await pressButton(anaPage, "Save");
  await pressButton(benPage, "Cards");
  await pressButton(benPage, "Railway, Everyone");
  await benPage.getByTestId("photo").waitFor();

  await restartApp(benPage, { isOffline: true });
  await pressButton(benPage, "Cards");
  await pressButton(benPage, "Railway, Everyone");

  await expect.poll(() => decodeScreenshot(benPage)).toEqual([{ format: "QRCode", text: "photographed" }]);
});
