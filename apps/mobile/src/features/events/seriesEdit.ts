import type { Change, Schedule } from "@mantel/api";
import {
  createOrMergeRecord,
  deleteRecord,
  deriveId,
  type EventRecord,
  getChangedFields,
  updateRecord,
} from "@mantel/sync";

import { addDays, countDaysBetween, getDatePart, type IsoDate } from "../../common/dates";
import {
  advanceRecurrenceRule,
  alignRecurrenceRule,
  type EventRecords,
  findSeriesStart,
  formatRecurrence,
  getDateLister,
  includesDate,
  keepLastOccurrence,
  listExcludedDates,
  moveSchedule,
  parseRecurrence,
  searchDates,
} from "../schedule/logic";

import {
  type EventContent,
  excludeDate,
  getFollowingSeriesId,
  getOccurrenceContent,
  getSeparateEventId,
  isFirstOccurrence,
  listSeparateEvents,
  type OccurrenceReference,
  removeRecurrence,
  separateOccurrence,
  type SeriesScope,
  truncateSeries,
} from "./series";
import { hasRemainingOccurrence } from "./seriesDeletion";

export interface EventEdit extends OccurrenceReference {
  /** Only what the user changed, so that another member's concurrent edit of other fields stands. */
  changedFields: Partial<EventContent>;
}

export interface EditPlan {
  changes: Change[];
  /** Where the edited occurrence is afterwards. */
  eventId: string;
  date: IsoDate;
  /** Cancelled or replaced dates that have no counterpart in the edited series, which therefore fills the gap. */
  restoredDates: IsoDate[];
}

function getEditedSchedule(edit: EventEdit): Schedule {
  return edit.changedFields.schedule ?? getOccurrenceContent(edit).schedule;
}

function getEditedDate(edit: EventEdit): IsoDate {
  return getDatePart(getEditedSchedule(edit).start);
}

function countMovedDays(edit: EventEdit): number {
  return countDaysBetween(edit.date, getEditedDate(edit));
}

/** A rule that only followed a moved start does not count as changed. */
function hasChangedRule(edit: EventEdit): boolean {
  const rule = edit.event.schedule.recurrence_rule;
  const alignedRule = rule && alignRecurrenceRule(rule, edit.date, getEditedDate(edit));
  return getEditedSchedule(edit).recurrence_rule !== alignedRule;
}

/** Returns the scopes that the edit can apply to. With a single one, there is nothing to ask. */
export function listEditScopes(edit: EventEdit): SeriesScope[] {
  if (!edit.event.schedule.recurrence_rule) {
    return ["all"];
  }
  const seriesScopes: SeriesScope[] = isFirstOccurrence(edit) ? ["all"] : ["following", "all"];
  return hasChangedRule(edit) ? seriesScopes : ["occurrence", ...seriesScopes];
}

function getEditedRule(edit: EventEdit): string | null {
  const rule = getEditedSchedule(edit).recurrence_rule;
  return rule && !hasChangedRule(edit)
    ? keepLastOccurrence(rule, edit.event.schedule, countMovedDays(edit))
    : rule;
}

function buildWholeSchedule(edit: EventEdit): Schedule {
  const schedule = { ...getEditedSchedule(edit), recurrence_rule: getEditedRule(edit) };
  if (!schedule.recurrence_rule || isFirstOccurrence(edit)) {
    return schedule;
  }
  const previousStartDate = getDatePart(edit.event.schedule.start);
  return moveSchedule(
    schedule,
    findSeriesStart(schedule.recurrence_rule, getEditedDate(edit), previousStartDate, countMovedDays(edit)),
  );
}

/** An unchanged COUNT counts from the start of the whole series, so the new series takes what is left of it. */
function buildFollowingSchedule(edit: EventEdit): Schedule {
  const { recurrence_rule: previousRule, start } = edit.event.schedule;
  const schedule = { ...getEditedSchedule(edit), recurrence_rule: getEditedRule(edit) };
  const recurrence = parseRecurrence(schedule.recurrence_rule ?? "", schedule.start);
  if (
    !previousRule ||
    !recurrence?.count ||
    recurrence.count !== parseRecurrence(previousRule, start)?.count
  ) {
    return schedule;
  }
  const count = parseRecurrence(advanceRecurrenceRule(previousRule, start, edit.date), start)?.count ?? null;
  return { ...schedule, recurrence_rule: formatRecurrence({ ...recurrence, count }) };
}

/** The series that holds the edited occurrences afterwards. */
interface EditedSeries {
  id: string;
  schedule: Schedule;
  /** The first date of the previous series that it takes over. */
  fromDate: IsoDate;
}

/** Returns the occurrence of `series` that stands for the previous one on `date`, if there is one. */
function findCounterpart(edit: EventEdit, series: EditedSeries, date: IsoDate): IsoDate | undefined {
  const listDates = getDateLister(series.schedule);
  return [date, addDays(date, countMovedDays(edit))].find((candidate) => includesDate(listDates, candidate));
}

/** A separate event follows the edit in each field in which it still equalled its series. */
function updateSeparateEvent(edit: EventEdit, series: EditedSeries, event: EventRecord): Change {
  const previousDate = event.original_date ?? edit.date;
  const date = findCounterpart(edit, series, previousDate);
  const inherited = getOccurrenceContent({ event: edit.event, date: previousDate });
  const ownFields = getChangedFields(event, { ...inherited, schedule: removeRecurrence(inherited.schedule) });
  const schedule = date ? removeRecurrence(moveSchedule(series.schedule, date)) : event.schedule;
  const followedFields = Object.entries({ ...edit.changedFields, schedule }).filter(
    ([name]) => !(name in ownFields),
  );
  return updateRecord(event, {
    ...Object.fromEntries(followedFields),
    ...(series.schedule.recurrence_rule
      ? { series_id: series.id, original_date: date ?? previousDate }
      : { series_id: null, original_date: null }),
  });
}

/** Carries the exclusions and separate events of the previous series over to `series`. */
function planSeries(
  records: EventRecords,
  edit: EventEdit,
  series: EditedSeries,
  seriesChanges: Change[],
): EditPlan {
  const existingDates = new Set(listExcludedDates(records, series.id));
  const exclusionChanges: Change[] = [];
  const restoredDates: IsoDate[] = [];
  const excludedDates = listExcludedDates(records, edit.event.id).filter(
    (date) => date >= series.fromDate && includesDate(getDateLister(edit.event.schedule), date),
  );
  for (const date of series.schedule.recurrence_rule ? excludedDates : []) {
    const counterpart = findCounterpart(edit, series, date);
    if (!counterpart && searchDates(getDateLister(series.schedule), date, 1)) {
      restoredDates.push(date);
    } else if (counterpart && !existingDates.has(counterpart)) {
      exclusionChanges.push(excludeDate(series.id, counterpart));
    }
  }
  const separateChanges = listSeparateEvents(records, edit.event.id, series.fromDate).map((event) =>
    updateSeparateEvent(edit, series, event),
  );
  const changes = [...seriesChanges, ...exclusionChanges, ...separateChanges].filter(
    (change) => Object.keys(change.fields).length > 0,
  );
  return { changes, eventId: series.id, date: getEditedDate(edit), restoredDates };
}

/** A series that was split on this date and then extended again must not overwrite the earlier split. */
function findUnusedSeriesId(records: EventRecords, { event, date }: OccurrenceReference): string {
  const wasSplit = !includesDate(getDateLister(event.schedule), date);
  let id = getFollowingSeriesId({ event, date });
  while (!wasSplit && records.event.has(id)) {
    id = deriveId("following_series", id);
  }
  return id;
}

export function planEdit(records: EventRecords, edit: EventEdit, scope: SeriesScope): EditPlan {
  const { event, changedFields } = edit;
  const result = { eventId: event.id, date: getEditedDate(edit), restoredDates: [] };
  if (!event.schedule.recurrence_rule) {
    return { ...result, changes: [updateRecord(event, changedFields)] };
  }
  if (scope === "occurrence") {
    return { ...result, eventId: getSeparateEventId(edit), changes: separateOccurrence(edit, changedFields) };
  }
  if (scope === "all" || isFirstOccurrence(edit)) {
    const schedule = changedFields.schedule ? buildWholeSchedule(edit) : event.schedule;
    return planSeries(records, edit, { id: event.id, schedule, fromDate: "" }, [
      updateRecord(event, { ...changedFields, schedule }),
    ]);
  }
  const id = findUnusedSeriesId(records, edit);
  const schedule = buildFollowingSchedule(edit);
  const allFields = { ...getOccurrenceContent(edit), schedule, series_id: null, original_date: null };
  const fields = changedFields.schedule ? { ...changedFields, schedule } : changedFields;
  const currentSchedule = changedFields.schedule ? schedule : (records.event.get(id)?.schedule ?? schedule);
  return planSeries(records, edit, { id, schedule: currentSchedule, fromDate: edit.date }, [
    hasRemainingOccurrence(records, event, (date) => date < edit.date)
      ? truncateSeries(edit)
      : deleteRecord(event),
    createOrMergeRecord("event", id, allFields, fields),
  ]);
}
