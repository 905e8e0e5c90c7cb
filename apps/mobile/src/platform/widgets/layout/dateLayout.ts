import { textSizes } from "@mantel/theme";

import { getLocalDay, type WidgetTime } from "../widgetTime";

import {
  createText,
  getContentHeight,
  getRoleColor,
  HEADER_HEIGHT,
  LINE_HEIGHT_RATIO,
  type WidgetLayout,
  type WidgetSize,
} from "./nodes";

export const CALENDAR_URL = "mantel://calendar";
const MAX_DAY_NUMBER_SIZE = 64;
const MIN_WIDTH_FOR_FULL_WEEKDAY = 124;

/** Needs no snapshot, so the date is right while signed out too. */
export function buildDateLayout(time: WidgetTime, size: WidgetSize): WidgetLayout {
  const { formatter } = time;
  const { date } = getLocalDay(time);
  const availableHeight = getContentHeight(size) - HEADER_HEIGHT - textSizes.bodySmall.lineHeight - 1;
  const dayNumberSize = Math.min(MAX_DAY_NUMBER_SIZE, Math.floor(availableHeight / LINE_HEIGHT_RATIO));
  const weekday = createText(
    formatter.formatDate(date, size.width >= MIN_WIDTH_FOR_FULL_WEEKDAY ? "weekday" : "shortWeekday"),
    {
      font: "bold",
      size: textSizes.body.fontSize,
      color: getRoleColor("primary"),
    },
  );
  return {
    background: getRoleColor("surface"),
    url: CALENDAR_URL,
    label: formatter.formatDate(date, "full"),
    children: [
      { type: "row", height: HEADER_HEIGHT, gap: 0, children: [weekday] },
      { type: "spacer" },
      createText(String(Number(date.slice(8))), { font: "serif", size: dayNumberSize }),
      createText(formatter.formatDate(date, "month"), { color: getRoleColor("textMuted") }),
    ],
  };
}
