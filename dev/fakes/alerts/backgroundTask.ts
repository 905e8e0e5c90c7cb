import type { BackgroundTaskService } from "../../../apps/mobile/src/platform/backgroundTask/types";

export interface FakeBackgroundTask extends BackgroundTaskService {
  isEnabled: boolean;
  /** Runs the task as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let definedTask: (() => Promise<void>) | undefined;
  const fake: FakeBackgroundTask = {
    isEnabled: false,
    defineTask(task) {
      definedTask = task;
    },
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
    },
    async runTask() {
      if (!definedTask) {
        throw new Error("runTask was called before defineTask");
      }
      await definedTask();
    },
  };
  return fake;
}
