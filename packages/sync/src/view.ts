import type { RecordUpdate } from "./overlay";
import {
  EMPTY_RECORDS,
  type HiddenRecords,
  PARENT_REFERENCES,
  type Records,
  type StoredRecord,
} from "./records";

export interface RecordsView {
  records: Records;
  hiddenRecords: HiddenRecords;
}

export const EMPTY_VIEW: RecordsView = { records: EMPTY_RECORDS, hiddenRecords: EMPTY_RECORDS };

type Table = Map<string, StoredRecord>;

/** A set of tables that copies each one before its first write. */
class CopyOnWriteTables {
  readonly tables: Record<string, Table | undefined>;
  hasChanged = false;

  constructor(private readonly originals: object) {
    this.tables = { ...originals };
  }

  /** Sets or, without `record`, removes an entry. A type that has no table is ignored. */
  write(type: string, id: string, record: StoredRecord | undefined): void {
    let table = this.tables[type];
    if (!table || table.get(id) === record) {
      return;
    }
    if (table === (this.originals as Record<string, Table>)[type]) {
      table = this.tables[type] = new Map(table);
      this.hasChanged = true;
    }
    if (record) {
      table.set(id, record);
    } else {
      table.delete(id);
    }
  }
}

/** Returns `view` with `updates` applied. Tables and records that they do not affect keep their identity. */
export function updateView(view: RecordsView, updates: readonly RecordUpdate[]): RecordsView {
  const visible = new CopyOnWriteTables(view.records);
  const hidden = new CopyOnWriteTables(view.hiddenRecords);

  function writeRecord(type: string, id: string, record: StoredRecord | undefined, isVisible: boolean): void {
    visible.write(type, id, isVisible ? record : undefined);
    hidden.write(type, id, isVisible ? undefined : record);
  }

  for (const { reference, record } of updates) {
    writeRecord(reference.type, reference.id, record, record?.deleted === false);
  }

  for (const { childType, field, parentType } of PARENT_REFERENCES) {
    const hasParent = (record: StoredRecord): boolean =>
      !record[field] || visible.tables[parentType]?.has(record[field] as string) === true;
    const hasVisibilityChanged = ({ reference: { type, id } }: RecordUpdate): boolean =>
      type === parentType && view.records[parentType].has(id) !== visible.tables[parentType]?.has(id);
    // Most edits show or hide no parent, and then only the updated records need checking.
    const children = updates.some(hasVisibilityChanged)
      ? [...(hidden.tables[childType]?.values() ?? []), ...(visible.tables[childType]?.values() ?? [])]
      : updates.flatMap(({ record }) => (record?.type === childType ? record : []));
    for (const record of children) {
      writeRecord(childType, record.id, record, !record.deleted && hasParent(record));
    }
  }

  return {
    records: visible.hasChanged ? (visible.tables as unknown as Records) : view.records,
    hiddenRecords: hidden.tables as unknown as HiddenRecords,
  };
}

/** Returns the view of `records` alone. */
export function createView(records: readonly StoredRecord[]): RecordsView {
  return updateView(
    EMPTY_VIEW,
    records.map((record) => ({ reference: record, record })),
  );
}
