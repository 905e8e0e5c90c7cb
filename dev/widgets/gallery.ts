import { accentColors, type ColorScheme } from "@mantel/theme";

import type { WidgetSize } from "../../apps/mobile/src/platform/widgets/layout/nodes";
import type { WidgetName, WidgetSource } from "../../apps/mobile/src/platform/widgets/types";
import type { WidgetTime } from "../../apps/mobile/src/platform/widgets/widgetTime";

import { buildFontCss, drawAndroidTree, drawIosTree } from "./drawTrees";
import { IOS_SIZES, loadIosTimeline } from "./iosTimeline";
import { createAndroidEvaluator, createIosEvaluator } from "./nativeTrees";
import { createTime, SAMPLE_SOURCES } from "./sampleSnapshots";

export const ANDROID_SIZES = {
  minimum: { width: 110, height: 110 },
  small: { width: 163, height: 163 },
  medium: { width: 346, height: 163 },
};

const evaluateAndroid = createAndroidEvaluator();

/** The crowded sample uses the 12-hour clock, whose times are the widest. */
function getSampleTime(source: WidgetSource): WidgetTime {
  return createTime("2027-03-23T14:20", { uses24HourClock: source !== SAMPLE_SOURCES.crowded });
}

function drawCell(size: WidgetSize, html: string): string {
  return `<div class="widget" style="width:${size.width}px;height:${size.height}px">${html}</div>`;
}

export function drawPage(cells: string[], background: string = accentColors.slate.light.main): string {
  return `<!doctype html><meta charset="utf-8"><style>${buildFontCss()}
    body { margin: 0; padding: 22px; display: flex; flex-wrap: wrap; gap: 20px 8px; background: ${background};
      justify-content: space-between; align-content: flex-start }
    svg { display: block }</style>${cells.join("")}`;
}

export function drawAndroidCell(
  name: WidgetName,
  source: WidgetSource,
  size: WidgetSize,
  scheme: ColorScheme,
  fontScale = 1,
): string {
  const tree = evaluateAndroid({ name, source, time: getSampleTime(source), size, fontScale }, scheme);
  return drawCell(size, drawAndroidTree(tree));
}

/** A home screen with the three Android widgets at their default, resized and minimum sizes. */
export function drawAndroidGallery(source: WidgetSource, scheme: ColorScheme, fontScale = 1): string {
  const { minimum, small, medium } = ANDROID_SIZES;
  const placements: [WidgetName, WidgetSize][] = [
    ["DateWidget", small],
    ["MealWidget", small],
    ["EventsWidget", medium],
    ["MealWidget", medium],
    ["DateWidget", minimum],
    ["MealWidget", minimum],
    ["EventsWidget", { ...minimum, width: 250 }],
  ];
  return drawPage(placements.map(([name, size]) => drawAndroidCell(name, source, size, scheme, fontScale)));
}

/** A home screen with the three iOS widgets in every supported family. */
export function drawIosGallery(source: WidgetSource, colorScheme: ColorScheme, sizes = IOS_SIZES): string {
  const evaluate = createIosEvaluator();
  const placements: [WidgetName, keyof typeof IOS_SIZES][] = [
    ["DateWidget", "small"],
    ["MealWidget", "small"],
    ["EventsWidget", "medium"],
    ["MealWidget", "medium"],
    ["EventsWidget", "small"],
  ];
  return drawPage(
    placements.map(([name, family]) => {
      const props = loadIosTimeline(name, source, getSampleTime(source), sizes[family])[0]?.props ?? {};
      const tree = evaluate(props, { colorScheme, widgetContentMargins: {} });
      return drawCell(sizes[family], drawIosTree(tree));
    }),
  );
}
