import { addDays, startOfDay } from "date-fns";

import { buildWidgetLayout } from "../layout/buildWidgetLayout";
import { buildMessageLayout, HOME_URL } from "../layout/messageLayout";
import { WIDGET_PADDING, type WidgetLayout } from "../layout/nodes";
import { getNextChange } from "../selectDay";
import { strings } from "../strings";
import type { WidgetName, WidgetSource } from "../types";

/** The smallest size of each family among the iPhones that the app supports. */
export const FAMILY_SIZES = { small: { width: 148, height: 148 }, medium: { width: 321, height: 148 } };
const TIMELINE_DAY_COUNT = 60;
/** WidgetKit renders every entry at once within 30 MB. Past this count, only midnights get an entry. */
const MAX_INTRADAY_ENTRY_COUNT = 100;

export interface IosWidgetProps {
  small: WidgetLayout;
  medium: WidgetLayout;
  padding: typeof WIDGET_PADDING;
}

export interface TimelineEntry {
  date: Date;
  props: IosWidgetProps;
}

function buildProps(name: WidgetName, source: WidgetSource, date: Date): IosWidgetProps {
  return {
    small: buildWidgetLayout(name, source, date, FAMILY_SIZES.small),
    medium: buildWidgetLayout(name, source, date, FAMILY_SIZES.medium),
    padding: WIDGET_PADDING,
  };
}

/** WidgetKit keeps showing the last entry, so the date widget ends with a message and never a wrong date. */
function buildExpiredDateProps(): IosWidgetProps {
  const layout = buildMessageLayout({
    header: { type: "spacer" },
    heading: strings.today,
    message: strings.outOfDate,
    url: HOME_URL,
    size: FAMILY_SIZES.small,
  });
  return { small: layout, medium: layout, padding: WIDGET_PADDING };
}

/** Returns an entry for `now`, and one for each later instant at which the widget's content changes. */
export function buildTimeline(name: WidgetName, source: WidgetSource, now: Date): TimelineEntry[] {
  const end = startOfDay(addDays(now, TIMELINE_DAY_COUNT));
  const entries: TimelineEntry[] = [];
  let previousJson = "";
  let date = now;
  while (date < end) {
    const props = buildProps(name, source, date);
    const json = JSON.stringify(props);
    if (json !== previousJson) entries.push({ date, props });
    previousJson = json;
    const hasRoom = name !== "DateWidget" && entries.length < MAX_INTRADAY_ENTRY_COUNT;
    date = hasRoom ? getNextChange(source, date) : startOfDay(addDays(date, 1));
  }
  if (name === "DateWidget") entries.push({ date: end, props: buildExpiredDateProps() });
  return entries;
}
