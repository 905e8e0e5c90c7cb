import { radii, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "../actions/IconButton";
import { Text } from "../base/Text";
import { createStyles } from "../base/theme";

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
}

export function Stepper({
  value,
  minimum,
  maximum,
  onChange,
  decreaseLabel,
  increaseLabel,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <IconButton
        icon="remove"
        variant="plain"
        label={decreaseLabel}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.value}>
        <Text weight="bold" isTabular aria-live="polite">
          {value}
        </Text>
      </View>
      <IconButton
        icon="add"
        variant="plain"
        label={increaseLabel}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  // The buttons are larger than the visible track, to keep a full touch target.
  track: {
    position: "absolute",
    inset: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: spacing.lg, marginHorizontal: -spacing.sm, alignItems: "center", pointerEvents: "none" },
}));
