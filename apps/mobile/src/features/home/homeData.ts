import type { InventoryItemRecord, Records, TaskRecord } from "@mantel/sync";

import { addDays, convertToDate, type IsoDate, MINUTE_MS } from "../../common/dates";
import { listExpiringMedicines } from "../inventory/logic";
import { listOpenLists } from "../lists/logic";
import { listMeals, type Meal } from "../meals/logic";
import { groupOccurrencesByDate, listOccurrences, type Occurrence } from "../schedule/logic";
import { listRemainingTasks } from "../tasks/logic";

import { strings } from "./strings";

export interface AgendaEntry {
  occurrence: Occurrence;
  emphasis?: "next" | "finished";
  note?: string;
}

export interface HomeData {
  today: IsoDate;
  tomorrow: IsoDate;
  todayEntries: AgendaEntry[];
  tomorrowEntries: AgendaEntry[];
  meals: Meal[];
  tasks: TaskRecord[];
  medicines: InventoryItemRecord[];
  openLists: ReturnType<typeof listOpenLists>;
}

/** Highlights the next event to start or, if there is none, one in progress. */
function describeProgress(occurrences: Occurrence[], now: number): AgendaEntry[] {
  const unfinished = occurrences.filter(
    ({ isAllDay, start, end }) => !isAllDay && (end > now || start >= now),
  );
  const next = unfinished.find(({ start }) => start >= now) ?? unfinished.at(-1);
  return occurrences.map((occurrence) => {
    if (occurrence.isAllDay) {
      return { occurrence };
    }
    if (!unfinished.includes(occurrence)) {
      return { occurrence, emphasis: "finished", note: strings.finished };
    }
    const emphasis = occurrence === next ? "next" : undefined;
    if (occurrence.start <= now) {
      return { occurrence, emphasis, note: strings.inProgress };
    }
    return {
      occurrence,
      emphasis,
      note: emphasis && strings.startsIn(Math.ceil((occurrence.start - now) / MINUTE_MS)),
    };
  });
}

export function buildHomeData(records: Records, memberId: string, now: number, timeZone: string): HomeData {
  const today = convertToDate(now, timeZone);
  const tomorrow = addDays(today, 1);
  const range = { startDate: today, endDate: tomorrow };
  const occurrencesByDate = groupOccurrencesByDate(listOccurrences(records, range, timeZone), range);
  return {
    today,
    tomorrow,
    todayEntries: describeProgress(occurrencesByDate.get(today) ?? [], now),
    tomorrowEntries: (occurrencesByDate.get(tomorrow) ?? []).map((occurrence) => ({ occurrence })),
    meals: listMeals(records, today),
    tasks: listRemainingTasks(records, memberId, today),
    medicines: listExpiringMedicines(records.inventory_item, today),
    openLists: listOpenLists(records),
  };
}

export function countRemaining({ tasks, medicines, openLists }: HomeData): number {
  return tasks.length + medicines.length + openLists.length;
}
