import { getActiveHousehold } from "../features/session";
import type { Services } from "../platform/services";

import { getAppRuntime } from "./appRuntime";

async function syncInBackground(services: Services): Promise<void> {
  const runtime = getAppRuntime(services);
  await runtime.sessions.load();
  runtime.clock.refresh();
  // The stored records are applied first, because the system can end the task during a slow sync.
  await Promise.all([runtime.flushEffects(), getActiveHousehold(runtime)?.engine.sync()]);
  // Resolves after any transition that the sync has queued, such as the end of the session.
  await runtime.sessions.load();
  await runtime.flushEffects();
}

/** Called by both entries while the bundle loads. */
export function registerBackgroundHandlers(services: Services): void {
  services.widgets.registerHandler();
  services.backgroundTask.defineTask(() => syncInBackground(services));
}
