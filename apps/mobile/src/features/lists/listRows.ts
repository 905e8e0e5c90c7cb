import type { ListItemRecord, ListRecord, Records } from "@mantel/sync";

import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits, compareNames } from "../../common/text";

import { combineQuantities } from "./amounts";
import { getNameKey } from "./parseLine";

/** One line of a list. It has several items when devices added the same name while offline. */
export interface ListRow {
  id: string;
  nameKey: string;
  name: string;
  quantity: string | null;
  isChecked: boolean;
  authorIds: string[];
  items: ListItemRecord[];
}

export interface ListRows {
  open: ListRow[];
  checked: ListRow[];
}

export interface OpenList {
  list: ListRecord;
  openCount: number;
}

type ItemTable = Records["list_item"];

export const getRecordNameKey = memoizeByIdentity((record: { name: string }) => getNameKey(record.name));

/** By first item, so that a row keeps its identity until one of its items changes. */
const rowCache = new WeakMap<ListItemRecord, ListRow>();

function buildRow(items: ListItemRecord[]): ListRow {
  const first = items[0]!;
  const cachedRow = rowCache.get(first);
  if (
    cachedRow?.items.length === items.length &&
    cachedRow.items.every((item, index) => item === items[index])
  ) {
    return cachedRow;
  }
  const quantity = combineQuantities(items.map((item) => item.quantity));
  const row = {
    id: first.id,
    nameKey: getRecordNameKey(first),
    name: first.name,
    quantity,
    isChecked: first.checked,
    authorIds: [...new Set(items.map((item) => item.added_by))],
    items,
  };
  rowCache.set(first, row);
  return row;
}

export function groupByKey<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

function buildRows(items: ListItemRecord[]): ListRow[] {
  items.sort((first, second) => first.position - second.position || compareCodeUnits(first.id, second.id));
  return [...groupByKey(items, getRecordNameKey).values()].map(buildRow);
}

const getItemsByList = memoizeByIdentity((items: ItemTable) =>
  groupByKey(items.values(), (item) => item.list_id),
);

const getRowsOfItems = memoizeByIdentity((items: ListItemRecord[]): ListRows => ({
  open: buildRows(items.filter((item) => !item.checked)),
  checked: buildRows(items.filter((item) => item.checked)),
}));

const NO_ITEMS: ListItemRecord[] = [];

/** Returns a list's rows in the order in which they were added. Memoized. */
export function getListRows(items: ItemTable, listId: string): ListRows {
  return getRowsOfItems(getItemsByList(items).get(listId) ?? NO_ITEMS);
}

const sortLists = memoizeByIdentity((lists: Records["list"]) => {
  const sortedLists = [...lists.values()].sort(
    (first, second) => Number(second.pinned) - Number(first.pinned) || compareNames(first.name, second.name),
  );
  return {
    shopping: sortedLists.filter(({ kind }) => kind === "shopping"),
    notes: sortedLists.filter(({ kind }) => kind === "note"),
  };
});

/** Returns the shopping lists, pinned first and then by name. */
export function listShoppingLists(records: Pick<Records, "list">): ListRecord[] {
  return sortLists(records.list).shopping;
}

export function listNotes(records: Pick<Records, "list">): ListRecord[] {
  return sortLists(records.list).notes;
}

const getOpenLists = memoizeByIdentity((list: Records["list"]) =>
  memoizeByIdentity((items: ItemTable): OpenList[] => {
    const openItems = groupByKey(
      [...items.values()].filter((item) => !item.checked),
      (item) => item.list_id,
    );
    return listShoppingLists({ list })
      .map((list) => ({ list, openCount: new Set(openItems.get(list.id)?.map(getRecordNameKey)).size }))
      .filter(({ openCount }) => openCount > 0);
  }),
);

/** Returns the shopping lists that have open rows. Memoized. */
export function listOpenLists(records: Pick<Records, "list" | "list_item">): OpenList[] {
  return getOpenLists(records.list)(records.list_item);
}
