import type { ScreenDefinitions } from "../../common/navigation";

import { SearchScreen } from "./SearchScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Search: undefined;
  }
}

export const searchScreens: ScreenDefinitions = { Search: { component: SearchScreen } };
