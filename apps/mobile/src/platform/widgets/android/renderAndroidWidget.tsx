import { fontFamilies, radii, type ColorScheme } from "@mantel/theme";
import type { JSX } from "react";
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from "react-native-android-widget";

import { buildWidgetLayout } from "../layout/buildWidgetLayout";
import { buildMealIconSvg } from "../layout/mealIcon";
import {
  WIDGET_PADDING,
  type TextNode,
  type WidgetLayout,
  type WidgetNode,
  type WidgetSize,
} from "../layout/nodes";
import type { WidgetName, WidgetSource } from "../types";
import type { WidgetTime } from "../widgetTime";

/** A widget cannot select OpenType features, so its serif is a copy whose default figures are lining. */
const FONT_FAMILIES = { ...fontFamilies, serif: "AlegreyaLining_800ExtraBold" };
const MAX_FONT_SCALE = 1.3;
const MIN_LAYOUT_SIZE = 110;

interface Appearance {
  scheme: ColorScheme;
  scale: number;
}

function renderText(node: TextNode, key: number, { scheme, scale }: Appearance): JSX.Element {
  const text = (
    <TextWidget
      key={key}
      text={node.text}
      maxLines={node.maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily: FONT_FAMILIES[node.font],
        fontSize: node.size * scale,
        color: node.color[scheme] as HexColor,
        ...(typeof node.width === "number" && { width: node.width * scale }),
      }}
    />
  );
  if (node.width !== "fill") {
    return text;
  }
  return (
    <FlexWidget key={key} style={{ flex: 1, width: 0 }}>
      {text}
    </FlexWidget>
  );
}

function renderNode(node: WidgetNode, key: number, appearance: Appearance): JSX.Element {
  const { scheme, scale } = appearance;
  switch (node.type) {
    case "text":
      return renderText(node, key, appearance);
    case "row":
      return (
        <FlexWidget
          key={key}
          style={{
            flexDirection: "row",
            alignItems: "center",
            width: "match_parent",
            height: node.height * scale,
            flexGap: node.gap,
          }}
        >
          {node.children.map((child, index) => renderNode(child, index, appearance))}
        </FlexWidget>
      );
    case "bar":
      return (
        <FlexWidget
          key={key}
          style={{
            width: node.width,
            height: node.height * scale,
            borderRadius: node.width / 2,
            backgroundColor: node.color[scheme] as HexColor,
          }}
        />
      );
    case "mealIcon":
      return (
        <SvgWidget
          key={key}
          svg={buildMealIconSvg(node.color[scheme])}
          style={{ width: node.size * scale, height: node.size * scale }}
        />
      );
    case "spacer":
      return <FlexWidget key={key} style={{ flex: 1, height: 0 }} />;
  }
}

function renderLayout(layout: WidgetLayout, appearance: Appearance): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: layout.url }}
      accessibilityLabel={layout.label}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: WIDGET_PADDING.horizontal,
        paddingVertical: WIDGET_PADDING.vertical,
        borderRadius: radii.card,
        backgroundColor: layout.background[appearance.scheme] as HexColor,
      }}
    >
      {layout.children.map((child, index) => renderNode(child, index, appearance))}
    </FlexWidget>
  );
}

interface AndroidWidgetInput {
  name: WidgetName;
  source: WidgetSource;
  time: WidgetTime;
  size: WidgetSize;
  fontScale: number;
}

/** Follows the system's text size as far as the widget has room, showing fewer rows rather than clipping them. */
export function renderAndroidWidget(input: AndroidWidgetInput): Record<ColorScheme, JSX.Element> {
  const { name, source, time, size, fontScale } = input;
  const maxScale = Math.min(MAX_FONT_SCALE, Math.min(size.width, size.height) / MIN_LAYOUT_SIZE);
  const scale = Math.max(1, Math.min(fontScale, maxScale));
  // A launcher can report a size of 0 for a widget that it has only just added.
  const layout = buildWidgetLayout(name, source, time, {
    width: Math.max(MIN_LAYOUT_SIZE, size.width / scale),
    height: Math.max(MIN_LAYOUT_SIZE, size.height / scale),
  });
  return {
    light: renderLayout(layout, { scheme: "light", scale }),
    dark: renderLayout(layout, { scheme: "dark", scale }),
  };
}
