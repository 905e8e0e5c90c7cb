import { type Change, limits } from "@mantel/api";
import { createRecord, deleteRecord, deriveId, type Records, updateRecord } from "@mantel/sync";

import { combineQuantities, formatQuantity } from "./amounts";
import { getListRows, groupByKey, type ListRow } from "./listRows";
import { getNameKey, parseLine } from "./parseLine";

export interface ListEntry {
  name: string;
  quantity: string | null;
  barcode?: string;
}

export interface AdditionContext {
  records: Pick<Records, "list_item">;
  memberId: string;
  now: number;
  createId: () => string;
}

export interface Addition {
  changes: Change[];
  addedIds: string[];
  /** The entries that were left out because their name is already open. */
  duplicates: { entry: ListEntry; row: ListRow }[];
}

/** Capitalises the first letter, unless the first word has its own capitals, as "iPad" does. */
export function capitalizeName(name: string): string {
  return /^\S*[A-Z]/.test(name) ? name : name.charAt(0).toUpperCase() + name.slice(1);
}

export function splitLines(text: string): string[] {
  return text.split(/[\r\n\u2028\u2029]+/);
}

/** Returns an entry for each line of typed or pasted text that is not blank. */
export function parseListEntries(text: string): ListEntry[] {
  return splitLines(text)
    .map(parseLine)
    .filter(({ name }) => /[^-–—*\s]/.test(name))
    .map(({ name, amount }) => ({ name: capitalizeName(name), quantity: amount && formatQuantity(amount) }));
}

/** Returns a change that creates an open item, whatever the list already holds. */
export function createListItem(
  listId: string,
  entry: ListEntry,
  position: number,
  { memberId, createId }: AdditionContext,
): Change {
  return createRecord("list_item", createId(), {
    list_id: listId,
    name: entry.name,
    quantity: entry.quantity?.slice(0, limits.ListItemFields.quantity.maxLength) ?? null,
    barcode: entry.barcode ?? null,
    checked: false,
    added_by: memberId,
    position,
  });
}

/**
 * Adds `entries` to a list. A name that is already open is not added again. A checked one is replaced
 * by a new record, so that another device that clears checked items offline cannot delete the request.
 */
export function planAddition(
  listId: string,
  entries: readonly ListEntry[],
  context: AdditionContext,
): Addition {
  const { open, checked } = getListRows(context.records.list_item, listId);
  const rows = new Map([...checked, ...open].map((row) => [row.nameKey, row]));
  // Another device's clock may be ahead of this one's.
  const firstPosition = open.reduce(
    (position, { items }) => Math.max(position, items[0]!.position + 1),
    Math.floor(context.now),
  );
  const addition: Addition = { changes: [], addedIds: [], duplicates: [] };

  for (const [nameKey, group] of groupByKey(entries, ({ name }) => getNameKey(name))) {
    const entry = { ...group[0]!, quantity: combineQuantities(group.map(({ quantity }) => quantity)) };
    const row = rows.get(nameKey);
    if (row && !row.isChecked) {
      addition.duplicates.push({ entry, row });
    } else {
      const change = createListItem(listId, entry, firstPosition + addition.addedIds.length, context);
      addition.changes.push(...(row?.items.map(deleteRecord) ?? []), change);
      addition.addedIds.push(change.id);
    }
  }
  return addition;
}

export function setRowChecked(row: ListRow, checked: boolean): Change[] {
  return row.items.map((item) => updateRecord(item, { checked }));
}

/** A new quantity is the row's total, so it leaves only the first of the row's items. */
export function editRow(row: ListRow, { name, quantity }: ListEntry): Change[] {
  if (quantity === row.quantity) {
    return row.items.map((item) => updateRecord(item, { name }));
  }
  return row.items.map((item, index) =>
    index === 0 ? updateRecord(item, { name, quantity }) : deleteRecord(item),
  );
}

export function createShoppingList(listId: string, name: string): Change {
  return createRecord("list", listId, { name, kind: "shopping", body: null, pinned: false });
}

export function findProductName(products: Records["product_code"], barcode: string): string | undefined {
  return products.get(deriveId("product_code", barcode))?.name;
}

export function nameProduct(barcode: string, name: string): Change {
  return createRecord("product_code", deriveId("product_code", barcode), { barcode, name });
}
