import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import type { BackgroundTaskService } from "./types";

const TASK_NAME = "mantel-background-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTask(): BackgroundTaskService {
  return {
    defineTask(task) {
      TaskManager.defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTask.BackgroundTaskResult.Success,
          () => BackgroundTask.BackgroundTaskResult.Failed,
        ),
      );
    },
    setEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
