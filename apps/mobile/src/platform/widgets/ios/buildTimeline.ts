import { getOffsetMs, MINUTE_MS } from "../../../common/dates";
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
  /** The entry's instant and the offset that it was built for, as Date's getTimezoneOffset reports it. */
  zone: { instant: number; offsetMinutes: number };
}

export interface TimelineEntry {
  date: Date;
  props: IosWidgetProps;
}

type Layouts = Pick<IosWidgetProps, "small" | "medium">;

function createEntry({ now, formatter }: WidgetTime, layouts: Layouts): TimelineEntry {
  const zone = { instant: now, offsetMinutes: 0 - getOffsetMs(formatter.region.timeZone, now) / MINUTE_MS };
  return { date: new Date(now), props: { ...layouts, padding: WIDGET_PADDING, zone } };
}

function buildLayouts(name: WidgetName, source: WidgetSource, time: WidgetTime): Layouts {
  return {
    small: buildWidgetLayout(name, source, time, FAMILY_SIZES.small),
    medium: buildWidgetLayout(name, source, time, FAMILY_SIZES.medium),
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
    entries.push(createEntry(time, { small: layout }));
    time = { ...time, now: getLocalDay(time).endAt };
  }
  return entries;
}

function buildSnapshotTimeline(name: WidgetName, source: WidgetSource, start: WidgetTime): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let previousJson = "";
  let time = start;
  for (;;) {
    const layouts = buildLayouts(name, source, time);
    const json = JSON.stringify(layouts);
    if (json !== previousJson) {
      entries.push(createEntry(time, layouts));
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
export function buildTimeline(name: WidgetName, source: WidgetSource, start: WidgetTime): TimelineEntry[] {
  if (name === "DateWidget") {
    return buildDateTimeline(start);
  }
  // The end of an event changes nothing in the meal widget.
  const isEventFree = name === "MealWidget" && typeof source !== "string";
  return buildSnapshotTimeline(name, isEventFree ? { ...source, timedEvents: [] } : source, start);
}
