import { spacing } from "@mantel/theme";
import { Button, IconButton, Screen, Stack } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { getWeekRange, listDates } from "../../common/dates";
import { type TabScreenProps, useAppNavigation } from "../../common/navigation";
import { useActiveHousehold, useFormatter, useToday } from "../session";
import { SyncStatus } from "../sync";

import { DragController } from "./DragController";
import { DragPreview } from "./DragPreview";
import { listMeals, type SlotKey } from "./mealSlots";
import { MealSlotSheet } from "./MealSlotSheet";
import { RecipeTray } from "./RecipeTray";
import { strings } from "./strings";
import { WeekGrid } from "./WeekGrid";
import { WeekSwitcher } from "./WeekSwitcher";

/** On a narrower window, in text-scaled points, the header's button is only an icon. */
const MIN_WIDTH_FOR_LABEL = 355;

export function MealsScreen({ route, navigation: tabNavigation }: TabScreenProps<"Meals">): ReactElement {
  const navigation = useAppNavigation();
  const { engine } = useActiveHousehold();
  const { width, fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const today = useToday();
  const [controller] = useState(() => new DragController());
  const [editedSlot, setEditedSlot] = useState<SlotKey>();
  const isDragging = useStore(controller.store, ({ item }) => item !== null);
  const week = getWeekRange(route.params?.date ?? today, formatter.region.firstWeekday);
  const dates = listDates(week);

  function reviewIngredients(): void {
    const meals = dates.flatMap((date) => listMeals(engine.store.getState().records, date));
    const recipeIds = meals.flatMap(({ recipeId }) => recipeId ?? []);
    navigation.navigate("IngredientReview", { recipeIds, subtitle: formatter.formatDateRange(week) });
  }

  const action = {
    icon: "cart-outline",
    label: strings.planner.addIngredients,
    onPress: reviewIngredients,
  } as const;
  return (
    <Stack isFlexible>
      <Screen
        title={strings.planner.title}
        actions={
          width >= MIN_WIDTH_FOR_LABEL * fontScale ? (
            <Button variant="surface" isCompact {...action} />
          ) : (
            <IconButton {...action} />
          )
        }
        toolbar={<SyncStatus />}
        isScrollable={false}
      >
        <View style={styles.switcher}>
          <WeekSwitcher week={week} onChange={(date) => tabNavigation.setParams({ date })} />
        </View>
        <View ref={(view) => controller.setViewport(view)} collapsable={false} style={styles.viewport}>
          <ScrollView
            ref={(view) => controller.setScrollView(view)}
            // The drag controller scrolls instead, when the pointer rests at an edge.
            scrollEnabled={!isDragging}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => controller.setScrollOffset(nativeEvent.contentOffset.y)}
            contentContainerStyle={styles.content}
          >
            <WeekGrid dates={dates} controller={controller} onPressSlot={setEditedSlot} />
          </ScrollView>
        </View>
        <RecipeTray controller={controller} />
      </Screen>
      <DragPreview controller={controller} />
      {editedSlot ? <MealSlotSheet {...editedSlot} onClose={() => setEditedSlot(undefined)} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  switcher: { marginTop: -spacing.sm, paddingHorizontal: spacing.md },
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
