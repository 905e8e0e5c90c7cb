import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { sizes, spacing, textSizes } from "@mantel/theme";
import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { fontStyles, getMaxTextScale, textStyles } from "../base/Text";
import { useTheme } from "../base/theme";
import { useIsInSheet } from "../overlays/Sheet";

export interface InputProps extends Omit<TextInputProps, "style"> {
  label: string;
  variant?: "body" | "heading" | "title";
  ref?: Ref<TextInput>;
}

/** A text input with no frame, for rows and bars. `label` is read by screen readers only. */
export function Input({ label, variant = "body", multiline, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A sheet rises above the keyboard only for its own input component.
  const Component = useIsInSheet() ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Component
      aria-label={label}
      multiline={multiline}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxTextScale(variant)}
      {...props}
      style={[
        styles.input,
        multiline ? [textStyles[variant], styles.multiline] : singleLineStyles[variant],
        fontStyles[variant === "body" ? "regular" : "serif"],
        { color: colors.text },
      ]}
    />
  );
}

// A line height moves single-line text off centre on iOS.
const singleLineStyles = StyleSheet.create({
  body: { fontSize: textSizes.body.fontSize },
  heading: { fontSize: textSizes.heading.fontSize },
  title: { fontSize: textSizes.title.fontSize },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 2 * sizes.control, paddingVertical: spacing.md, textAlignVertical: "top" },
});
