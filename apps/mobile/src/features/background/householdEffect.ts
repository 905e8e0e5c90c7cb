import type { SyncState } from "@mantel/sync";

import {
  type ActiveHousehold,
  getActiveHousehold,
  type Runtime,
  type RuntimeEffect,
  subscribeToHousehold,
} from "../session/logic";

import { createSerialTask } from "./serialTask";

const DEBOUNCE_MS = 300;

export interface HouseholdEffectHandlers {
  /** The effect runs again when the identity of one of these values changes. */
  selectInputs: (state: SyncState) => unknown[];
  apply: (household: ActiveHousehold) => Promise<void>;
  /** Removes everything that `apply` has put on the device, in this process or an earlier one. */
  clear: () => Promise<void>;
}

/**
 * Keeps something outside the app in line with the active household. It applies after a change of its
 * inputs, date or region and on each change of the app's activity, and clears when the household ends.
 */
export function startHouseholdEffect(runtime: Runtime, handlers: HouseholdEffectHandlers): RuntimeEffect {
  const { services, sessions, clock } = runtime;
  /** Undefined until the first run, because an earlier process may have left something to clear. */
  let appliedMemberId: string | null | undefined;
  let previousInputs: unknown[] = [];

  async function run(): Promise<void> {
    // A session that is loading or unreadable says nothing about being signed out.
    if (!["signedIn", "signedOut"].includes(sessions.store.getState().status)) {
      return;
    }
    const household = getActiveHousehold(runtime);
    const memberId = household?.memberId ?? null;
    const hasHouseholdEnded =
      appliedMemberId === undefined ? !household : appliedMemberId !== memberId && appliedMemberId !== null;
    if (hasHouseholdEnded) {
      await handlers.clear();
    }
    appliedMemberId = memberId;
    if (household?.engine.store.getState().hasReplica) {
      await handlers.apply(household);
    }
  }

  const task = createSerialTask(run, DEBOUNCE_MS, (error) => {
    // Any later change now counts as new input, and retries.
    previousInputs = [];
    services.crashReporter?.recordError(error);
  });

  function handleHouseholdChange(): void {
    const household = getActiveHousehold(runtime);
    const state = household?.engine.store.getState();
    const inputs = state ? [household, state.hasReplica, ...handlers.selectInputs(state)] : [];
    const hasChanged = inputs.some((input, index) => input !== previousInputs[index]);
    previousInputs = inputs;
    // Timers do not run while the app is in the background.
    if (!household || (hasChanged && !services.lifecycle.isActive())) {
      void task.flush();
    } else if (hasChanged) {
      task.request();
    }
  }

  const unsubscribers = [
    subscribeToHousehold(runtime, handleHouseholdChange),
    services.lifecycle.subscribeToActivity(() => void task.flush()),
    clock.subscribe((state, previous) => {
      if (state.today !== previous.today || state.formatter !== previous.formatter) {
        task.request();
      }
    }),
  ];
  handleHouseholdChange();

  return {
    flush: task.flush,
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      task.stop();
    },
  };
}
