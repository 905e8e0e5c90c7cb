import { radii, sizes, spacing, type Tone } from "@mantel/theme";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "../base/Text";
import { createStyles, useTheme } from "../base/theme";
import { Touchable } from "../base/Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With a value, the chip is a choice; `role` says whether several can be selected. */
  isSelected?: boolean;
  role?: "checkbox" | "radio";
  tone?: Tone;
  leading?: ReactNode;
  /** "filled" shows a value that opens a picker, such as a date. */
  variant?: "outline" | "filled";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = "radio",
  tone = "primary",
  leading,
  variant = "outline",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { main, tint } = useTheme().getTone(tone);
  return (
    <Touchable
      role={isSelected === undefined ? "button" : role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          styles[variant],
          leading ? styles.withLeading : null,
          isSelected && { backgroundColor: tint, borderColor: main },
        ]}
      >
        {leading}
        <Text
          variant="bodySmall"
          weight={isSelected || variant === "filled" ? "bold" : "semibold"}
          color={isSelected ? tone : "text"}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap or, with `isScrollable`, scroll to the screen's edges. */
export function ChipGroup({
  isScrollable,
  children,
}: {
  isScrollable?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  if (!isScrollable) {
    return <View style={styles.wrappingGroup}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollingGroup}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  withLeading: { gap: 6, paddingLeft: 6, paddingRight: 10 },
  outline: { borderColor: colors.border, backgroundColor: colors.surface },
  filled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  wrappingGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  scrollingGroup: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
