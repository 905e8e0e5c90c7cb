import { buildWidgetLayout } from "../layout/buildWidgetLayout";
import { buildDateLayout } from "../layout/dateLayout";
import { buildMessageLayout, HOME_URL } from "../layout/messageLayout";
import { WIDGET_PADDING, type WidgetLayout } from "../layout/nodes";
import { getNextChange, selectDay } from "../selectDay";
import { strings } from "../strings";
import type { WidgetName, WidgetSource } from "../types";
import { getLocalDay, type WidgetTime } from "../widgetTime";

/** The smallest size of each family among the iPhones that the app supports. */
export const FAMILY_SIZES = { small: { width: 148, height: 148 }, medium: { width: 321, height: 148 } };
const DATE_DAY_COUNT = 60;
/** WidgetKit renders every entry at once within 30 MB. Past this count, only midnights get an entry. */
const MAX_INTRADAY_ENTRY_COUNT = 40;

export interface IosWidgetProps {
  small: WidgetLayout;
  /** Absent for a widget that has only the small family. */
  medium?: WidgetLayout;
  padding: typeof WIDGET_PADDING;
}

export interface TimelineEntry {
  date: Date;
  props: IosWidgetProps;
}

function buildProps(name: WidgetName, source: WidgetSource, time: WidgetTime): IosWidgetProps {
  return {
    small: buildWidgetLayout(name, source, time, FAMILY_SIZES.small),
    medium: buildWidgetLayout(name, source, time, FAMILY_SIZES.medium),
    padding: WIDGET_PADDING,
  };
}

/** WidgetKit keeps showing the last entry, so the date widget ends with a message and never a wrong date. */
function buildDateTimeline(start: WidgetTime): TimelineEntry[] {
  const size = FAMILY_SIZES.small;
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
    const layout = dayOffset < DATE_DAY_COUNT ? buildDateLayout(time, size) : expiredLayout;
    entries.push({ date: new Date(time.now), props: { small: layout, padding: WIDGET_PADDING } });
    time = { ...time, now: getLocalDay(time).endAt };
  }
  return entries;
}

function buildSnapshotTimeline(name: WidgetName, source: WidgetSource, start: WidgetTime): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let previousJson = "";
  let time = start;
  for (;;) {
    const props = buildProps(name, source, time);
    const json = JSON.stringify(props);
    if (json !== previousJson) entries.push({ date: new Date(time.now), props });
    previousJson = json;
    // The signed-out and out-of-date states last until the next snapshot.
    if (typeof selectDay(source, time) === "string") return entries;
    const now =
      entries.length < MAX_INTRADAY_ENTRY_COUNT ? getNextChange(source, time) : getLocalDay(time).endAt;
    time = { ...time, now };
  }
}

/** Returns an entry for `start`, and one for each later instant at which the widget's content changes. */
export function buildTimeline(name: WidgetName, source: WidgetSource, start: WidgetTime): TimelineEntry[] {
  if (name === "DateWidget") return buildDateTimeline(start);
  // The end of an event changes nothing in the meal widget.
  const isEventFree = name === "MealWidget" && typeof source !== "string";
  return buildSnapshotTimeline(name, isEventFree ? { ...source, timedEvents: [] } : source, start);
}
