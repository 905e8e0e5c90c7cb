import { Tile } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useToday } from "../session";
import { useTable } from "../sync";

import { getExpiryStatus, listExpiringMedicines } from "./expiry";
import { strings } from "./strings";

export function InventoryTile(): ReactElement {
  const navigation = useAppNavigation();
  const table = useTable("inventory_item");
  const today = useToday();
  const statuses = [...table.values()].map((item) => getExpiryStatus(item.expiry, today));
  const expiringCount = statuses.filter((status) => status === "expiring").length;
  const expiredCount = statuses.filter((status) => status === "expired").length;
  const location = listExpiringMedicines(table, today).length > 0 ? "medicine" : "freezer";

  function getSummary(): string {
    if (expiringCount > 0) {
      return strings.tile.expiring(expiringCount);
    }
    if (expiredCount > 0) {
      return strings.tile.expired(expiredCount);
    }
    return table.size > 0 ? strings.tile.items(table.size) : strings.tile.empty;
  }

  return (
    <Tile
      icon="snow"
      tone="blue"
      title={strings.title}
      summary={getSummary()}
      onPress={() => navigation.navigate("Inventory", { location })}
    />
  );
}
