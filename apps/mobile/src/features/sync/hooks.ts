import { type Change, NETWORK_ERROR_CODE, type RecordType } from "@mantel/api";
import {
  createRecord,
  deleteRecord,
  type HouseholdRecord,
  type MemberRecord,
  type RecordMetadata,
  type RecordOf,
  type Records,
  restoreRecord,
  type SyncState,
  updateRecord,
  type WritableFields,
} from "@mantel/sync";
import { showToast } from "@mantel/ui";
import { useCallback } from "react";
import { useStore } from "zustand";

import { commonStrings } from "../../common/strings";
import { useActiveHousehold, useServices } from "../session";

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useActiveHousehold().engine.store, select);
}

/** Renders again on any change. Prefer useTable or useRecord where they suffice. */
export function useRecords(): Records {
  return useSyncState((state) => state.records);
}

export function useTable<Type extends RecordType>(type: Type): Records[Type] {
  return useSyncState((state) => state.records[type]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useSyncState((state) => (id ? state.records[type].get(id) : undefined));
}

function useRequiredRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> {
  const record = useRecord(type, id);
  if (!record) {
    throw new Error(`The replica has no ${type} with id=${id}`);
  }
  return record;
}

export function useHousehold(): HouseholdRecord {
  return useRequiredRecord("household", useActiveHousehold().householdId);
}

export function useCurrentMember(): MemberRecord {
  return useRequiredRecord("member", useActiveHousehold().memberId);
}

export function useIsOwner(): boolean {
  return useHousehold().owner_id === useActiveHousehold().memberId;
}

/** Whether the latest attempt to reach the server failed for lack of a connection. */
export function useIsOffline(): boolean {
  return useSyncState((state) => state.failureCode === NETWORK_ERROR_CODE);
}

/** Returns a stable function that applies changes at once and queues them as one mutation. */
export function useMutate(): (changes: readonly Change[]) => void {
  const { engine } = useActiveHousehold();
  return useCallback((changes) => engine.mutate(changes), [engine]);
}

/** Returns an editor's save: it creates a record, or updates `original` and restores it if it was deleted meanwhile. */
export function useRecordSaver<Type extends RecordType>(
  type: Type,
): (original: RecordOf<Type> | undefined, fields: WritableFields<Type>) => void {
  const { engine } = useActiveHousehold();
  const { createId } = useServices();
  return (original, fields) => {
    if (!original) {
      engine.mutate([createRecord(type, createId(), fields)]);
      return;
    }
    const update = updateRecord<Type>(original, fields);
    const isDeleted = !engine.store.getState().records[type].has(original.id);
    engine.mutate(isDeleted ? [update, restoreRecord(original)] : [update]);
  };
}

type RecordKey = Pick<RecordMetadata<RecordType>, "type" | "id">;

/** Returns a stable function that deletes records and shows `message` with Undo. */
export function useDeleteWithUndo(): (records: readonly RecordKey[], message: string) => void {
  const mutate = useMutate();
  return useCallback(
    (records, message) => {
      mutate(records.map(deleteRecord));
      showToast(message, { label: commonStrings.undo, onPress: () => mutate(records.map(restoreRecord)) });
    },
    [mutate],
  );
}
