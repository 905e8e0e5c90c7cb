import { radii, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "../base/theme";

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: {
    height: spacing.md,
    minWidth: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
