import type { ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    WidgetsHelp: undefined;
  }
}

export const widgetScreens: ScreenDefinitions = {};
