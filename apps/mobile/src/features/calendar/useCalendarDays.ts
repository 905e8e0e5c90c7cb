import { useMemo } from "react";

import { useEventRecords } from "../schedule";
import { useFormatter } from "../session";

import { type CalendarDay, type CalendarSelection, listCalendarDays } from "./calendarDays";
import { getVisibleRange } from "./periods";
import { useHolidays } from "./useHolidays";

export function useCalendarDays({ view, date, memberId }: CalendarSelection): CalendarDay[] {
  const records = useEventRecords();
  const { timeZone, firstWeekday } = useFormatter().region;
  const { startDate, endDate } = getVisibleRange(view, date, firstWeekday);
  const holidayNames = useHolidays({ startDate, endDate });
  return useMemo(
    () => listCalendarDays(records, { startDate, endDate }, { memberId, holidayNames, timeZone }),
    [records, startDate, endDate, memberId, holidayNames, timeZone],
  );
}
