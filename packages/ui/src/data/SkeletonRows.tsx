import { radii, sizes, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "../base/theme";
import { Stack } from "../layout/Stack";

import { RowGroup } from "./Card";

export function SkeletonRows({ label, rowCount = 3 }: { label: string; rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <Stack isFlexible gap="sm">
              <View style={[styles.line, { width: index % 2 === 0 ? "70%" : "55%" }]} />
              <View style={[styles.line, { width: "35%" }]} />
            </Stack>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  tile: { width: 36, height: 36, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  line: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
