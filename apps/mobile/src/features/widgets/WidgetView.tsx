import { radii } from "@mantel/theme";
import { fontStyles, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { buildMealIconSvg } from "../../platform/widgets/layout/mealIcon";
import {
  WIDGET_PADDING,
  type WidgetLayout,
  type WidgetNode,
  type WidgetSize,
} from "../../platform/widgets/layout/nodes";

function NodeView({ node }: { node: WidgetNode }): ReactElement {
  const { scheme } = useTheme();
  switch (node.type) {
    case "text":
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={node.maxLines}
          style={[
            fontStyles[node.font],
            { fontSize: node.size, color: node.color[scheme] },
            node.width === "fill" ? styles.fill : { width: node.width },
          ]}
        >
          {node.text}
        </Text>
      );
    case "row":
      return (
        <View style={[styles.row, { height: node.height, gap: node.gap }]}>
          {node.children.map((child, index) => (
            <NodeView key={index} node={child} />
          ))}
        </View>
      );
    case "bar":
      return (
        <View
          style={[
            styles.bar,
            { width: node.width, height: node.height, backgroundColor: node.color[scheme] },
          ]}
        />
      );
    case "mealIcon":
      return <SvgXml xml={buildMealIconSvg(node.color[scheme])} width={node.size} height={node.size} />;
    case "spacer":
      return <View style={styles.fill} />;
  }
}

/** Draws a widget inside the app, from the layout that the home screen draws. */
export function WidgetView({ layout, size }: { layout: WidgetLayout; size: WidgetSize }): ReactElement {
  const backgroundColor = layout.background[useTheme().scheme];
  return (
    <View accessible role="img" aria-label={layout.label} style={[styles.widget, size, { backgroundColor }]}>
      {layout.children.map((child, index) => (
        <NodeView key={index} node={child} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    overflow: "hidden",
    paddingHorizontal: WIDGET_PADDING.horizontal,
    paddingVertical: WIDGET_PADDING.vertical,
    borderRadius: radii.card,
  },
  row: { flexDirection: "row", alignItems: "center" },
  bar: { borderRadius: radii.pill },
  fill: { flex: 1 },
});
