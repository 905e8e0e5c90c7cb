import {
  addDays,
  countDaysBetween,
  type DateRange,
  getMonthRange,
  getWeekRange,
  type IsoDate,
  MAX_DATE,
  MIN_DATE,
} from "../../common/dates";

export type CalendarView = "month" | "week" | "day";

const WEEK_LENGTH = 7;

/** Returns the month, week or day that contains `date`. */
export function getPeriodRange(view: CalendarView, date: IsoDate, firstWeekday: number): DateRange {
  if (view === "month") {
    return getMonthRange(date);
  }
  return view === "week" ? getWeekRange(date, firstWeekday) : { startDate: date, endDate: date };
}

/** As getPeriodRange, but a month includes the days of other months that complete its weeks. */
export function getVisibleRange(view: CalendarView, date: IsoDate, firstWeekday: number): DateRange {
  const range = getPeriodRange(view, date, firstWeekday);
  return view === "month"
    ? {
        startDate: getWeekRange(range.startDate, firstWeekday).startDate,
        endDate: getWeekRange(range.endDate, firstWeekday).endDate,
      }
    : range;
}

/** Returns a number that grows by one from each period to the next. */
export function getPeriodIndex(view: CalendarView, date: IsoDate, firstWeekday: number): number {
  if (view === "month") {
    return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  }
  const dayCount = countDaysBetween(MIN_DATE, getPeriodRange(view, date, firstWeekday).startDate);
  return view === "week" ? Math.floor(dayCount / WEEK_LENGTH) : dayCount;
}

export function splitIntoWeeks<Day>(days: readonly Day[]): Day[][] {
  return Array.from({ length: days.length / WEEK_LENGTH }, (_, index) =>
    days.slice(index * WEEK_LENGTH, (index + 1) * WEEK_LENGTH),
  );
}

export function isSameMonth(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** Returns the date to select `offset` periods from `date`: today if that period has it, else its first day. */
export function findAdjacentDate(
  view: CalendarView,
  date: IsoDate,
  offset: number,
  { today, firstWeekday }: { today: IsoDate; firstWeekday: number },
): IsoDate {
  const dayCount = offset * (view === "week" ? WEEK_LENGTH : 1);
  const { startDate, endDate } =
    view === "month"
      ? getMonthRange(date, offset)
      : getPeriodRange(view, addDays(date, dayCount), firstWeekday);
  if (startDate < MIN_DATE || startDate > MAX_DATE) {
    return date;
  }
  return today >= startDate && today <= endDate ? today : startDate;
}
