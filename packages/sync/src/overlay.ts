import type { Change, Mutation } from "@mantel/api";

import type { RecordReference, StoredRecord } from "./records";

function getKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

/** Returns the fields that the server sets when it creates a record. */
function getServerFields(change: Change, mutation: Mutation, memberId: string): object {
  if (change.type === "event") {
    return { created_by: memberId };
  }
  return change.type === "member" ? { user_id: null, joined_at: mutation.updated_at, removed_at: null } : {};
}

function hasContent(record: StoredRecord | undefined): record is StoredRecord {
  const metadataKeyCount = 5;
  return record !== undefined && Object.keys(record).length > metadataKeyCount;
}

function applyChange(
  record: StoredRecord | undefined,
  change: Change,
  mutation: Mutation,
  memberId: string,
): StoredRecord | undefined {
  // Only a creating change has `defaults`. Any other would leave a record with missing fields.
  if (!hasContent(record) && !change.defaults) {
    return record;
  }
  return {
    deleted: false,
    ...(hasContent(record) ? record : getServerFields(change, mutation, memberId)),
    ...(record && !record.deleted ? {} : change.defaults),
    ...change.fields,
    type: change.type,
    id: change.id,
    changed_at: Date.parse(mutation.updated_at),
    changed_by: memberId,
  };
}

export interface RecordUpdate {
  reference: RecordReference;
  record: StoredRecord | undefined;
}

/** Returns each of `references` as the user sees it: the replica's record with `mutations` applied. */
export function applyMutations(
  references: readonly RecordReference[],
  getReplicaRecord: (reference: RecordReference) => StoredRecord | undefined,
  mutations: readonly Mutation[],
  memberId: string,
): RecordUpdate[] {
  const updates = new Map<string, RecordUpdate>();
  for (const reference of references) {
    updates.set(getKey(reference), { reference, record: getReplicaRecord(reference) });
  }
  for (const mutation of mutations) {
    for (const change of mutation.changes) {
      const update = updates.get(getKey(change));
      if (update) {
        update.record = applyChange(update.record, change, mutation, memberId);
      }
    }
  }
  return [...updates.values()];
}
