import type { ScreenDefinitions } from "../../common/navigation";

import { AssistantScreen } from "./AssistantScreen";

export * from "./rows";

declare module "../../common/navigation" {
  interface RouteParams {
    Assistant: undefined;
  }
}

export const assistantScreens: ScreenDefinitions = { Assistant: { component: AssistantScreen } };
