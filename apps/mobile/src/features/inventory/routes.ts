import type { LinkResolvers, ScreenDefinitions } from "../../common/navigation";

import type { StorageLocation } from "./expiry";
import { InventoryEditorScreen } from "./InventoryEditorScreen";
import { InventoryScreen } from "./InventoryScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Inventory: { location?: StorageLocation } | undefined;
    InventoryEditor: { itemId?: string; location?: StorageLocation };
  }
}

export const inventoryScreens: ScreenDefinitions = {
  Inventory: { component: InventoryScreen },
  InventoryEditor: { component: InventoryEditorScreen, isModal: true },
};

export const inventoryLinks: LinkResolvers = {
  medicines: ({ id }, records) =>
    records.inventory_item.has(id)
      ? { name: "InventoryEditor", params: { itemId: id } }
      : { name: "Inventory", params: { location: "medicine" } },
};
