// The entry point of the script that the iOS widget extension runs in JavaScriptCore, with the app closed.
// Neither it nor its imports can use React Native.
import { Formatter } from "../../../common/formatter";
import type { WidgetName } from "../types";

import { buildTimeline, type TimelineEntry } from "./buildTimeline";
import { parseStoredProps, type StoredProps } from "./storedProps";

/** Built by createRequest in SnapshotTimeline.swift, from the device's current settings. */
export interface TimelineRequest {
  name: WidgetName;
  storedProps: Partial<StoredProps>;
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
  /** "" if the device has none. */
  countryCode: string;
  uses24HourClock: boolean;
  /** The widget's size, in points. */
  width: number;
  height: number;
}

export function buildEntries(request: TimelineRequest): TimelineEntry[] {
  const { name, storedProps, now, timeZone, countryCode, uses24HourClock, width, height } = request;
  // No widget shows a week, so the first weekday has no effect.
  const formatter = new Formatter({ timeZone, countryCode, uses24HourClock, firstWeekday: 1 });
  return buildTimeline(name, parseStoredProps(storedProps), { now, formatter }, { width, height });
}
