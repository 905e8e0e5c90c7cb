import { limits, type Reminder, type Schedule } from "@mantel/api";

import {
  convertToLocalDateTime,
  formatWallClock,
  getDatePart,
  HOUR_MS,
  type IsoDate,
  type LocalDateTime,
  MAX_DATE,
  MIN_DATE,
  parseWallClock,
} from "../../common/dates";
import { cleanLine, cleanText } from "../../common/text";
import type { FieldErrors } from "../../common/useEditor";
import { checkLength, checkRequiredText } from "../../common/validation";
import { alignRecurrenceRule, countSpannedDays, MAX_REPEATING_DAY_COUNT } from "../schedule/logic";

import type { EventContent } from "./series";
import { strings } from "./strings";

const DEFAULT_HOUR = 9;
const LAST_HOUR = 23;

/** The editor's state. It keeps its times and zone while `isAllDay` is on, so that turning it off restores them. */
export interface EventDraft {
  title: string;
  isAllDay: boolean;
  start: LocalDateTime;
  end: LocalDateTime;
  timeZone: string;
  /** The rule as it was chosen for `startDate`, so that moving the start and back restores it. */
  recurrence: { rule: string; startDate: IsoDate } | null;
  location: string;
  notes: string;
  participantIds: string[];
  reminders: Reminder[];
}

export interface DraftPreset {
  start?: IsoDate | LocalDateTime;
  participantId?: string;
}

function getHourStart(date: IsoDate, hour: number): LocalDateTime {
  return formatWallClock(parseWallClock(date) + hour * HOUR_MS);
}

/** Starts at the preset time, else at the next full hour if the date is today, else in the morning. */
export function createDraft(preset: DraftPreset, now: number, timeZone: string): EventDraft {
  const localNow = convertToLocalDateTime(now, timeZone);
  const date = getDatePart(preset.start ?? localNow);
  const nextHour = Math.min(Number(localNow.slice(11, 13)) + 1, LAST_HOUR);
  const defaultStart = getHourStart(date, date === getDatePart(localNow) ? nextHour : DEFAULT_HOUR);
  const start = preset.start?.includes("T") ? preset.start : defaultStart;
  return {
    title: "",
    isAllDay: false,
    start,
    end: formatWallClock(parseWallClock(start) + HOUR_MS),
    timeZone,
    recurrence: null,
    location: "",
    notes: "",
    participantIds: preset.participantId ? [preset.participantId] : [],
    reminders: [],
  };
}

export function convertToDraft(content: EventContent, deviceTimeZone: string): EventDraft {
  const { all_day, start, end, time_zone, recurrence_rule } = content.schedule;
  return {
    title: content.title,
    isAllDay: all_day,
    start: all_day ? getHourStart(start, DEFAULT_HOUR) : start,
    end: all_day ? getHourStart(end, DEFAULT_HOUR + 1) : end,
    timeZone: time_zone ?? deviceTimeZone,
    recurrence: recurrence_rule ? { rule: recurrence_rule, startDate: getDatePart(start) } : null,
    location: content.location ?? "",
    notes: content.notes ?? "",
    participantIds: content.participant_ids,
    reminders: content.reminders,
  };
}

export function getDraftSchedule({ isAllDay, start, end, timeZone, recurrence }: EventDraft): Schedule {
  return {
    all_day: isAllDay,
    start: isAllDay ? getDatePart(start) : start,
    end: isAllDay ? getDatePart(end) : end,
    time_zone: isAllDay ? null : timeZone,
    recurrence_rule:
      recurrence && alignRecurrenceRule(recurrence.rule, recurrence.startDate, getDatePart(start)),
  };
}

export function convertToContent(draft: EventDraft): EventContent {
  return {
    title: cleanLine(draft.title),
    schedule: getDraftSchedule(draft),
    location: cleanLine(draft.location) || null,
    notes: cleanText(draft.notes) || null,
    participant_ids: draft.participantIds,
    reminders: draft.reminders,
  };
}

/** The end follows the start. An end that was before the start stays, since the user is correcting that. */
export function moveDraftStart(draft: EventDraft, start: LocalDateTime): Pick<EventDraft, "start" | "end"> {
  const duration = parseWallClock(draft.end) - parseWallClock(draft.start);
  return { start, end: duration < 0 ? draft.end : formatWallClock(parseWallClock(start) + duration) };
}

export function checkSchedule(schedule: Schedule): string | undefined {
  if (schedule.end < schedule.start) {
    return strings.errors.endBeforeStart;
  }
  if (schedule.start < MIN_DATE || getDatePart(schedule.end) > MAX_DATE) {
    return strings.errors.yearOutOfRange;
  }
  const isTooLong = schedule.recurrence_rule !== null && countSpannedDays(schedule) > MAX_REPEATING_DAY_COUNT;
  return isTooLong ? strings.errors.tooLongToRepeat : undefined;
}

export function validateDraft(draft: EventDraft): FieldErrors<EventDraft> {
  const content = convertToContent(draft);
  const { title, location, notes, reminders } = limits.EventFields;
  return {
    title: checkRequiredText(content.title, title, strings.errors.missingTitle),
    end: checkSchedule(content.schedule),
    location: checkLength(content.location ?? "", location),
    notes: checkLength(content.notes ?? "", notes),
    reminders:
      content.reminders.length > reminders.maxItems
        ? strings.errors.tooManyReminders(reminders.maxItems)
        : undefined,
  };
}
