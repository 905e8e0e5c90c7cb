import { radii, sizes, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";

interface SegmentedControlProps<Value extends string> {
  /** Labels by value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(labels) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.label, isSelected && styles.selected]}>
              <Text
                variant="bodySmall"
                weight={isSelected ? "bold" : "semibold"}
                color={isSelected ? "text" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {labels[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  label: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  selected: { backgroundColor: colors.surface },
}));
