export interface BackgroundTaskService {
  /** Must be called while the entry file loads, because the system can start the task with no UI. */
  defineTask(task: () => Promise<void>): void;
  /** Asks the system to run the task periodically, or to stop running it. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
