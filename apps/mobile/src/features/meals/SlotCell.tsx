import { radii, spacing } from "@mantel/theme";
import { createStyles, Icon, Text, Touchable } from "@mantel/ui";
import { type ReactElement, useEffect, useMemo, useRef, useSyncExternalStore } from "react";
import { useWindowDimensions, View } from "react-native";

import { useFormatter } from "../session";
import { useTable } from "../sync";

import { type DragController, isSameSlot } from "./DragController";
import { Draggable } from "./Draggable";
import { findMeal, type SlotKey } from "./mealSlots";
import { RecipePicture } from "./RecipePicture";
import { strings } from "./strings";
import { describeSlot } from "./usePlanDish";

/** On a narrower window, in text-scaled points, the name needs the whole slot. */
const MIN_WIDTH_FOR_PHOTO = 370;

const subscribeToNothing = () => () => undefined;

interface SlotCellProps extends SlotKey {
  controller?: DragController;
  /** Names the slot, for a layout without column headings. */
  hasLabel: boolean;
  onPress: (key: SlotKey) => void;
}

export function SlotCell({ date, slot, controller, hasLabel, onPress }: SlotCellProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const records = { meal_slot: useTable("meal_slot"), recipe: useTable("recipe") };
  const { name, recipeId = null } = findMeal(records, date, slot) ?? {};
  const photoId = records.recipe.get(recipeId ?? "")?.photo_id;
  const hasPhoto = photoId && (hasLabel || width >= MIN_WIDTH_FOR_PHOTO * fontScale);
  const key = useMemo(() => ({ date, slot }), [date, slot]);
  const item = useMemo(
    () => (name === undefined ? null : { name, recipeId, source: key }),
    [name, recipeId, key],
  );
  const isTarget = useSyncExternalStore(controller?.store.subscribe ?? subscribeToNothing, () =>
    isSameSlot(controller?.store.getState().target, key),
  );
  const viewRef = useRef<View>(null);

  useEffect(
    () => (viewRef.current ? controller?.registerSlot(viewRef.current, key) : undefined),
    [controller, key],
  );

  const button = (
    <Touchable
      aria-label={`${describeSlot(key, formatter)}: ${name ?? strings.planner.emptySlot}`}
      aria-selected={isTarget}
      onPress={() => !controller?.isHandlingTouch() && onPress(key)}
      style={[
        styles.slot,
        item ? styles.filled : styles.empty,
        hasPhoto ? styles.withPhoto : null,
        isTarget && styles.target,
      ]}
    >
      {item && hasPhoto ? <RecipePicture name={item.name} photoId={photoId} size="thumbnail" /> : null}
      {item ? null : <Icon name="add" size={18} color={isTarget ? "primary" : "controlBorder"} />}
      {item || hasLabel ? (
        <View style={styles.texts}>
          {hasLabel ? (
            <Text variant="caption" weight="semibold" color="textMuted">
              {strings.slots[slot]}
            </Text>
          ) : null}
          {item ? (
            <Text variant="bodySmall" weight="bold" numberOfLines={2}>
              {name}
            </Text>
          ) : null}
        </View>
      ) : null}
    </Touchable>
  );
  return (
    <View ref={viewRef} collapsable={false} style={[styles.cell, hasLabel ? null : styles.column]}>
      {item && controller ? (
        <Draggable controller={controller} item={item}>
          {button}
        </Draggable>
      ) : (
        button
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The gap between slots is padding, so that a drop there still has a target.
  cell: { paddingHorizontal: spacing.xs, paddingVertical: 3 },
  column: { flex: 1 },
  slot: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  filled: { borderColor: colors.secondaryTint, backgroundColor: colors.secondaryTint },
  empty: { justifyContent: "center", borderStyle: "dashed", borderColor: colors.controlBorder },
  withPhoto: { paddingHorizontal: 6 },
  target: {
    borderStyle: "solid",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  texts: { flexShrink: 1 },
}));
