import { memoizeByIdentity } from "../common/memoize";
import { startMedicineNotifications } from "../features/inventory";
import { startPhotoUploads } from "../features/photos";
import { startExportCleanup } from "../features/privacy";
import { createRuntime, type Runtime } from "../features/session";
import type { Services } from "../platform/services";

import { startAlertEffects } from "./alertEffects";

export interface AppRuntime extends Runtime {
  /** Resolves once every effect has applied the current state. */
  flushEffects: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Returns the process's one runtime, started on first use, so that only one sync engine writes storage. */
export const getAppRuntime = memoizeByIdentity((services: Services): AppRuntime => {
  const runtime = createRuntime(services);
  const effects = [
    ...startAlertEffects(runtime),
    startMedicineNotifications(runtime),
    startPhotoUploads(runtime),
    startExportCleanup(runtime),
  ];
  const unsubscribe = services.lifecycle.subscribeToActivity((isActive) => {
    if (isActive) {
      runtime.clock.refresh();
      // Storage that was unreadable in the background, such as before the first unlock, is readable now.
      void runtime.sessions.load();
    }
  });
  void runtime.sessions.load();

  return {
    ...runtime,
    async flushEffects() {
      await Promise.allSettled(effects.map((effect) => effect.flush()));
    },
    stop() {
      unsubscribe();
      effects.forEach((effect) => effect.stop());
      runtime.clock.stop();
      return runtime.sessions.stop();
    },
  };
});
