import { limits } from "@mantel/api";
import { Button, Icon, Inline, Row, RowGroup, Sheet, Stack, Text, TextField } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { commonStrings } from "../../common/strings";
import { cleanLine, foldText } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { useFormatter } from "../session";
import { useRecords } from "../sync";

import { type Dish, findMeal, type SlotKey } from "./mealSlots";
import { RecipePicture } from "./RecipePicture";
import { filterRecipes } from "./recipes";
import { strings } from "./strings";
import { describeSlot, usePlanDish } from "./usePlanDish";

const MAX_RECIPE_COUNT = 12;
const { slotSheet } = strings;

export function MealSlotSheet({ date, slot, onClose }: SlotKey & { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const planDish = usePlanDish();
  return (
    <Sheet title={describeSlot({ date, slot }, useFormatter())} onClose={onClose}>
      <MealSlotForm
        date={date}
        slot={slot}
        onSelect={(dish) => {
          onClose();
          planDish({ date, slot }, dish);
        }}
        onOpenRecipe={(recipeId) => {
          onClose();
          navigation.navigate("Recipe", { recipeId });
        }}
      />
    </Sheet>
  );
}

interface MealSlotFormProps extends SlotKey {
  /** Receives undefined to clear the slot. */
  onSelect: (dish: Dish | undefined) => void;
  onOpenRecipe: (recipeId: string) => void;
}

function MealSlotForm({ date, slot, onSelect, onOpenRecipe }: MealSlotFormProps): ReactElement {
  const records = useRecords();
  const meal = findMeal(records, date, slot);
  const recipeId = meal?.recipeId;
  const { draft, update, errors, validate, isDirty } = useForm(
    () => ({ name: recipeId ? "" : (meal?.name ?? "") }),
    ({ name }) => ({
      name: checkRequiredText(cleanLine(name), limits.MealContent.free_text, slotSheet.required),
    }),
  );
  const recipes = filterRecipes(records.recipe, isDirty ? draft.name : "");

  function saveText(): void {
    const name = cleanLine(draft.name);
    const recipe = recipes.find((candidate) => foldText(candidate.name) === foldText(name));
    if (validate()) {
      onSelect({ name: recipe?.name ?? name, recipeId: recipe?.id ?? null });
    }
  }

  return (
    <>
      <TextField
        label={slotSheet.mealName}
        isLabelHidden
        placeholder={slotSheet.placeholder}
        returnKeyType="done"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        onSubmitEditing={saveText}
        error={errors.name}
        trailing={isDirty ? <Button isCompact label={commonStrings.save} onPress={saveText} /> : null}
      />
      {meal ? (
        <Inline gap="sm" isWrapping>
          {recipeId ? (
            <Button
              variant="surface"
              isCompact
              icon="book-outline"
              label={slotSheet.openRecipe}
              onPress={() => onOpenRecipe(recipeId)}
            />
          ) : null}
          <Button
            variant="surface"
            isCompact
            icon="close"
            label={slotSheet.clear}
            onPress={() => onSelect(undefined)}
          />
        </Inline>
      ) : null}
      {recipes.length > 0 ? (
        <RowGroup>
          {recipes.slice(0, MAX_RECIPE_COUNT).map(({ id, name, photo_id }) => (
            <Row
              key={id}
              role="radio"
              isChecked={id === recipeId}
              leading={<RecipePicture name={name} photoId={photo_id} size="thumbnail" />}
              title={name}
              trailing={id === recipeId ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => onSelect({ name, recipeId: id })}
            />
          ))}
        </RowGroup>
      ) : null}
      {recipes.length > MAX_RECIPE_COUNT ? (
        <Stack align="center">
          <Text variant="bodySmall" color="textMuted">
            {slotSheet.more(recipes.length - MAX_RECIPE_COUNT)}
          </Text>
        </Stack>
      ) : null}
    </>
  );
}
