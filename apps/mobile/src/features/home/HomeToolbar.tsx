import { radii, sizes, spacing } from "@mantel/theme";
import {
  createStyles,
  Icon,
  IconButton,
  Inline,
  Text,
  Touchable,
  useIsCramped,
  useOverlays,
} from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { listShoppingLists } from "../lists";
import { useRecords } from "../sync";

import { strings } from "./strings";

export function HomeToolbar(): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useOverlays();
  const records = useRecords();
  const isCramped = useIsCramped();
  const styles = useStyles();
  const { add } = strings;

  function chooseList(): void {
    const items = listShoppingLists(records).map(({ id, name }) => ({
      label: name,
      onPress: () => navigation.navigate("ShoppingList", { listId: id, isAdding: true }),
    }));
    if (items.length > 1) {
      showMenu({ title: add.whichList, items });
    } else if (items[0]) {
      items[0].onPress();
    } else {
      navigation.navigate("Tabs", { screen: "Lists" });
    }
  }

  function showAddMenu(): void {
    showMenu({
      title: add.label,
      items: [
        { label: add.event, icon: "calendar-outline", onPress: () => navigation.navigate("EventEditor", {}) },
        {
          label: add.task,
          icon: "checkmark-done-outline",
          onPress: () => navigation.navigate("TaskEditor", {}),
        },
        { label: add.listItem, icon: "cart-outline", onPress: chooseList },
        {
          label: add.expense,
          icon: "wallet-outline",
          onPress: () => navigation.navigate("ExpenseEditor", {}),
        },
      ],
    });
  }

  return (
    <Inline gap="sm">
      <Touchable
        aria-label={strings.search}
        onPress={() => navigation.navigate("Search")}
        style={styles.search}
      >
        <Icon name="search" size={20} />
        <Text color="textMuted" numberOfLines={1}>
          {isCramped ? strings.shortSearch : strings.search}
        </Text>
      </Touchable>
      <IconButton icon="card-outline" label={strings.cards} onPress={() => navigation.navigate("Cards")} />
      <IconButton variant="primary" icon="add" label={add.label} onPress={showAddMenu} />
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  search: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
