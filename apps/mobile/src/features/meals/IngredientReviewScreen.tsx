import {
  Button,
  CheckMark,
  Chip,
  ChipGroup,
  EmptyState,
  Icon,
  Row,
  RowGroup,
  SectionList,
  showToast,
  Stack,
  Text,
  useOverlays,
} from "@mantel/ui";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { createShoppingList, getListRows, groupByKey, listShoppingLists, useAdditionContext } from "../lists";
import { useServices } from "../session";
import { useMutate, useRecords } from "../sync";

import { addIngredients } from "./ingredients";
import { buildReview, type ReviewLine } from "./review";
import { strings } from "./strings";

const { review } = strings;

const getLineKey = (line: ReviewLine): string => line.nameKey;

export function IngredientReviewScreen({ route, navigation }: ScreenProps<"IngredientReview">): ReactElement {
  const { recipeIds, subtitle } = route.params;
  const { createId } = useServices();
  const { showMenu } = useOverlays();
  const mutate = useMutate();
  const getContext = useAdditionContext();
  const records = useRecords();
  const isSubmittedRef = useRef(false);
  const [chosenListId, setChosenListId] = useState<string>();
  /** The user's own choices, by name key or recipe id. */
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const lists = listShoppingLists(records);
  const list = lists.find(({ id }) => id === chosenListId) ?? lists[0];
  const listName = list?.name ?? review.newListName;
  const recipes = recipeIds
    .flatMap((id) => records.recipe.get(id) ?? [])
    .filter(({ ingredients }) => ingredients.length > 0);
  const recipeGroups = [...groupByKey(recipes, ({ id }) => id)];
  const lines = buildReview(
    recipes.filter(({ id }) => choices.get(id) !== false),
    getListRows(records.list_item, list?.id ?? ""),
  );
  const newLines = lines.filter(({ existingRow }) => !existingRow);
  const isSelected = (line: ReviewLine): boolean => choices.get(line.nameKey) ?? !line.existingRow;
  const selectedLines = lines.filter(isSelected);
  const isEveryNewLineSelected = newLines.every(isSelected);

  function setChoice(keys: string[], value: boolean): void {
    setChoices(new Map([...choices, ...keys.map((key) => [key, value] as const)]));
  }

  function chooseList(): void {
    const items = lists.map(({ id, name }) => ({
      label: name,
      isSelected: id === list?.id,
      onPress: () => setChosenListId(id),
    }));
    showMenu({ title: review.list, items });
  }

  function addSelectedLines(): void {
    // A second tap, while the screen slides away, must not add again.
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    const listId = list?.id ?? createId();
    navigation.goBack();
    mutate([
      ...(list ? [] : [createShoppingList(listId, listName)]),
      ...addIngredients(listId, selectedLines, getContext()),
    ]);
    showToast(review.added(selectedLines.length, listName), {
      label: review.view,
      onPress: () => navigation.navigate("ShoppingList", { listId }),
    });
  }

  const header = { title: review.title, titleVariant: "heading", subtitle } as const;
  if (recipes.length === 0) {
    return (
      <StackScreen {...header}>
        <EmptyState
          motif="pot"
          {...review.empty}
          action={{ label: review.empty.action, onPress: () => navigation.goBack() }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      {...header}
      isScrollable={false}
      footer={
        <Button
          label={review.add(selectedLines.length)}
          isDisabled={selectedLines.length === 0}
          onPress={addSelectedLines}
        />
      }
    >
      <SectionList
        header={
          <Stack gap="md">
            <RowGroup>
              <Row
                icon="cart-outline"
                title={review.list}
                value={listName}
                hasChevron={lists.length > 1}
                onPress={lists.length > 1 ? chooseList : undefined}
              />
            </RowGroup>
            {recipeGroups.length > 1 ? (
              <ChipGroup isScrollable>
                {recipeGroups.map(([id, group]) => (
                  <Chip
                    key={id}
                    role="checkbox"
                    tone="secondary"
                    label={review.repeated(group[0]!.name, group.length)}
                    leading={
                      <Icon
                        name={choices.get(id) === false ? "add" : "checkmark"}
                        size={16}
                        color="secondary"
                      />
                    }
                    isSelected={choices.get(id) !== false}
                    onPress={() => setChoice([id], choices.get(id) === false)}
                  />
                ))}
              </ChipGroup>
            ) : null}
            <View />
          </Stack>
        }
        sections={[
          {
            key: "new",
            title: review.toAdd,
            titleVariant: "label",
            action: (
              <Button
                variant="link"
                label={isEveryNewLineSelected ? review.selectNone : review.selectAll}
                onPress={() => setChoice(newLines.map(getLineKey), !isEveryNewLineSelected)}
              />
            ),
            items: newLines,
          },
          {
            key: "listed",
            title: review.onList,
            titleVariant: "label",
            items: lines.filter(({ existingRow }) => existingRow),
          },
        ]}
        getKey={getLineKey}
        renderItem={(line) => (
          <ReviewRow
            line={line}
            isSelected={isSelected(line)}
            hasSources={recipeGroups.length > 1}
            onChange={(value) => setChoice([line.nameKey], value)}
          />
        )}
      />
    </StackScreen>
  );
}

interface ReviewRowProps {
  line: ReviewLine;
  isSelected: boolean;
  hasSources: boolean;
  onChange: (isSelected: boolean) => void;
}

function ReviewRow({ line, isSelected, hasSources, onChange }: ReviewRowProps): ReactElement {
  const { existingRow } = line;
  const status =
    existingRow && (existingRow.isChecked ? review.inBasket : review.listed(existingRow.quantity));
  return (
    <Row
      role="checkbox"
      isChecked={isSelected}
      leading={<CheckMark isChecked={isSelected} />}
      title={line.name}
      subtitle={status ?? (hasSources ? line.recipeNames.join(", ") : undefined)}
      trailing={
        <View style={styles.quantity}>
          <Text variant="bodySmall" weight="bold" color="textMuted" align="right" maxFontSizeMultiplier={1.5}>
            {line.quantity}
          </Text>
        </View>
      }
      onPress={() => onChange(!isSelected)}
    />
  );
}

const styles = StyleSheet.create({ quantity: { maxWidth: "35%" } });
