import { buildWidgetLayout } from "../layout/buildWidgetLayout";
import { buildDateLayout } from "../layout/dateLayout";
import { buildMessageLayout, HOME_URL } from "../layout/messageLayout";
import { WIDGET_PADDING, type WidgetLayout, type WidgetSize } from "../layout/nodes";
import { getNextChange, selectDay } from "../selectDay";
import { strings } from "../strings";
import type { WidgetName, WidgetSource } from "../types";
import { getLocalDay, type WidgetTime } from "../widgetTime";

const DATE_DAY_COUNT = 14;
/** WidgetKit renders every entry at once within 30 MB. Past this count, only midnights get an entry. */
const MAX_INTRADAY_ENTRY_COUNT = 40;

export interface IosWidgetProps {
  layout: WidgetLayout;
  padding: typeof WIDGET_PADDING;
}

export interface TimelineEntry {
  /** Epoch milliseconds. */
  timestamp: number;
  props: IosWidgetProps;
}

function createEntry({ now }: WidgetTime, layout: WidgetLayout): TimelineEntry {
  return { timestamp: now, props: { layout, padding: WIDGET_PADDING } };
}

/** WidgetKit keeps showing the last entry, so the date widget ends with a message and never a wrong date. */
function buildDateTimeline(start: WidgetTime, size: WidgetSize): TimelineEntry[] {
  const header = { type: "spacer" } as const;
  const expiredLayout = buildMessageLayout({
    header,
    heading: strings.today,
    message: strings.outOfDate,
    url: HOME_URL,
    size,
  });
  const entries: TimelineEntry[] = [];
  let time = start;
  for (let dayOffset = 0; dayOffset <= DATE_DAY_COUNT; dayOffset++) {
    entries.push(createEntry(time, dayOffset < DATE_DAY_COUNT ? buildDateLayout(time, size) : expiredLayout));
    time = { ...time, now: getLocalDay(time).endAt };
  }
  return entries;
}

function buildSnapshotTimeline(
  name: WidgetName,
  source: WidgetSource,
  start: WidgetTime,
  size: WidgetSize,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let previousJson = "";
  let time = start;
  for (;;) {
    const layout = buildWidgetLayout(name, source, time, size);
    const json = JSON.stringify(layout);
    if (json !== previousJson) {
      entries.push(createEntry(time, layout));
    }
    previousJson = json;
    // The signed-out and out-of-date states last until the next snapshot.
    if (typeof selectDay(source, time) === "string") {
      return entries;
    }
    const now =
      entries.length < MAX_INTRADAY_ENTRY_COUNT ? getNextChange(source, time) : getLocalDay(time).endAt;
    time = { ...time, now };
  }
}

/** Returns an entry for `start`, and one for each later instant at which the widget's content changes. */
export function buildTimeline(
  name: WidgetName,
  source: WidgetSource,
  start: WidgetTime,
  size: WidgetSize,
): TimelineEntry[] {
  if (name === "DateWidget") {
    return buildDateTimeline(start, size);
  }
  // The end of an event changes nothing in the meal widget.
  const isEventFree = name === "MealWidget" && typeof source !== "string";
  return buildSnapshotTimeline(name, isEventFree ? { ...source, timedEvents: [] } : source, start, size);
}
