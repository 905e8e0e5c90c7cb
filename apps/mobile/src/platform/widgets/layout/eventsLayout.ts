import { spacing, textSizes } from "@mantel/theme";

import { selectDay, type WidgetDay } from "../selectDay";
import { strings } from "../strings";
import type { SnapshotEvent, WidgetSource } from "../types";
import { getLocalDay, type WidgetTime } from "../widgetTime";

import { CALENDAR_URL } from "./dateLayout";
import { buildMessageLayout, HOME_URL } from "./messageLayout";
import {
  createText,
  getContentHeight,
  getRoleColor,
  getToneColor,
  type WidgetLayout,
  type WidgetNode,
  type WidgetSize,
} from "./nodes";

const MAX_EVENT_COUNT = 4;
const HEADING_HEIGHT = 31;
const ROW_HEIGHT = { min: 22, max: 30 };
const MIN_WIDE_WIDTH = 240;

interface EventRow extends SnapshotEvent {
  time: string;
}

function listEventRows(day: WidgetDay, time: WidgetTime, maxCount: number): EventRow[] {
  const dayStart = getLocalDay(time).startAt;
  const allDayRows = day.allDayEvents.slice(0, maxCount).map((event) => ({ ...event, time: strings.allDay }));
  const timedRows = day.remainingEvents.slice(0, maxCount - allDayRows.length).map((event) => ({
    ...event,
    time: event.startAt < dayStart ? strings.ongoing : time.formatter.formatTime(event.startAt),
  }));
  return [...allDayRows, ...timedRows];
}

function buildHeader(hiddenCount: number, isWide: boolean): WidgetNode {
  const heading = createText(strings.today, {
    font: "serif",
    size: textSizes.heading.fontSize,
    width: "fill",
  });
  const more = createText(isWide ? strings.more(hiddenCount) : `+${hiddenCount}`, {
    color: getRoleColor("textMuted"),
  });
  return {
    type: "row",
    height: HEADING_HEIGHT,
    gap: spacing.xs,
    children: hiddenCount ? [heading, more] : [heading],
  };
}

function buildEventRow(row: EventRow, height: number, isWide: boolean, uses24HourClock: boolean): WidgetNode {
  const size = isWide ? textSizes.bodySmall.fontSize : textSizes.caption.fontSize;
  const color = getRoleColor("textMuted");
  // The widest labels are "All day" and "10:30 am".
  const timeWidth = Math.ceil(size * (uses24HourClock ? 3.4 : 4.5));
  const children: WidgetNode[] = [
    { type: "bar", width: 4, height: 18, color: getToneColor(row.tone) },
    createText(row.time, { font: "bold", size, color, width: timeWidth }),
    createText(row.title, { font: "bold", size, width: "fill" }),
  ];
  if (isWide && row.participants) {
    children.push(createText(row.participants, { font: "bold", size: textSizes.caption.fontSize, color }));
  }
  return { type: "row", height, gap: isWide ? spacing.sm : spacing.xs, children };
}

export function buildEventsLayout(source: WidgetSource, time: WidgetTime, size: WidgetSize): WidgetLayout {
  const isWide = size.width >= MIN_WIDE_WIDTH;
  const frame = { header: buildHeader(0, isWide), heading: strings.today, size };
  const day = selectDay(source, time);
  if (typeof day === "string") {
    return buildMessageLayout({ ...frame, message: strings[day], url: HOME_URL });
  }

  const eventCount = day.allDayEvents.length + day.remainingEvents.length;
  if (eventCount === 0) {
    const message = day.hasFinishedEvents ? strings.noMoreEvents : strings.noEvents;
    return buildMessageLayout({ ...frame, message, url: CALENDAR_URL });
  }

  const availableHeight = getContentHeight(size) - HEADING_HEIGHT;
  const capacity = Math.max(1, Math.min(MAX_EVENT_COUNT, Math.floor(availableHeight / ROW_HEIGHT.min)));
  const rowHeight = Math.min(ROW_HEIGHT.max, Math.floor(availableHeight / capacity));
  const visibleRows = listEventRows(day, time, capacity);
  const hiddenCount = eventCount - visibleRows.length;
  return {
    background: getRoleColor("surface"),
    url: CALENDAR_URL,
    label: [
      strings.today,
      ...visibleRows.map((row) => [row.time, row.title, row.participants].filter(Boolean).join(", ")),
      ...(hiddenCount ? [strings.more(hiddenCount)] : []),
    ].join(". "),
    children: [
      buildHeader(hiddenCount, isWide),
      ...visibleRows.map((row) =>
        buildEventRow(row, rowHeight, isWide, time.formatter.region.uses24HourClock),
      ),
      { type: "spacer" },
    ],
  };
}
