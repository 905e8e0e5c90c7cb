import type { RecipeRecord } from "@mantel/sync";
import { radii, spacing } from "@mantel/theme";
import { createStyles, EmptyState, SearchField, Stack, Text, Touchable, useBottomPadding } from "@mantel/ui";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { SyncStatus, useTable } from "../sync";

import { isHeading } from "./ingredients";
import { RecipePicture } from "./RecipePicture";
import { filterRecipes } from "./recipes";
import { strings } from "./strings";

const MIN_CARD_WIDTH = 150;
const CARD_MARGIN = spacing.md / 2;

export function RecipesScreen({ navigation }: ScreenProps<"Recipes">): ReactElement {
  const table = useTable("recipe");
  const [query, setQuery] = useState("");
  const { title, fab, add, search, empty } = strings.recipes;
  const openEditor = (): void => navigation.navigate("RecipeEditor", {});

  if (table.size === 0) {
    return (
      <StackScreen title={title} toolbar={<SyncStatus />}>
        <EmptyState motif="pot" {...empty} action={{ icon: "add", label: add, onPress: openEditor }} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      toolbar={
        <>
          <SearchField label={search} value={query} onChangeText={setQuery} />
          <SyncStatus />
        </>
      }
      fab={{ label: fab, accessibilityLabel: add, onPress: openEditor }}
      isScrollable={false}
    >
      <RecipeGrid recipes={filterRecipes(table, query)} />
    </StackScreen>
  );
}

function RecipeGrid({ recipes }: { recipes: RecipeRecord[] }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale)));
  return (
    <FlashList
      key={columnCount}
      data={recipes}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg - CARD_MARGIN, paddingBottom }}
      ListEmptyComponent={<EmptyState motif="magnifier" {...strings.recipes.noMatch} />}
      renderItem={({ item: { id, name, photo_id, ingredients, servings } }) => (
        <Touchable onPress={() => navigation.navigate("Recipe", { recipeId: id })} style={styles.card}>
          <RecipePicture name={name} photoId={photo_id} size="card" />
          <Stack padding="sm">
            <Text weight="bold" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {strings.recipes.summary(ingredients.filter((line) => !isHeading(line)).length, servings)}
            </Text>
          </Stack>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    marginHorizontal: CARD_MARGIN,
    marginBottom: spacing.md,
    padding: CARD_MARGIN,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
