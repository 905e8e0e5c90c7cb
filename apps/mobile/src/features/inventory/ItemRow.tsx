import { limits } from "@mantel/api";
import { type InventoryItemRecord, updateRecord } from "@mantel/sync";
import { Icon, IconTile, Row, Stepper, SwipeToDelete, Text } from "@mantel/ui";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useAppNavigation } from "../../common/navigation";
import { useFormatter, useToday } from "../session";
import { useDeleteWithUndo, useMutate } from "../sync";

import { describeDaysLeft, describeExpiry, getExpiryStatus } from "./expiry";
import { strings } from "./strings";

const LOCATION_ICONS = {
  freezer: { icon: "snow", tone: "blue" },
  medicine: { icon: "medkit", tone: "secondary" },
} as const;
const URGENCY_ICONS = {
  expired: { icon: "alert-circle", tone: "danger" },
  expiring: { icon: "time", tone: "warning" },
  valid: undefined,
} as const;
/** In points at the default text size. A narrower row gives the icon's room to the text. */
const MIN_WIDTH_WITH_ICON = 340;

/** The row of the Inventory screen. Taking the last one removes the item. */
export function ItemRow({ item }: { item: InventoryItemRecord }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const mutate = useMutate();
  const deleteWithUndo = useDeleteWithUndo();
  const { width, fontScale } = useWindowDimensions();
  const urgency = URGENCY_ICONS[getExpiryStatus(item.expiry, today)];
  const removeItem = (): void => deleteWithUndo([item], strings.removed(item.name));

  return (
    <SwipeToDelete key={item.id} onDelete={removeItem}>
      <Row
        leading={
          width / fontScale < MIN_WIDTH_WITH_ICON ? null : (
            <IconTile {...(urgency ?? LOCATION_ICONS[item.storage_location])} />
          )
        }
        title={item.name}
        isTitleBold
        subtitle={
          <Text
            variant="bodySmall"
            weight={urgency ? "bold" : "regular"}
            color={urgency?.tone ?? "textMuted"}
          >
            {describeExpiry(item.expiry, today, formatter)}
          </Text>
        }
        trailingControl={
          <Stepper
            value={item.quantity}
            {...limits.InventoryItemFields.quantity}
            decreaseLabel={item.quantity > 1 ? strings.decrease(item.name) : strings.remove(item.name)}
            increaseLabel={strings.increase(item.name)}
            onChange={(quantity) =>
              quantity === 0 ? removeItem() : mutate([updateRecord(item, { quantity })])
            }
          />
        }
        onPress={() => navigation.navigate("InventoryEditor", { itemId: item.id })}
      />
    </SwipeToDelete>
  );
}

/** The one-line row of Home, for a medicine that has expired or is about to. */
export function MedicineRow({ item }: { item: InventoryItemRecord }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { tone } = URGENCY_ICONS[getExpiryStatus(item.expiry, today)] ?? LOCATION_ICONS.medicine;
  return (
    <Row
      leading={<Icon name="medkit-outline" size={24} color={tone} />}
      title={item.name}
      badge={item.expiry ? { tone, label: describeDaysLeft(item.expiry, today) } : undefined}
      onPress={() => navigation.navigate("InventoryEditor", { itemId: item.id })}
    />
  );
}
