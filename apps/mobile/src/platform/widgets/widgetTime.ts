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

export function getLocalDate({ now, formatter }: WidgetTime): IsoDate {
  return convertToDate(now, formatter.region.timeZone);
}

/** Returns the start of the local day that is `dayOffset` days after `time`. */
export function getDayStart(time: WidgetTime, dayOffset: number): number {
  return convertToInstant(addDays(getLocalDate(time), dayOffset), time.formatter.region.timeZone);
}
