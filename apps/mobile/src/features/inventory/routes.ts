import type { LinkResolvers, ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    Inventory: undefined;
    InventoryEditor: { itemId?: string };
  }
}

export const inventoryScreens: ScreenDefinitions = {};

export const inventoryLinks: LinkResolvers = {};
