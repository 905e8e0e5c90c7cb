import type { TabDefinitions } from "../../common/navigation";

import { HomeScreen } from "./HomeScreen";

export const homeTabs: TabDefinitions = { Home: HomeScreen };
