import { IconButton, Inline, Stack, Text, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useHousehold } from "../sync";

import { strings } from "./strings";

export function HomeToolbar(): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useOverlays();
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
      <Stack isFlexible paddingHorizontal="xs">
        <Text weight="bold" color="textMuted">
          {useHousehold().name}
        </Text>
      </Stack>
      <IconButton variant="primary" icon="add" label={add.label} onPress={showAddMenu} />
    </Inline>
  );
}
