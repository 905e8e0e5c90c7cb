import type { TabDefinitions } from "../../common/navigation";

import { MoreScreen } from "./MoreScreen";

export const moreTabs: TabDefinitions = { More: MoreScreen };
