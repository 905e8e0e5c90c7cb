import type { EventRecord, Records } from "@mantel/sync";

import { addDays, convertToDate, listDates } from "../../common/dates";
import {
  SNAPSHOT_VERSION,
  type SnapshotDay,
  type SnapshotEvent,
  type WidgetSnapshot,
} from "../../platform/widgets/types";
import { findMeal, type Slot } from "../meals/logic";
import { findMembers, getMemberTone } from "../members/logic";
import { groupOccurrencesByDate, listOccurrences } from "../schedule/logic";

const SNAPSHOT_DAY_COUNT = 14;
/** Time zones differ by up to 26 hours, so elsewhere the last day can end two dates later. */
const TRAILING_EVENT_DAY_COUNT = 2;
const MAX_NAME_LENGTH = 12;

/** Returns "Dani" or "Dani +2", short enough to leave the row to the title. */
function abbreviateNames([firstName, ...otherNames]: string[]): string {
  const letters = [...(firstName ?? "")];
  const name =
    letters.length > MAX_NAME_LENGTH
      ? `${letters.slice(0, MAX_NAME_LENGTH - 1).join("")}…`
      : letters.join("");
  return otherNames.length > 0 ? `${name} +${otherNames.length}` : name;
}

function describeEvent(records: Records, event: EventRecord): SnapshotEvent {
  const participants = findMembers(records.member, event.participant_ids);
  return {
    title: event.title,
    participants: abbreviateNames(participants.map((member) => member.display_name)),
    tone: getMemberTone(participants[0]),
  };
}

/**
 * Returns what the widgets need for 14 days from today, and for yesterday, which travel to the west can make
 * today again. It is the same all day.
 */
export function buildWidgetSnapshot(records: Records, now: number, timeZone: string): WidgetSnapshot {
  const today = convertToDate(now, timeZone);
  const range = { startDate: addDays(today, -1), endDate: addDays(today, SNAPSHOT_DAY_COUNT - 1) };
  const eventRange = { ...range, endDate: addDays(range.endDate, TRAILING_EVENT_DAY_COUNT) };
  const occurrences = listOccurrences(records, eventRange, timeZone);
  const allDayByDate = groupOccurrencesByDate(
    occurrences.filter(({ isAllDay }) => isAllDay),
    range,
  );

  const days: Record<string, SnapshotDay> = {};
  for (const date of listDates(range)) {
    const allDayEvents = (allDayByDate.get(date) ?? []).map(({ event }) => describeEvent(records, event));
    const getMealName = (slot: Slot): string | null => findMeal(records, date, slot)?.name ?? null;
    days[date] = { allDayEvents, lunch: getMealName("lunch"), dinner: getMealName("dinner") };
  }

  return {
    version: SNAPSHOT_VERSION,
    days,
    timedEvents: occurrences
      .filter(({ isAllDay }) => !isAllDay)
      .map(({ event, start, end }) => ({ ...describeEvent(records, event), startAt: start, endAt: end })),
  };
}
