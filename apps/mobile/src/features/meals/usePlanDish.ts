import { showToast } from "@mantel/ui";
import { useCallback } from "react";

import type { Formatter } from "../../common/formatter";
import { commonStrings } from "../../common/strings";
import { useActiveHousehold } from "../session";

import { type Dish, findMeal, buildDishChanges, type SlotKey } from "./mealSlots";
import { strings } from "./strings";

/** Returns "Tuesday 23, dinner". */
export function describeSlot({ date, slot }: SlotKey, formatter: Formatter): string {
  return strings.planner.slot(formatter.formatWeekdayAndDay(date), strings.slots[slot]);
}

/** Returns a stable function that fills or, without `dish`, clears a slot, with Undo if that removes a meal. */
export function usePlanDish(): (key: SlotKey, dish: Dish | undefined) => void {
  const { engine } = useActiveHousehold();
  return useCallback(
    (key, dish) => {
      const previous = findMeal(engine.store.getState().records, key.date, key.slot);
      engine.mutate([buildDishChanges(key, dish)]);
      if (previous && previous.name !== dish?.name) {
        const message = dish
          ? strings.planner.replaced(previous.name)
          : strings.slotSheet.cleared(previous.name);
        showToast(message, {
          label: commonStrings.undo,
          onPress: () => engine.mutate([buildDishChanges(key, previous)]),
        });
      }
    },
    [engine],
  );
}
