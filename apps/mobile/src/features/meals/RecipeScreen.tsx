import type { RecipeRecord } from "@mantel/sync";
import { radii, spacing } from "@mantel/theme";
import {
  Badge,
  Button,
  createStyles,
  IconButton,
  Inline,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
} from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, StackScreen } from "../../common/StackScreen";
import { formatQuantity, parseLine } from "../lists";
import { PhotoRejectionBanner } from "../photos";
import { useFormatter, useToday } from "../session";
import { LastChange, useDeleteWithUndo, useMutate, useRecord, useTable } from "../sync";

import { isHeading } from "./ingredients";
import { findNextMeal, updateMealNames } from "./mealSlots";
import { PlanRecipeSheet } from "./PlanRecipeSheet";
import { RecipePicture } from "./RecipePicture";
import { parseLines } from "./recipes";
import { strings } from "./strings";

const text = strings.recipe;

export function RecipeScreen({ route, navigation }: ScreenProps<"Recipe">): ReactElement {
  const { recipeId } = route.params;
  const formatter = useFormatter();
  const today = useToday();
  const mutate = useMutate();
  const deleteWithUndo = useDeleteWithUndo();
  const recipe = useRecord("recipe", recipeId);
  const slots = useTable("meal_slot");
  const [isPlanning, setIsPlanning] = useState(false);
  if (!recipe) {
    return <DeletedScreen />;
  }
  const nextMeal = findNextMeal(slots, recipeId, today);
  const steps = parseLines(recipe.steps);
  const openEditor = (): void => navigation.navigate("RecipeEditor", { recipeId });

  function deleteRecipe(record: RecipeRecord): void {
    navigation.goBack();
    mutate(updateMealNames(slots, record));
    deleteWithUndo([record], strings.deleted(record.name));
  }

  return (
    <StackScreen
      actions={
        <>
          <IconButton icon="create-outline" label={text.edit} onPress={openEditor} />
          <IconButton icon="trash-outline" label={text.delete} onPress={() => deleteRecipe(recipe)} />
        </>
      }
      footer={<Button icon="calendar-outline" label={text.plan} onPress={() => setIsPlanning(true)} />}
    >
      <RecipePicture name={recipe.name} photoId={recipe.photo_id} size="hero" />
      <PhotoRejectionBanner photoId={recipe.photo_id} />
      <Stack gap="sm" paddingHorizontal="xs">
        <Text variant="title" role="heading">
          {recipe.name}
        </Text>
        <Inline gap="sm" isWrapping>
          <Badge tone="secondary" label={text.serves(recipe.servings)} />
          {nextMeal ? (
            <Badge
              tone="primary"
              label={text.nextMeal(
                formatter.formatRelativeDate(nextMeal.date, today, "short"),
                strings.slots[nextMeal.slot],
              )}
            />
          ) : null}
        </Inline>
      </Stack>
      {recipe.ingredients.length > 0 ? (
        <Section
          title={text.ingredients}
          action={
            <Button
              variant="link"
              icon="cart-outline"
              label={text.addToList}
              onPress={() =>
                navigation.navigate("IngredientReview", { recipeIds: [recipeId], subtitle: recipe.name })
              }
            />
          }
        >
          <RowGroup>
            {recipe.ingredients.map((line, index) => (
              <IngredientLine key={index} line={line} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {steps.length > 0 ? (
        <Section title={text.steps}>
          {steps.map((step, index) => (
            <Step key={index} number={index + 1} step={step} />
          ))}
        </Section>
      ) : null}
      {recipe.ingredients.length + steps.length === 0 ? (
        <RowGroup>
          <Row
            icon="create-outline"
            title={text.blank.title}
            subtitle={text.blank.hint}
            hasChevron
            onPress={openEditor}
          />
        </RowGroup>
      ) : null}
      <LastChange record={recipe} />
      {isPlanning ? <PlanRecipeSheet recipe={recipe} onClose={() => setIsPlanning(false)} /> : null}
    </StackScreen>
  );
}

function IngredientLine({ line }: { line: string }): ReactElement {
  const styles = useStyles();
  const { amount, name } = parseLine(line);
  return (
    <View accessible style={styles.ingredient}>
      {isHeading(line) ? (
        <Text variant="bodySmall" weight="bold" color="textMuted">
          {line.slice(0, -1)}
        </Text>
      ) : (
        <Text>
          {amount ? <Text weight="bold" color="primary">{`${formatQuantity(amount)} `}</Text> : null}
          {name}
        </Text>
      )}
    </View>
  );
}

function Step({ number, step }: { number: number; step: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.stepNumber}>
        <Text weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <View style={styles.stepText}>
        <Text>{step}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ingredient: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  step: { flexDirection: "row", gap: spacing.md, padding: spacing.xs },
  stepNumber: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  stepText: { flex: 1, paddingTop: spacing.xs },
}));
