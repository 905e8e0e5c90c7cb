import { radii, sizes, spacing } from "@mantel/theme";
import { createStyles, Icon, IconButton, Inline, Text, Touchable, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";

import { strings } from "./strings";

export function HomeToolbar(): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useOverlays();
  const styles = useStyles();
  const { add } = strings;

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
          {strings.search}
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
