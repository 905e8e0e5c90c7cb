import type { Change, Schedule } from "@mantel/api";
import {
  createOrMergeRecord,
  createRecord,
  deriveId,
  type EventRecord,
  updateRecord,
  type WritableFields,
} from "@mantel/sync";

import { getDatePart, type IsoDate } from "../../common/dates";
import { type EventRecords, moveSchedule, truncateRecurrenceRule } from "../schedule/logic";

export type SeriesScope = "occurrence" | "following" | "all";

/** The fields that the editor writes. */
export type EventContent = Omit<WritableFields<"event">, "series_id" | "original_date">;

/** One occurrence of an event, by its start date in the event's own zone. */
export interface OccurrenceReference {
  event: EventRecord;
  date: IsoDate;
}

/** Returns the content of the event with its schedule moved to the occurrence. */
export function getOccurrenceContent({ event, date }: OccurrenceReference): EventContent {
  const { title, location, notes, participant_ids, reminders } = event;
  return { title, location, notes, participant_ids, reminders, schedule: moveSchedule(event.schedule, date) };
}

export function removeRecurrence(schedule: Schedule): Schedule {
  return { ...schedule, recurrence_rule: null };
}

/** At the first occurrence, "this and following" is the same as "all". */
export function isFirstOccurrence({ event, date }: OccurrenceReference): boolean {
  return date <= getDatePart(event.schedule.start);
}

export function getExclusionId(eventId: string, date: IsoDate): string {
  return deriveId("event_exclusion", eventId, date);
}

export function getSeparateEventId({ event, date }: OccurrenceReference): string {
  return deriveId("separate_event", event.id, date);
}

export function getFollowingSeriesId({ event, date }: OccurrenceReference): string {
  return deriveId("following_series", event.id, date);
}

export function excludeDate(eventId: string, date: IsoDate): Change {
  return createRecord("event_exclusion", getExclusionId(eventId, date), { event_id: eventId, date });
}

/** Returns the events that replace occurrences of a series, optionally only those from `fromDate` on. */
export function listSeparateEvents(
  records: EventRecords,
  seriesId: string,
  fromDate: IsoDate = "",
): EventRecord[] {
  return [...records.event.values()].filter(
    (event) => event.series_id === seriesId && (event.original_date ?? "") >= fromDate,
  );
}

/** Replaces an occurrence with a separate event. Two devices that do so offline write the same records. */
export function separateOccurrence(
  occurrence: OccurrenceReference,
  changedFields: Partial<EventContent> = {},
): Change[] {
  const { event, date } = occurrence;
  const content = getOccurrenceContent(occurrence);
  const schedule = removeRecurrence(changedFields.schedule ?? content.schedule);
  return [
    excludeDate(event.id, date),
    createOrMergeRecord(
      "event",
      getSeparateEventId(occurrence),
      { ...content, schedule, series_id: event.id, original_date: date },
      changedFields.schedule ? { ...changedFields, schedule } : changedFields,
    ),
  ];
}

/** Ends a series before the occurrence. */
export function truncateSeries({ event, date }: OccurrenceReference): Change {
  const { recurrence_rule: rule, start } = event.schedule;
  const recurrence_rule = rule && truncateRecurrenceRule(rule, start, date);
  return updateRecord(event, { schedule: { ...event.schedule, recurrence_rule } });
}
