import { deleteRecord } from "@mantel/sync";
import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { press, renderApp, settle, typeText } from "../../../test/renderApp";

async function openCards() {
  const app = await renderApp({
    changes: ({ memberIds }) => [
      buildChange("loyalty_card", { id: "grocer" }),
      buildChange("loyalty_card", {
        id: "cafe",
        store_name: "Café",
        code: { format: "code128", value: "ab 12" },
        owner_member_id: memberIds.ben,
      }),
    ],
  });
  await press("Cards");
  return {
    ...app,
    findBakery: () =>
      app.serverRecords.listRecords("loyalty_card").find((card) => card.store_name === "Bakery"),
  };
}

async function startNewCard() {
  const app = await openCards();
  await press("Add a card");
  typeText("Shop", "Bakery");
  return app;
}

async function scanCode(fakes, barcode) {
  await press("Scan the card");
  await act(async () => fakes.camera.scan(barcode));
}

test("saves a typed number without its spaces, with its colour and owner", async () => {
  const { findBakery, household } = await startNewCard();

  typeText("Card number", "2 012345 678903");
  await press("rose", "radio");
  await press("Ben", "radio");
  await press("Save");

  expect(findBakery()).toMatchObject({
    code: { format: "ean13", value: "2012345678903" },
    color: "#ad2f5f",
    owner_member_id: household.memberIds.ben,
  });
});

test("keeps a number with a wrong check digit and names the cause", async () => {
  await startNewCard();

  typeText("Card number", "2 012345 678904");
  await press("Save");

  expect(screen.getByText(/check digit, and it doesn’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Card number")).toHaveDisplayValue("2 012345 678904");
});

test("needs a code or a photo", async () => {
  await startNewCard();

  await press("Save");

  expect(screen.getByText("Scan or type the number, or add a photo of the card.")).toBeOnTheScreen();
});

test("saves a scanned code in its own format", async () => {
  const { fakes, findBakery } = await startNewCard();

  await scanCode(fakes, { type: "code39", value: "2012345678903" });
  await press("Save");

  expect(findBakery().code).toEqual({ format: "code39", value: "2012345678903" });
});

test("offers a photo for a format that it cannot draw", async () => {
  const { fakes } = await startNewCard();

  await scanCode(fakes, { type: "aztec", value: "R-100" });

  expect(screen.getByText("Add a photo of it instead, and show the photo at the till.")).toBeOnTheScreen();
});

test("keeps the spaces of a stored code when the card is renamed", async () => {
  const { findBakery } = await openCards();

  await press("Café, Ben");
  await press("Edit card");
  typeText("Shop", "Bakery");
  await press("Save");

  expect(findBakery().code.value).toBe("ab 12");
});

test.each(["cafe", "BEN"])("filters the grid by %j", async (query) => {
  await openCards();

  await press("Search cards");
  typeText("Search cards", query);

  expect(screen.getByText("Café")).toBeOnTheScreen();
  expect(screen.queryByText("Green Grocer")).toBeNull();
});

test("wraps from the first card to the last", async () => {
  await openCards();

  await press("Café, Ben");
  await press("Previous card");

  expect(screen.getByText("0 036000 291452")).toBeOnTheScreen();
});

test("restores the brightness in the background, and raises it again on return", async () => {
  const { fakes } = await openCards();
  await press("Café, Ben");

  await act(async () => fakes.lifecycle.setActive(false));
  expect(fakes.display).toMatchObject({ brightness: 0.4, isKeptAwake: false });
  await act(async () => fakes.lifecycle.setActive(true));
  await settle();

  expect(fakes.display).toMatchObject({ brightness: 1, isKeptAwake: true });
});

test("restores the brightness under the editor", async () => {
  const { fakes } = await openCards();

  await press("Café, Ben");
  await press("Edit card");

  expect(fakes.display.brightness).toBe(0.4);
});

test("returns to the grid after a deletion, and restores the card with Undo", async () => {
  await openCards();

  await press("Café, Ben");
  await press("Edit card");
  await press("Delete card");
  await press("Undo");

  expect(screen.getByRole("button", { name: "Café, Ben" })).toBeOnTheScreen();
});

test("says when another member deletes the open card", async () => {
  const { household } = await openCards();

  await press("Café, Ben");
  await act(() => pushChanges(household.ben, [deleteRecord({ type: "loyalty_card", id: "cafe" })]));

  expect(await screen.findByText("This is gone")).toBeOnTheScreen();
});
