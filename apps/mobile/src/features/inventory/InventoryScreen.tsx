import type { InventoryItemRecord } from "@mantel/sync";
import { EmptyState, SectionList, SegmentedControl } from "@mantel/ui";
import { type ReactElement, useMemo } from "react";

import type { ScreenProps } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { useToday } from "../session";
import { SyncStatus, useTable } from "../sync";

import { getExpiryStatus, listItems } from "./expiry";
import { ItemRow } from "./ItemRow";
import { PermissionBanner, useIsPermissionMissing } from "./permission";
import { strings } from "./strings";

const getItemKey = (item: InventoryItemRecord): string => item.id;

export function InventoryScreen({ navigation, route }: ScreenProps<"Inventory">): ReactElement {
  const location = route.params?.location ?? "freezer";
  const table = useTable("inventory_item");
  const today = useToday();
  const isPermissionMissing = useIsPermissionMissing();
  const items = useMemo(() => listItems(table, location), [table, location]);
  const sections = useMemo(
    () => [
      { key: "urgent", items: items.filter((item) => getExpiryStatus(item.expiry, today) !== "valid") },
      { key: "valid", items: items.filter((item) => getExpiryStatus(item.expiry, today) === "valid") },
    ],
    [items, today],
  );
  const needsPermission = isPermissionMissing && location === "medicine" && items.some((item) => item.expiry);
  const openEditor = (): void => navigation.navigate("InventoryEditor", { location });

  return (
    <StackScreen
      title={strings.title}
      toolbar={
        <>
          <SegmentedControl
            labels={strings.locations}
            value={location}
            onChange={(value) => navigation.setParams({ location: value })}
          />
          <SyncStatus />
        </>
      }
      fab={
        items.length === 0
          ? undefined
          : { label: strings.fab[location], accessibilityLabel: strings.add[location], onPress: openEditor }
      }
      isScrollable={false}
    >
      <SectionList
        key={location}
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => <ItemRow item={item} />}
        header={needsPermission ? <PermissionBanner /> : undefined}
        emptyState={
          <EmptyState
            motif={location}
            {...strings.empty[location]}
            action={{ icon: "add", label: strings.add[location], onPress: openEditor }}
          />
        }
      />
    </StackScreen>
  );
}
