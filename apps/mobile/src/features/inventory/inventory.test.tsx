import { colors } from "@mantel/theme";
import { act, screen } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp, settle, typeText } from "../../../test/renderApp";

const SYRUP = { id: "syrup", name: "Syrup", expiry: { date: "2027-03-31", precision: "day" } };

async function openMedicines(items = [], options = {}) {
  const app = await renderApp({
    changes: () => items.map((item) => buildChange("inventory_item", item)),
    ...options,
  });
  await press("More", "tab");
  await press(/^Inventory/);
  await press("Medicine", "tab");
  return app;
}

async function fillNewMedicine(expiry) {
  await press("Add a medicine");
  typeText("Name", " Eye  drops ");
  typeText("Expiry date", expiry);
}

const withPermission = (permission) => ({
  prepare: ({ fakes }) => (fakes.notifications.permission = permission),
});

test("saves a medicine with the month that its pack prints", async () => {
  const { serverRecords } = await openMedicines();

  await fillNewMedicine("EXP 11 2027");
  await press("One more");
  await press("Save");

  expect(serverRecords.listRecords("inventory_item")).toMatchObject([
    {
      name: "Eye drops",
      storage_location: "medicine",
      quantity: 2,
      expiry: { date: "2027-11-30", precision: "month" },
    },
  ]);
});

test("shows a typed date as the device's region reads it", async () => {
  await openMedicines([], {
    region: { countryCode: "US", timeZone: "America/New_York", uses24HourClock: false, firstWeekday: 0 },
  });

  await fillNewMedicine("06/07/27");

  expect(screen.getByText("June 7, 2027")).toBeOnTheScreen();
});

test("keeps an unreadable date and names the cause", async () => {
  await openMedicines();

  await fillNewMedicine("31.04.2027");
  await press("Save");

  expect(screen.getByText("There is no day 31: that month has 30 days.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue("31.04.2027");
});

test("refuses a quantity that is not a whole number", async () => {
  await openMedicines();

  await fillNewMedicine("");
  typeText("Quantity", "1.5");
  await press("Save");

  expect(screen.getByText("Type a whole number from 1 to 9999.")).toBeOnTheScreen();
});

test("changes the quantity from the row", async () => {
  const { serverRecords } = await openMedicines([SYRUP]);

  await press("One more: Syrup");

  expect(serverRecords.findFields("inventory_item", "syrup").quantity).toBe(2);
});

test("removes an item when its last one is taken, and restores it with Undo", async () => {
  const { serverRecords } = await openMedicines([SYRUP]);

  await press("Remove Syrup");
  expect(screen.getByText("No medicines yet")).toBeOnTheScreen();
  await press("Undo");

  expect(serverRecords.findFields("inventory_item", "syrup")).toMatchObject({ deleted: false, quantity: 1 });
});

test.each([
  ["2027-03-31T23:59+02:00", "31 March · Last day", colors.light.warning],
  ["2027-04-01T00:00+02:00", "Expired 31 March", colors.light.danger],
])("at %s shows %j in its urgency's color", async (time, text, color) => {
  const { fakes, runtime } = await openMedicines([SYRUP]);

  act(() => {
    fakes.clock.setTime(Date.parse(time));
    runtime.clock.refresh();
  });

  expect(screen.getByText(text)).toHaveStyle({ color });
});

test("gives the reason for the permission when a dated medicine is saved, and then notifies", async () => {
  const { fakes } = await openMedicines([], withPermission("undetermined"));

  await fillNewMedicine("12.04.2027");
  await press("Save");
  expect(screen.getByText("Hear before it expires?")).toBeOnTheScreen();
  await press("Continue");

  expect(fakes.notifications.delivered).toMatchObject([{ title: "Eye drops expires soon" }]);
});

test("does not ask for the permission again after Not now", async () => {
  await openMedicines([], withPermission("undetermined"));

  await fillNewMedicine("12.04.2027");
  await press("Save");
  await press("Not now");
  await fillNewMedicine("13.04.2027");
  await press("Save");

  expect(screen.queryByText("Hear before it expires?")).toBeNull();
});

test("leads to the settings when the permission is denied", async () => {
  const { fakes, runtime } = await openMedicines([SYRUP], withPermission("denied"));
  await act(runtime.flushEffects);

  await press(/^Expiry warnings are off/);

  expect(fakes.links.opened).toEqual(["settings"]);
});

test("opens the tapped medicine over another one, and keeps that draft", async () => {
  const { fakes } = await openMedicines([SYRUP, { id: "drops", name: "Drops" }]);
  await press(/^Syrup/);
  typeText("Name", "Fever syrup");

  act(() => fakes.notifications.tap("mantel://medicines/drops"));
  await settle();
  expect(screen.getByDisplayValue("Drops")).toBeOnTheScreen();
  await press("Close");

  expect(screen.getByDisplayValue("Fever syrup")).toBeOnTheScreen();
});

test("opens the Medicine tab for a notification of a removed medicine", async () => {
  await renderApp({ initialUrl: "mantel://medicines/removed" });

  expect(await screen.findByText("No medicines yet")).toBeOnTheScreen();
});
