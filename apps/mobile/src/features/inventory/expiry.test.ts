import { buildRecord, buildRecords, formatter, TODAY } from "../../../test/records";

import { describeExpiry, getExpiryStatus, listExpiringMedicines, listItems } from "./expiry";

const buildItem = (name, date, storage_location = "medicine") =>
  buildRecord("inventory_item", { name, storage_location, expiry: date && { date, precision: "day" } });

const table = buildRecords([
  buildItem("Plasters", null),
  buildItem("In 31 days", "2027-04-23"),
  buildItem("In 30 days", "2027-04-22"),
  buildItem("Expired", "2027-03-14"),
  buildItem("Soup", "2027-03-24", "freezer"),
]).inventory_item;

test("sorts a location by expiry, with undated items last", () => {
  expect(listItems(table, "medicine").map(({ name }) => name)).toEqual([
    "Expired",
    "In 30 days",
    "In 31 days",
    "Plasters",
  ]);
});

test("lists the medicines that have expired or expire within 30 days", () => {
  expect(listExpiringMedicines(table, TODAY).map(({ name }) => name)).toEqual(["Expired", "In 30 days"]);
});

test.each([
  ["2027-02-28", "valid"],
  ["2027-03-01", "expiring"],
  ["2027-03-31", "expiring"],
  ["2027-04-01", "expired"],
])("on %s, an expiry of 31 March is %s", (today, expected) => {
  expect(getExpiryStatus({ date: "2027-03-31", precision: "month" }, today)).toBe(expected);
});

test.each([
  ["2027-03-14", "day", "Expired 14 March"],
  ["2026-03-14", "day", "Expired 14 March 2026"],
  ["2027-03-23", "day", "23 March · Last day"],
  ["2027-03-24", "day", "24 March · 1 day left"],
  ["2027-03-31", "month", "March 2027 · 8 days left"],
  ["2027-11-30", "month", "November 2027"],
])("describes %s with %s precision as %j", (date, precision, expected) => {
  expect(describeExpiry({ date, precision }, TODAY, formatter)).toBe(expected);
});
