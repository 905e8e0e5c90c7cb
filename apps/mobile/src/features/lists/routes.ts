import type { ScreenDefinitions, TabDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    ShoppingList: { listId: string; isAdding?: boolean };
    Note: { listId?: string };
  }
}

export const listTabs: TabDefinitions = {};

export const listScreens: ScreenDefinitions = {};
