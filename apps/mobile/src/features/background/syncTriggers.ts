import { getActiveHousehold, type Runtime, type RuntimeEffect } from "../session/logic";

import { startHouseholdEffect } from "./householdEffect";

/** Lets the background task and the push gateway wake the app for as long as it has a household. */
export function startSyncTriggers(runtime: Runtime): RuntimeEffect {
  const { backgroundTask, pushGateway } = runtime.services;
  let isRegistered = false;

  const unsubscribe = pushGateway?.subscribeToMessages(() => getActiveHousehold(runtime)?.requestSync());
  const effect = startHouseholdEffect(runtime, {
    selectInputs: () => [],
    async apply({ householdId }) {
      if (isRegistered) {
        return;
      }
      await Promise.all([backgroundTask.setEnabled(true), pushGateway?.registerDevice(householdId)]);
      isRegistered = true;
    },
    async clear() {
      isRegistered = false;
      await Promise.all([backgroundTask.setEnabled(false), pushGateway?.unregisterDevice()]);
    },
  });

  return {
    flush: effect.flush,
    stop() {
      unsubscribe?.();
      effect.stop();
    },
  };
}
