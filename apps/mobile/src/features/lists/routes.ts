import type { ScreenDefinitions, TabDefinitions } from "../../common/navigation";

import { ListsScreen } from "./ListsScreen";
import { NoteScreen } from "./NoteScreen";
import { ProductScannerScreen } from "./ProductScannerScreen";
import { ShoppingListScreen } from "./ShoppingListScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    ShoppingList: { listId: string; isAdding?: boolean };
    Note: { listId?: string };
    ProductScanner: { listId: string };
  }
}

export const listTabs: TabDefinitions = { Lists: ListsScreen };

export const listScreens: ScreenDefinitions = {
  ShoppingList: { component: ShoppingListScreen },
  Note: { component: NoteScreen },
  ProductScanner: { component: ProductScannerScreen, isModal: true },
};
