import { fontFamilies, textSizes, type TextVariant } from "@mantel/theme";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type Foreground, useForeground } from "./theme";

export interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: TextVariant;
  /** Headings default to the serif face, and other variants to regular. */
  weight?: keyof typeof fontFamilies;
  color?: Foreground;
  align?: "left" | "center" | "right";
  /** Aligns digits in columns, for times and amounts. */
  isTabular?: boolean;
  isStruck?: boolean;
}

const HEADING_VARIANTS: TextVariant[] = ["display", "title", "heading"];

/** Large type is already legible, and doubling it would break words. */
export function getMaxTextScale(variant: TextVariant): number {
  return HEADING_VARIANTS.includes(variant) ? 1.4 : 2;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  isTabular,
  isStruck,
  ...props
}: TextProps): ReactElement {
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxTextScale(variant)}
      {...props}
      style={[
        styles.base,
        textStyles[variant],
        fontStyles[weight ?? (isHeading ? "serif" : "regular")],
        { color: useForeground(color), textAlign: align },
        isTabular && styles.tabular,
        isStruck && styles.struck,
      ]}
    />
  );
}

export const textStyles = StyleSheet.create(textSizes);

export const fontStyles = StyleSheet.create({
  serif: { fontFamily: fontFamilies.serif, fontVariant: ["lining-nums"] },
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  tabular: { fontVariant: ["lining-nums", "tabular-nums"] },
  struck: { textDecorationLine: "line-through" },
});
