import type { ScreenDefinitions } from "../../common/navigation";

import { UnsentChangesScreen } from "./UnsentChangesScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    UnsentChanges: undefined;
  }
}

export const syncScreens: ScreenDefinitions = { UnsentChanges: { component: UnsentChangesScreen } };
