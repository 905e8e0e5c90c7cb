import type { Change, RecordType } from "@mantel/api";
import isEqual from "fast-deep-equal";
import { v5 as createNameBasedUuid } from "uuid";

import type { FieldsOf, RecordMetadata, Records } from "./records";

type ServerField =
  "deleted" | "created_by" | "user_id" | "joined_at" | "removed_at" | "owner_id" | "invite_code";

export type WritableFields<Type extends RecordType> = Omit<FieldsOf<Type>, ServerField>;

type RecordKey<Type extends RecordType> = Pick<RecordMetadata<Type>, "type" | "id">;

// Part of the stored format: another namespace would give existing natural keys new ids.
const ID_NAMESPACE = "7c0f6d1e-52b4-4a86-9d3b-5e1a8f0c2b47";

/** Returns the id of a record with a natural key, which is the same on every device. */
export function deriveId(...naturalKey: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(naturalKey), ID_NAMESPACE);
}

export function createRecord<Type extends RecordType>(
  type: Type,
  id: string,
  fields: WritableFields<Type>,
): Change {
  return createOrMergeRecord(type, id, fields, fields);
}

/**
 * Creates a record that another device may also create. `fields` is the user's input and always
 * applies; the rest of `allFields` applies only if this change creates or undeletes the record.
 */
export function createOrMergeRecord<Type extends RecordType>(
  type: Type,
  id: string,
  allFields: WritableFields<Type>,
  fields: Partial<WritableFields<Type>>,
): Change {
  const defaults = Object.fromEntries(Object.entries(allFields).filter(([name]) => !(name in fields)));
  return { type, id, fields: { ...fields, deleted: false }, defaults } as Change;
}

/** Returns the entries of `fields` that differ from `original`. */
export function getChangedFields<Fields extends object>(original: object, fields: Fields): Partial<Fields> {
  const originalValues = original as Record<string, unknown>;
  const entries = Object.entries(fields).filter(([name, value]) => !isEqual(value, originalValues[name]));
  return Object.fromEntries(entries) as Partial<Fields>;
}

/**
 * Changes the fields that differ from `original`. An editor passes the record as it was when the
 * editor opened, so that saving leaves another member's concurrent edit of other fields intact.
 */
export function updateRecord<Type extends RecordType>(
  original: RecordKey<Type>,
  fields: NoInfer<Partial<WritableFields<Type>>>,
): Change {
  return { type: original.type, id: original.id, fields: getChangedFields(original, fields) } as Change;
}

export function deleteRecord({ type, id }: RecordKey<RecordType>): Change {
  return { type, id, fields: { deleted: true } };
}

export function restoreRecord({ type, id }: RecordKey<RecordType>): Change {
  return { type, id, fields: { deleted: false } };
}

/** Returns the changes that put every record that `changes` touches back as it is in `records`. */
export function invertChanges(changes: readonly Change[], records: Records): Change[] {
  return changes.map((change) => {
    const previous: Record<string, unknown> | undefined = records[change.type].get(change.id);
    const fields = Object.fromEntries(Object.keys(change.fields).map((name) => [name, previous?.[name]]));
    return previous ? ({ type: change.type, id: change.id, fields } as Change) : deleteRecord(change);
  });
}
