import {
  colors,
  getToneColors,
  textSizes,
  type ColorRole,
  type ColorScheme,
  type fontFamilies,
  type Tone,
} from "@mantel/theme";

export type SchemeColor = Record<ColorScheme, string>;

export interface TextNode {
  type: "text";
  text: string;
  font: keyof typeof fontFamilies;
  size: number;
  color: SchemeColor;
  maxLines: number;
  /** A fixed width, or "fill" for the space that the row has left. */
  width?: number | "fill";
}

/**
 * One description of a widget, which Android, iOS and the help screen each draw with their own views.
 * It holds no null or undefined, because iOS passes it through Swift dictionaries.
 */
export type WidgetNode =
  | TextNode
  | { type: "row"; height: number; gap: number; children: WidgetNode[] }
  | { type: "bar"; width: number; height: number; color: SchemeColor }
  | { type: "mealIcon"; size: number; color: SchemeColor }
  | { type: "spacer" };

export interface WidgetLayout {
  background: SchemeColor;
  /** The URL that a tap opens. */
  url: string;
  /** What a screen reader announces for the whole widget. */
  label: string;
  /** Laid out from top to bottom, inside `WIDGET_PADDING`. */
  children: WidgetNode[];
}

/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

export const WIDGET_PADDING = { horizontal: 16, vertical: 12 };
/** The height of a line of text as a multiple of its size, in both of the app's typefaces. */
export const LINE_HEIGHT_RATIO = 1.39;
export const HEADER_HEIGHT = 28;

export function getRoleColor(role: ColorRole): SchemeColor {
  return { light: colors.light[role], dark: colors.dark[role] };
}

export function getToneColor(tone: Tone): SchemeColor {
  return { light: getToneColors(tone, "light").main, dark: getToneColors(tone, "dark").main };
}

export function createText(text: string, options: Partial<Omit<TextNode, "type" | "text">> = {}): TextNode {
  return {
    type: "text",
    text,
    font: "regular",
    size: textSizes.bodySmall.fontSize,
    color: getRoleColor("text"),
    maxLines: 1,
    ...options,
  };
}

export function getContentHeight(size: WidgetSize): number {
  return size.height - 2 * WIDGET_PADDING.vertical;
}
