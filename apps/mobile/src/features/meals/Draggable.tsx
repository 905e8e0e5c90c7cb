import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { useActiveHousehold, useServices } from "../session";

import { type DragController, type DragItem, isSameSlot } from "./DragController";
import { swapMeals } from "./mealSlots";
import { usePlanDish } from "./usePlanDish";

const LONG_PRESS_MS = 220;
/** Below the distance at which a scroll view claims the touch. */
const PULL_DISTANCE = 6;

interface DraggableProps {
  controller: DragController;
  /** Must keep its identity between renders. */
  item: DragItem;
  children: ReactNode;
}

/** A long press lifts the item, so that a swipe still scrolls. The tray scrolls sideways, so pulling up lifts its items too. */
export function Draggable({ controller, item, children }: DraggableProps): ReactElement {
  const { haptics } = useServices();
  const { engine } = useActiveHousehold();
  const planDish = usePlanDish();
  const isDragged = useStore(controller.store, ({ item: dragged }) =>
    item.source
      ? isSameSlot(dragged?.source, item.source)
      : !dragged?.source && dragged?.recipeId === item.recipeId,
  );

  const gesture = useMemo(() => {
    function createPan(): PanGesture {
      return Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onStart(({ absoluteX: x, absoluteY: y }) => controller.startDrag(item, { x, y }))
        .onUpdate(({ absoluteX: x, absoluteY: y }) => controller.moveTo({ x, y }))
        .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) => {
          controller.moveTo({ x, y });
          const target = controller.endDrag();
          if (!target || !isReleased) {
            return;
          }
          haptics.playLightImpact();
          if (item.source) {
            engine.mutate(swapMeals(engine.store.getState().records, item.source, target));
          } else {
            planDish(target, item);
          }
        });
    }
    const longPress = createPan().activateAfterLongPress(LONG_PRESS_MS);
    return item.source ? longPress : Gesture.Race(longPress, createPan().activeOffsetY(-PULL_DISTANCE));
  }, [controller, item, engine, haptics, planDish]);

  // Another member can clear the slot, or delete the recipe, during the drag.
  useEffect(() => (isDragged ? () => void controller.endDrag() : undefined), [controller, isDragged]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.item, isDragged && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1 }, dragged: { opacity: 0.35 } });
