import type { Change } from "@mantel/api";
import { deleteRecord, type EventRecord, restoreRecord } from "@mantel/sync";

import { getDatePart, type IsoDate } from "../../common/dates";
import { type EventRecords, getDateLister, isExcluded, searchDates } from "../schedule/logic";

import {
  excludeDate,
  getExclusionId,
  isFirstOccurrence,
  listSeparateEvents,
  type OccurrenceReference,
  type SeriesScope,
  truncateSeries,
} from "./series";

export interface Deletion {
  changes: Change[];
  undoChanges: Change[];
}

/** Returns the occurrence of a series that `occurrence` is or replaces, or undefined outside any series. */
function findSeriesOccurrence(
  records: EventRecords,
  occurrence: OccurrenceReference,
): OccurrenceReference | undefined {
  const { series_id, original_date } = occurrence.event;
  const event = series_id ? records.event.get(series_id) : occurrence.event;
  return event?.schedule.recurrence_rule ? { event, date: original_date ?? occurrence.date } : undefined;
}

/** Returns the scopes to choose from, or none for an event outside any series. */
export function listDeletionScopes(records: EventRecords, occurrence: OccurrenceReference): SeriesScope[] {
  const seriesOccurrence = findSeriesOccurrence(records, occurrence);
  if (!seriesOccurrence) {
    return [];
  }
  return isFirstOccurrence(seriesOccurrence) ? ["occurrence", "all"] : ["occurrence", "following", "all"];
}

function deleteEvents(events: readonly EventRecord[]): Deletion {
  return { changes: events.map(deleteRecord), undoChanges: events.map(restoreRecord) };
}

export function hasRemainingOccurrence(
  records: EventRecords,
  series: EventRecord,
  isKept: (date: IsoDate) => boolean,
): boolean {
  const isShown = (date: IsoDate): boolean => isKept(date) && !isExcluded(records, series, date);
  return (
    searchDates(getDateLister(series.schedule), getDatePart(series.schedule.start), 1, isShown) !==
      undefined || listSeparateEvents(records, series.id).some((event) => isKept(event.original_date ?? ""))
  );
}

/** Deleting a series hides its separate events and exclusions, since it is their parent. */
export function planDeletion(
  records: EventRecords,
  occurrence: OccurrenceReference,
  scope: SeriesScope,
): Deletion {
  const seriesOccurrence = findSeriesOccurrence(records, occurrence);
  if (!seriesOccurrence || (scope === "occurrence" && occurrence.event.series_id)) {
    return deleteEvents([occurrence.event]);
  }
  const { event: series, date } = seriesOccurrence;
  const isKept = (other: IsoDate): boolean => (scope === "occurrence" ? other !== date : other < date);
  if (scope === "all" || !hasRemainingOccurrence(records, series, isKept)) {
    return deleteEvents([series]);
  }
  if (scope === "occurrence") {
    const undoChange = deleteRecord({ type: "event_exclusion", id: getExclusionId(series.id, date) });
    return { changes: [excludeDate(series.id, date)], undoChanges: [undoChange] };
  }
  const { changes, undoChanges } = deleteEvents(listSeparateEvents(records, series.id, date));
  return {
    changes: [truncateSeries(seriesOccurrence), ...changes],
    undoChanges: [{ type: "event", id: series.id, fields: { schedule: series.schedule } }, ...undoChanges],
  };
}
