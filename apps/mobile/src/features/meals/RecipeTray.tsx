import type { RecipeRecord } from "@mantel/sync";
import { radii, spacing } from "@mantel/theme";
import { Button, createStyles, IconTile, Inline, Row, Stack, Text, Touchable } from "@mantel/ui";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { useAppNavigation } from "../../common/navigation";
import { useTable } from "../sync";

import type { DragController } from "./DragController";
import { Draggable } from "./Draggable";
import { RecipePicture } from "./RecipePicture";
import { listRecipes } from "./recipes";
import { strings } from "./strings";

const TILE_WIDTH = 108;
const MAX_FONT_SCALE = 1.3;

export function RecipeTray({ controller }: { controller: DragController }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const recipes = listRecipes(useTable("recipe"));
  const isDragging = useStore(controller.store, ({ item }) => item !== null);

  if (recipes.length === 0) {
    return (
      <View style={styles.tray}>
        <Row
          leading={<IconTile icon="add" tone="primary" />}
          title={strings.recipes.add}
          isTitleBold
          subtitle={strings.tray.emptyHint}
          hasChevron
          onPress={() => navigation.navigate("RecipeEditor", {})}
        />
      </View>
    );
  }
  return (
    <View style={styles.tray}>
      <Inline gap="md" paddingHorizontal="lg">
        <Text role="heading" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {strings.tray.title}
        </Text>
        <Stack isFlexible>
          <Text
            variant="bodySmall"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {strings.tray.hint}
          </Text>
        </Stack>
        <Button variant="link" label={strings.tray.seeAll} onPress={() => navigation.navigate("Recipes")} />
      </Inline>
      <FlashList
        keyExtractor={({ id }) => id}
        renderScrollComponent={ScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        horizontal
        data={recipes}
        scrollEnabled={!isDragging}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
        renderItem={({ item }) => <TrayTile recipe={item} controller={controller} />}
      />
    </View>
  );
}

function TrayTile({
  recipe,
  controller,
}: {
  recipe: RecipeRecord;
  controller: DragController;
}): ReactElement {
  const navigation = useAppNavigation();
  const width = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { id: recipeId, name } = recipe;
  const item = useMemo(() => ({ recipeId, name }), [recipeId, name]);
  return (
    <Draggable controller={controller} item={item}>
      <Touchable
        aria-label={name}
        onPress={() => !controller.isHandlingTouch() && navigation.navigate("Recipe", { recipeId })}
        style={{ width, gap: spacing.xs, marginHorizontal: spacing.xs }}
      >
        <RecipePicture name={name} photoId={recipe.photo_id} size="tile" />
        <Text variant="bodySmall" weight="bold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </Text>
      </Touchable>
    </Draggable>
  );
}

const useStyles = createStyles((colors) => ({
  tray: {
    overflow: "hidden",
    marginHorizontal: -1,
    paddingTop: 2,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tiles: { paddingHorizontal: spacing.md },
}));
