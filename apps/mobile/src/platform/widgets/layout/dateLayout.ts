import { textSizes } from "@mantel/theme";
import { format } from "date-fns";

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
export function buildDateLayout(now: Date, size: WidgetSize): WidgetLayout {
  const availableHeight = getContentHeight(size) - HEADER_HEIGHT - textSizes.bodySmall.lineHeight - 1;
  const dayNumberSize = Math.min(MAX_DAY_NUMBER_SIZE, Math.floor(availableHeight / LINE_HEIGHT_RATIO));
  const weekday = createText(format(now, size.width >= MIN_WIDTH_FOR_FULL_WEEKDAY ? "EEEE" : "EEE"), {
    font: "bold",
    size: textSizes.body.fontSize,
    color: getRoleColor("primary"),
  });
  return {
    background: getRoleColor("surface"),
    url: CALENDAR_URL,
    label: format(now, "EEEE d MMMM"),
    children: [
      { type: "row", height: HEADER_HEIGHT, gap: 0, children: [weekday] },
      { type: "spacer" },
      createText(format(now, "d"), { font: "serif", size: dayNumberSize }),
      createText(format(now, "MMMM"), { color: getRoleColor("textMuted") }),
    ],
  };
}
