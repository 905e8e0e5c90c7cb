import { radii, spacing } from "@mantel/theme";
import { createStyles, Inline } from "@mantel/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { buildWidgetLayout } from "../../platform/widgets/layout/buildWidgetLayout";
import type { WidgetName, WidgetSource } from "../../platform/widgets/types";
import { useFormatter, useNow } from "../session";

import { WidgetView } from "./WidgetView";

const WIDGET_HEIGHT = 156;
const MAX_WIDTH = 380;

/** The three widgets, arranged as on a home screen. */
export function WidgetPreviews({ source }: { source: WidgetSource }): ReactElement {
  const styles = useStyles();
  const time = { now: useNow(), formatter: useFormatter() };
  const fullWidth = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * (spacing.lg + spacing.md));
  const halfWidth = (fullWidth - spacing.md) / 2;

  function renderWidget(name: WidgetName, width: number): ReactElement {
    const size = { width, height: WIDGET_HEIGHT };
    return <WidgetView layout={buildWidgetLayout(name, source, time, size)} size={size} />;
  }

  return (
    <View style={styles.wallpaper}>
      <Inline gap="md">
        {renderWidget("DateWidget", halfWidth)}
        {renderWidget("MealWidget", halfWidth)}
      </Inline>
      {renderWidget("EventsWidget", fullWidth)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  wallpaper: {
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card + spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
