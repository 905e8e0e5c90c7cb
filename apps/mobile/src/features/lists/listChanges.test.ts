import { buildRecord, buildRecords, NOW } from "../../../test/records";

import { editRow, planAddition } from "./listChanges";
import { getListRows, listOpenLists, listShoppingLists } from "./listRows";
import { listKnownNames, suggestNames } from "./suggestions";

const list = buildRecord("list");
const buildItem = (fields) => buildRecord("list_item", { list_id: list.id, added_by: "ana", ...fields });

function addEntries(items, entries) {
  const context = {
    records: buildRecords([list, ...items]),
    memberId: "ben",
    now: NOW,
    createId: () => "new",
  };
  return planAddition(list.id, entries, context);
}

test("points to the open row instead of adding its name again", () => {
  const { changes, duplicates } = addEntries([buildItem({ id: "milk" })], [{ name: "MILK", quantity: null }]);

  expect(changes).toEqual([]);
  expect(duplicates).toMatchObject([{ row: { id: "milk" } }]);
});

test("replaces a checked item with a new record", () => {
  const { changes } = addEntries(
    [buildItem({ id: "old", checked: true })],
    [{ name: "Milk", quantity: "2" }],
  );

  expect(changes).toMatchObject([
    { id: "old", fields: { deleted: true } },
    { id: "new", fields: { name: "Milk", quantity: "2", checked: false, added_by: "ben" } },
  ]);
});

test("adds up a name that one paste repeats", () => {
  const { changes } = addEntries(
    [],
    [
      { name: "Eggs", quantity: "2" },
      { name: "Egg", quantity: "1" },
    ],
  );

  expect(changes).toMatchObject([{ fields: { name: "Eggs", quantity: "3" } }]);
});

test("adds after an item from a device whose clock is ahead", () => {
  const { changes } = addEntries([buildItem({ position: NOW + 500 })], [{ name: "Tea", quantity: null }]);

  expect(changes).toMatchObject([{ fields: { position: NOW + 501 } }]);
});

test("a new quantity replaces the total of a merged row", () => {
  const records = buildRecords([
    list,
    buildItem({ id: "a", quantity: "2" }),
    buildItem({ id: "b", quantity: "3" }),
  ]);
  const [row] = getListRows(records.list_item, list.id).open;

  expect(editRow(row, { name: "Milk", quantity: "4" })).toMatchObject([
    { id: "a", fields: { quantity: "4" } },
    { id: "b", fields: { deleted: true } },
  ]);
});

test("lists pinned shopping lists first, and no notes", () => {
  const records = buildRecords([
    buildRecord("list", { name: "Bakery" }),
    buildRecord("list", { name: "Zoo trip", pinned: true }),
    buildRecord("list", { name: "Alarm code", kind: "note" }),
  ]);

  expect(listShoppingLists(records).map(({ name }) => name)).toEqual(["Zoo trip", "Bakery"]);
});

test("counts a list's open rows, and leaves out a list without any", () => {
  const items = [buildItem(), buildItem({ name: "milk" }), buildItem({ name: "Tea", checked: true })];

  expect(listOpenLists(buildRecords([list, buildRecord("list"), ...items]))).toEqual([
    { list, openCount: 1 },
  ]);
});

test("suggests bought items by frequency, and none that was deleted unchecked", () => {
  const deletedItems = [
    buildItem({ name: "Bread", checked: true }),
    buildItem({ name: "Peanut butter", checked: true }),
    buildItem({ name: "Peanut butter", checked: true }),
    buildItem({ name: "Rhubarb", checked: true }),
    buildItem({ name: "Btuter" }),
  ];
  const knownNames = listKnownNames(
    new Map(),
    new Map(deletedItems.map((item) => [item.id, item])),
    new Map(),
  );

  expect(suggestNames(knownNames, "B", new Set())).toEqual(["Peanut butter", "Bread"]);
});
