import type { ScreenDefinitions } from "../../common/navigation";

import { ReliabilityScreen } from "./ReliabilityScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    NotificationReliability: undefined;
  }
}

export const reminderScreens: ScreenDefinitions = {
  NotificationReliability: { component: ReliabilityScreen },
};
