import { IconTile, Row } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useAppNavigation } from "../../common/navigation";
import { useRecord } from "../sync";

import type { Meal, Slot } from "./mealSlots";
import { MealSlotSheet } from "./MealSlotSheet";
import { RecipePicture } from "./RecipePicture";
import { strings } from "./strings";

/** A meal on Home or, without `meal`, the prompt to plan one. */
export function MealRow({ date, slot, meal }: { date: IsoDate; slot: Slot; meal?: Meal }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const navigation = useAppNavigation();
  const recipe = useRecord("recipe", meal?.recipeId);
  return (
    <>
      <Row
        leading={
          <View style={styles.leading}>
            {recipe?.photo_id ? (
              <RecipePicture name={recipe.name} photoId={recipe.photo_id} size="thumbnail" />
            ) : (
              <IconTile icon="restaurant" tone={meal ? "secondary" : "neutral"} />
            )}
          </View>
        }
        title={meal?.name ?? strings.planDinner}
        isTitleBold={meal !== undefined}
        subtitle={meal ? strings.slots[slot] : strings.planDinnerHint}
        hasChevron
        onPress={() => (recipe ? navigation.navigate("Recipe", { recipeId: recipe.id }) : setIsEditing(true))}
      />
      {isEditing ? <MealSlotSheet date={date} slot={slot} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}

// As wide as an event row's time column, so that the titles align.
const styles = StyleSheet.create({ leading: { width: 60 } });
