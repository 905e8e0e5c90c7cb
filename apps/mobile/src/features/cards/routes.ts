import type { ScreenDefinitions } from "../../common/navigation";

import { CardCheckoutScreen } from "./CardCheckoutScreen";
import { CardEditorScreen } from "./CardEditorScreen";
import { CardsScreen } from "./CardsScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Cards: undefined;
    CardCheckout: { cardId: string };
    CardEditor: { cardId?: string; unsavedChanges?: object };
  }
}

export const cardScreens: ScreenDefinitions = {
  Cards: { component: CardsScreen },
  CardCheckout: { component: CardCheckoutScreen, isModal: true },
  CardEditor: { component: CardEditorScreen, isModal: true },
};
