import { type ListRecord, updateRecord } from "@mantel/sync";
import type { MenuItem } from "@mantel/ui";

import { useActiveHousehold, useServices } from "../session";
import { useMutate } from "../sync";

import type { AdditionContext } from "./listChanges";
import { strings } from "./strings";

/** Returns a function that reads the records when it is called, so that two quick additions see each other. */
export function useAdditionContext(): () => AdditionContext {
  const { engine, memberId } = useActiveHousehold();
  const { clock, createId } = useServices();
  return () => ({ records: engine.store.getState().records, memberId, now: clock.getTime(), createId });
}

export function usePinMenuItem(): (list: ListRecord) => MenuItem {
  const mutate = useMutate();
  return (list) => ({
    icon: list.pinned ? "bookmark" : "bookmark-outline",
    label: list.pinned ? strings.unpin : strings.pin,
    onPress: () => mutate([updateRecord(list, { pinned: !list.pinned })]),
  });
}
