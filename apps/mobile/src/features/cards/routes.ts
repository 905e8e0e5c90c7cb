import type { ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    Cards: undefined;
    CardCheckout: { cardId: string };
  }
}

export const cardScreens: ScreenDefinitions = {};
