import type { ScreenDefinitions } from "../../common/navigation";

import { TaskEditorScreen } from "./TaskEditorScreen";
import { TasksScreen } from "./TasksScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Tasks: undefined;
    TaskEditor: { taskId?: string };
  }
}

export const taskScreens: ScreenDefinitions = {
  Tasks: { component: TasksScreen },
  TaskEditor: { component: TaskEditorScreen, isModal: true },
};
