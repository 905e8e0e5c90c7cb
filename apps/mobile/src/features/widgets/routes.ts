import type { ScreenDefinitions } from "../../common/navigation";

import { WidgetsHelpScreen } from "./WidgetsHelpScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    WidgetsHelp: undefined;
  }
}

export const widgetScreens: ScreenDefinitions = {
  WidgetsHelp: { component: WidgetsHelpScreen },
};
