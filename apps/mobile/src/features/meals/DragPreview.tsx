import { durations, fixedColors, radii, spacing } from "@mantel/theme";
import { createStyles, Text } from "@mantel/ui";
import { type ReactElement, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { useRecord } from "../sync";

import type { DragController, DragItem } from "./DragController";
import { RecipePicture } from "./RecipePicture";

const WIDTH = 112;
/** Keeps the card above the finger, and most of the target in view. */
const POINTER_OFFSET = 104;

/** The lifted card. Its parent must fill the window from the top left corner. */
export function DragPreview({ controller }: { controller: DragController }): ReactElement | null {
  const item = useStore(controller.store, (state) => state.item);
  return item && <LiftedCard controller={controller} item={item} />;
}

function LiftedCard({ controller, item }: { controller: DragController; item: DragItem }): ReactElement {
  const styles = useStyles();
  const recipe = useRecord("recipe", item.recipeId);
  const point = useSharedValue(controller.store.getState().point);
  const lift = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x - WIDTH / 2 },
      { translateY: point.get().y - POINTER_OFFSET },
      { rotate: `${4 * lift.get()}deg` },
      { scale: 0.85 + 0.15 * lift.get() },
    ],
  }));

  useEffect(() => {
    lift.set(withTiming(1, { duration: durations.short }));
    return controller.store.subscribe((state) => point.set(state.point));
  }, [controller, lift, point]);

  return (
    <Animated.View aria-hidden style={[styles.card, positionStyle]}>
      <RecipePicture name={item.name} photoId={recipe?.photo_id ?? null} size="tile" />
      <Text variant="bodySmall" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {item.name}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    position: "absolute",
    top: 0,
    left: 0,
    width: WIDTH,
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 24px ${fixedColors.shadow}`,
    pointerEvents: "none",
  },
}));
