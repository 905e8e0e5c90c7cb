import { createRecord, getChangedFields, restoreRecord } from "@mantel/sync";
import { useOverlays } from "@mantel/ui";

import { getDatePart, type IsoDate } from "../../common/dates";
import { useActiveHousehold, useFormatter, useServices } from "../session";

import type { OccurrenceAddress } from "./resolveOccurrence";
import {
  type EventContent,
  getOccurrenceContent,
  type OccurrenceReference,
  type SeriesScope,
} from "./series";
import { type EventEdit, listEditScopes, planEdit } from "./seriesEdit";
import { strings } from "./strings";
import { useScopeChoice } from "./useScopeChoice";

const MAX_NAMED_DATE_COUNT = 3;

type OnSaved = (address: OccurrenceAddress) => void;

/**
 * Returns a function that saves the editor's content, after any question that a series needs.
 * `original` is the occurrence as it was when the editor opened, or undefined for a new event.
 */
export function useEventSave(
  original: OccurrenceReference | undefined,
): (content: EventContent, onSaved: OnSaved) => void {
  const { createId } = useServices();
  const { engine } = useActiveHousehold();
  const { confirm } = useOverlays();
  const formatter = useFormatter();
  const chooseScope = useScopeChoice();

  function createEvent(content: EventContent, onSaved: OnSaved): void {
    const eventId = createId();
    engine.mutate([createRecord("event", eventId, { ...content, series_id: null, original_date: null })]);
    onSaved({ eventId, date: getDatePart(content.schedule.start) });
  }

  function confirmRestoredDates(dates: IsoDate[]): Promise<boolean> {
    const names = dates.slice(0, MAX_NAMED_DATE_COUNT).map((date) => formatter.formatDate(date, "dayMonth"));
    return confirm({
      title: strings.scope.restoreTitle,
      message: strings.scope.restoreMessage(names, dates.length - names.length),
      confirmLabel: strings.scope.restoreConfirm,
      cancelLabel: strings.scope.restoreCancel,
    });
  }

  async function applyEdit(edit: EventEdit, scope: SeriesScope, onSaved: OnSaved): Promise<void> {
    const { records } = engine.store.getState();
    const current = records.event.get(edit.event.id);
    const { changes, restoredDates, eventId, date } = planEdit(
      records,
      { ...edit, event: current ?? edit.event },
      scope,
    );
    if (restoredDates.length === 0 || (await confirmRestoredDates(restoredDates))) {
      engine.mutate(current ? changes : [restoreRecord(edit.event), ...changes]);
      onSaved({ eventId, date });
    }
  }

  return (content, onSaved) => {
    const events = engine.store.getState().records.event;
    // A separate event stays hidden while its series is deleted, so only a new event can bring it back.
    if (!original || (original.event.series_id && !events.has(original.event.id))) {
      createEvent(content, onSaved);
      return;
    }
    const edit = { ...original, changedFields: getChangedFields(getOccurrenceContent(original), content) };
    const hasChanges = Object.keys(edit.changedFields).length > 0;
    chooseScope(
      { title: strings.scope.editTitle, scopes: hasChanges ? listEditScopes(edit) : [], date: edit.date },
      (scope) => void applyEdit(edit, scope, onSaved),
    );
  };
}
