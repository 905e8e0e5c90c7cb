import * as ui from "@mantel/ui";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp, settle, typeText } from "../../../test/renderApp";

jest.mock("@mantel/ui", () => {
  const actual = jest.requireActual("@mantel/ui");
  return { ...actual, Row: jest.fn(actual.Row) };
});

async function openGroceries(items = [], options = {}) {
  const app = await renderApp({
    changes: ({ groceriesListId, memberIds }) =>
      items.map((fields, position) =>
        buildChange("list_item", { list_id: groceriesListId, added_by: memberIds.ana, position, ...fields }),
      ),
    ...options,
  });
  await press("Lists", "tab");
  await press(/^Groceries/);
  return app;
}

async function addItem(text) {
  typeText("Add an item", text);
  fireEvent(screen.getByLabelText("Add an item"), "submitEditing");
  await settle();
}

async function scanCode({ camera }, type, value) {
  act(() => camera.scan({ type, value }));
  await settle();
}

const getLabels = () => screen.queryAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);

test("pasting several lines adds several items", async () => {
  await openGroceries();

  typeText("Add an item", "- 2 milk\n- bread");
  await settle();

  expect(getLabels().sort()).toEqual(["Bread", "Milk, 2"]);
});

test("a name that is too long stays in the add bar, with the cause", async () => {
  await openGroceries();

  await addItem("b".repeat(121));

  expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("b".repeat(121));
  expect(screen.getByText("That’s 1 character too long. The most is 120.")).toBeOnTheScreen();
});

test("an open name typed with another quantity offers that quantity", async () => {
  await openGroceries([{ quantity: "2" }]);

  await addItem("3 milk");
  await press("Make it 3");

  expect(getLabels()).toEqual(["Milk, 3"]);
});

test("Undo brings back the cleared items", async () => {
  await openGroceries([{ checked: true }]);
  await press("Clear ticked items");
  expect(getLabels()).toEqual([]);

  await press("Undo");

  expect(screen.getByRole("checkbox", { name: "Milk" })).toBeChecked();
});

test("a suggestion takes the typed quantity", async () => {
  await openGroceries([{ checked: true }]);
  await press("Clear ticked items");

  typeText("Add an item", "2 mi");
  await press("Add Milk");

  expect(getLabels()).toEqual(["Milk, 2"]);
});

test("checking one item of 500 renders none of the rows that stay on screen", async () => {
  await openGroceries(Array.from({ length: 500 }, (_, index) => ({ name: `Item ${index}` })));
  const previousLabels = getLabels();
  const getRenderedTitles = () => ui.Row.mock.calls.map(([{ title }]) => title);
  expect(getRenderedTitles()).toContain("Item 4");
  ui.Row.mockClear();

  await press("Item 3", "checkbox");

  expect(getLabels()).not.toContain("Item 3");
  expect(getRenderedTitles().filter((title) => previousLabels.includes(title))).toEqual([]);
});

test("renames a list", async () => {
  await renderApp();
  await press("Lists", "tab");
  await press("New list or note");
  await press(/Things to buy or pack/);
  typeText("List name", "Camping");
  await press("Create list");

  await press("More actions");
  await press(/Rename list/);
  typeText("List name", " Camping  trip ");
  await press("Save");

  expect(screen.getByRole("heading", { name: "Camping trip" })).toBeOnTheScreen();
});

describe("the scanner", () => {
  test("does not ask again about a code that stays in view", async () => {
    const { fakes } = await openGroceries();
    await press("Scan a barcode");
    await scanCode(fakes, "ean8", "96385074");
    await scanCode(fakes, "ean8", "96385074");
    typeText("Product name", "Mints");
    await press("Add to list");

    await scanCode(fakes, "ean8", "96385074");

    expect(screen.queryByLabelText("Product name")).toBeNull();
  });

  test("refuses a wrong check digit", async () => {
    const { fakes } = await openGroceries();
    await press("Scan a barcode");

    await scanCode(fakes, "ean8", "96385075");

    expect(screen.getByText("That barcode didn’t read properly. Try again.")).toBeOnTheScreen();
  });

  test("turns the torch on", async () => {
    const { fakes } = await openGroceries();
    await press("Scan a barcode");

    await press("Turn the torch on");

    expect(fakes.camera.preview.isTorchOn).toBe(true);
  });

  test("starts once the camera is allowed in the system's settings", async () => {
    const { fakes } = await openGroceries([], { prepare: ({ fakes }) => (fakes.camera.isGranted = false) });
    fakes.links.openSettings = async () => {
      fakes.lifecycle.setActive(false);
      fakes.camera.isGranted = true;
      fakes.lifecycle.setActive(true);
    };
    await press("Scan a barcode");

    await press("Open settings");

    expect(screen.getByTestId("camera-preview")).toBeOnTheScreen();
  });
});
