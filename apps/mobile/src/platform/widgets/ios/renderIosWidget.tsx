import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { TextNode, WidgetNode } from "../layout/nodes";

import type { IosWidgetProps } from "./buildTimeline";

/**
 * The "widget" directive turns this function into a string that the widget extension evaluates. So it can
 * use only its arguments and the names of @expo/ui, and no syntax for which Babel adds a helper.
 */
export function renderIosWidget(props: Partial<IosWidgetProps>, environment: WidgetEnvironment): JSX.Element {
  "widget";
  // Props pass through JSON, which has no Infinity.
  const unbounded = 10000;
  const scheme = environment.colorScheme === "dark" ? "dark" : "light";
  const layout = props.layout;

  function renderText(node: TextNode, key: number): JSX.Element {
    const weights = { serif: "heavy", bold: "bold", semibold: "semibold", regular: "regular" } as const;
    const design = node.font === "serif" ? "serif" : "rounded";
    const modifiers = [
      font({ size: node.size, weight: weights[node.font], design }),
      foregroundStyle(node.color[scheme]),
      lineLimit(node.maxLines),
      minimumScaleFactor(node.width === "fill" ? 1 : 0.8),
    ];
    if (node.width === "fill") {
      modifiers.push(frame({ maxWidth: unbounded, alignment: "leading" }));
    } else if (node.width) {
      modifiers.push(frame({ width: node.width, alignment: "leading" }));
    }
    return (
      <Text key={key} modifiers={modifiers}>
        {node.text}
      </Text>
    );
  }

  function renderNode(node: WidgetNode, key: number): JSX.Element {
    switch (node.type) {
      case "text":
        return renderText(node, key);
      case "row":
        return (
          <HStack key={key} spacing={node.gap} modifiers={[frame({ height: node.height })]}>
            {node.children.map(renderNode)}
          </HStack>
        );
      case "bar":
        return (
          <RoundedRectangle
            key={key}
            cornerRadius={node.width / 2}
            modifiers={[
              foregroundStyle(node.color[scheme]),
              frame({ width: node.width, height: node.height }),
            ]}
          />
        );
      case "mealIcon":
        return <Image key={key} systemName="fork.knife" size={node.size} color={node.color[scheme]} />;
      case "spacer":
        return <Spacer key={key} minLength={0} />;
    }
  }

  // The extension passes no props for its placeholder, or when timelineScript.ts throws.
  if (!layout || !props.padding) {
    const surface = scheme === "dark" ? "black" : "white";
    return (
      <VStack modifiers={[padding(), containerBackground(surface, "widget")]}>
        <Text>Open Mantel to update</Text>
      </VStack>
    );
  }

  // Content margins are reported from iOS 17, which also introduced container backgrounds.
  const surface = environment.widgetContentMargins
    ? containerBackground(layout.background[scheme], "widget")
    : background(layout.background[scheme]);
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding(props.padding),
        frame({ maxWidth: unbounded, maxHeight: unbounded, alignment: "topLeading" }),
        surface,
        widgetURL(layout.url),
        accessibilityElement("ignore"),
        accessibilityLabel(layout.label),
      ]}
    >
      {layout.children.map(renderNode)}
    </VStack>
  );
}
