import { addDays, convertToDate, convertToInstant, type IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";

/**
 * The instant that a widget shows, and the region in which it is read. Widgets never use Date's local
 * time, because Hermes keeps the zone in which its process started.
 */
export interface WidgetTime {
  /** Epoch milliseconds. */
  now: number;
  formatter: Formatter;
}

/** The instants are epoch milliseconds, and `endAt` is the start of the next day. */
export interface LocalDay {
  date: IsoDate;
  timeZone: string;
  startAt: number;
  lunchEndAt: number;
  endAt: number;
}

const LUNCH_END_TIME = "14:00";

// Zone conversions are slow, and a timeline asks for the same day many times in a row.
let cachedDay: LocalDay | undefined;

export function getLocalDay({ now, formatter }: WidgetTime): LocalDay {
  const { timeZone } = formatter.region;
  if (cachedDay?.timeZone === timeZone && cachedDay.startAt <= now && now < cachedDay.endAt) {
    return cachedDay;
  }
  const date = convertToDate(now, timeZone);
  cachedDay = {
    date,
    timeZone,
    startAt: convertToInstant(date, timeZone),
    lunchEndAt: convertToInstant(`${date}T${LUNCH_END_TIME}`, timeZone),
    endAt: convertToInstant(addDays(date, 1), timeZone),
  };
  return cachedDay;
}
