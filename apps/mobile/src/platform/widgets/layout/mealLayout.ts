import { colors, spacing, textSizes } from "@mantel/theme";

import { selectDay, type WidgetDay } from "../selectDay";
import { strings } from "../strings";
import type { WidgetSource } from "../types";
import type { WidgetTime } from "../widgetTime";

import { buildMessageLayout, HOME_URL } from "./messageLayout";
import {
  createText,
  getContentHeight,
  getRoleColor,
  HEADER_HEIGHT,
  LINE_HEIGHT_RATIO,
  type WidgetLayout,
  type WidgetNode,
  type WidgetSize,
} from "./nodes";

const MEALS_URL = "mantel://meals";
const BACKGROUND = { light: colors.light.secondaryTint, dark: colors.dark.secondaryTint };
const SLOTS = ["lunch", "dinner"] as const;
const MIN_WIDTH_FOR_BOTH = 240;
const MIN_WIDTH_FOR_LARGE_NAME = 140;
const MAX_SLOT_ROW_HEIGHT = 36;

function buildHeader(heading: string): WidgetNode {
  const color = getRoleColor("secondary");
  const title = createText(heading, { font: "bold", size: textSizes.body.fontSize, color, width: "fill" });
  return {
    type: "row",
    height: HEADER_HEIGHT,
    gap: spacing.sm,
    children: [{ type: "mealIcon", size: 18, color }, title],
  };
}

function buildBothMealsLayout(day: WidgetDay, size: WidgetSize): WidgetLayout {
  const height = Math.min(MAX_SLOT_ROW_HEIGHT, Math.floor((getContentHeight(size) - HEADER_HEIGHT) / 2));
  const nameSize = Math.min(textSizes.heading.fontSize, Math.floor(height / LINE_HEIGHT_RATIO));
  const rows = SLOTS.map((slot): WidgetNode => {
    const name = day[slot];
    const children = [
      createText(strings[slot], { font: "bold", color: getRoleColor("secondary"), width: 50 }),
      name
        ? createText(name, { font: "serif", size: nameSize, width: "fill" })
        : createText(strings.mealNotPlanned, { color: getRoleColor("textMuted"), width: "fill" }),
    ];
    return { type: "row", height, gap: spacing.sm, children };
  });
  return {
    background: BACKGROUND,
    url: MEALS_URL,
    label: SLOTS.map((slot) => `${strings[slot]}: ${day[slot] ?? strings.mealNotPlanned}`).join(". "),
    children: [buildHeader(strings.meals), { type: "spacer" }, ...rows],
  };
}

function buildOneMealLayout(heading: string, name: string, size: WidgetSize): WidgetLayout {
  const { fontSize } = size.width >= MIN_WIDTH_FOR_LARGE_NAME ? textSizes.heading : textSizes.body;
  const maxLines = Math.floor((getContentHeight(size) - HEADER_HEIGHT) / (fontSize * LINE_HEIGHT_RATIO));
  return {
    background: BACKGROUND,
    url: MEALS_URL,
    label: `${heading}: ${name}`,
    children: [
      buildHeader(heading),
      { type: "spacer" },
      createText(name, { font: "serif", size: fontSize, maxLines: Math.max(1, maxLines) }),
    ],
  };
}

export function buildMealLayout(source: WidgetSource, time: WidgetTime, size: WidgetSize): WidgetLayout {
  const frame = { header: buildHeader(strings.meals), heading: strings.meals, size };
  const day = selectDay(source, time);
  if (typeof day === "string") {
    return buildMessageLayout({ ...frame, message: strings[day], url: HOME_URL });
  }

  if (size.width >= MIN_WIDTH_FOR_BOTH && (day.lunch || day.dinner)) {
    return buildBothMealsLayout(day, size);
  }
  if (day.nextMeal === "lunch" && day.lunch) {
    return buildOneMealLayout(strings.lunch, day.lunch, size);
  }
  if (day.dinner) {
    return buildOneMealLayout(strings.dinner, day.dinner, size);
  }
  const message = day.nextMeal === "lunch" ? strings.noLunch : strings.noDinner;
  return buildMessageLayout({ ...frame, message, url: MEALS_URL });
}
