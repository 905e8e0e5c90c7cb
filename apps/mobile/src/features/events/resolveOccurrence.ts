import type { IsoDate } from "../../common/dates";
import {
  type EventRecords,
  findOccurrence,
  findRelevantOccurrence,
  isExcluded,
  type Occurrence,
} from "../schedule/logic";

import { getFollowingSeriesId, listSeparateEvents } from "./series";

/** A route's or link's reference to an occurrence, which may have been edited since. */
export interface OccurrenceAddress {
  eventId: string;
  date?: IsoDate;
}

/** Returns what stands for the addressed occurrence now, or undefined if it was deleted. */
export function resolveOccurrence(
  records: EventRecords,
  { eventId, date }: OccurrenceAddress,
  today: IsoDate,
  timeZone: string,
): Occurrence | undefined {
  const event = records.event.get(eventId);
  if (!event || !date) {
    return event && findRelevantOccurrence(records, event, today, timeZone);
  }
  const occurrence = findOccurrence(event, date, timeZone);
  if (occurrence && !isExcluded(records, event, date)) {
    return occurrence;
  }
  const replacement = occurrence
    ? listSeparateEvents(records, event.id).find((other) => other.original_date === date)
    : (records.event.get(getFollowingSeriesId({ event, date })) ?? event);
  return replacement && findRelevantOccurrence(records, replacement, date, timeZone);
}
