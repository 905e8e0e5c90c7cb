import { showToast } from "@mantel/ui";

import { commonStrings } from "../../common/strings";
import { useActiveHousehold } from "../session";

import type { OccurrenceReference } from "./series";
import { listDeletionScopes, planDeletion } from "./seriesDeletion";
import { strings } from "./strings";
import { useScopeChoice } from "./useScopeChoice";

/** Returns a function that deletes with Undo. It calls `onDelete` first, once the user has chosen a scope. */
export function useEventDeletion(): (occurrence: OccurrenceReference, onDelete: () => void) => void {
  const { engine } = useActiveHousehold();
  const chooseScope = useScopeChoice();
  return ({ event, date }, onDelete) => {
    const scopes = listDeletionScopes(engine.store.getState().records, { event, date });
    chooseScope({ title: strings.scope.deleteTitle, scopes, date }, (scope) => {
      // A sync may have changed the series while the user chose.
      const { records } = engine.store.getState();
      const occurrence = { event: records.event.get(event.id) ?? event, date };
      const { changes, undoChanges } = planDeletion(records, occurrence, scope);
      onDelete();
      engine.mutate(changes);
      showToast(strings.delete.done(event.title), {
        label: commonStrings.undo,
        onPress: () => engine.mutate(undoChanges),
      });
    });
  };
}
