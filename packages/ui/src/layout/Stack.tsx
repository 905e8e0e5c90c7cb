import { spacing, type Spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

interface StackProps extends Omit<ViewProps, "style"> {
  gap?: Spacing;
  padding?: Spacing;
  paddingHorizontal?: Spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

function createLayout({
  gap,
  padding,
  paddingHorizontal,
  align,
  justify,
  isFlexible,
  ...viewProps
}: StackProps): {
  style: ViewStyle;
  viewProps: ViewProps;
} {
  const style = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    paddingHorizontal: paddingHorizontal && spacing[paddingHorizontal],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return { style, viewProps };
}

/** Lays its children out from top to bottom. */
export function Stack(props: StackProps): ReactElement {
  const { style, viewProps } = createLayout(props);
  return <View {...viewProps} style={style} />;
}

/** Lays its children out in a row, centred vertically. */
export function Inline({ isWrapping, ...props }: StackProps & { isWrapping?: boolean }): ReactElement {
  const { style, viewProps } = createLayout({ align: "center", ...props });
  return (
    <View
      {...viewProps}
      style={[style, { flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" }]}
    />
  );
}
