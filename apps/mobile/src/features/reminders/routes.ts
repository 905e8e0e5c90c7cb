import type { ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    NotificationReliability: undefined;
  }
}

export const reminderScreens: ScreenDefinitions = {};
