import type { Services } from "../../platform/services";

import { type ClockStore, startClockStore } from "./clockStore";
import { createPreferenceStore, type PreferenceStore } from "./preferences";
import { SessionManager } from "./SessionManager";
import type { ActiveHousehold } from "./types";

/** The state of one process, shared by the screens, the background task and the widget handler. */
export interface Runtime {
  services: Services;
  sessions: SessionManager;
  clock: ClockStore;
  preferences: PreferenceStore;
}

/** Work that follows the records whether or not a screen is mounted, such as widgets and reminders. */
export interface RuntimeEffect {
  /** Resolves once the effect has applied the current state. The background task awaits it. */
  flush: () => Promise<void>;
  stop: () => void;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    sessions: new SessionManager(services),
    clock: startClockStore(services.clock),
    preferences: createPreferenceStore(services.storage),
  };
}

export function getActiveHousehold({ sessions }: Runtime): ActiveHousehold | null {
  const session = sessions.store.getState();
  return session.status === "signedIn" ? session.household : null;
}

/** Calls `listener` when the session or the active household's sync state changes. Returns an unsubscribe function. */
export function subscribeToHousehold(runtime: Runtime, listener: () => void): () => void {
  let unsubscribeFromEngine = getActiveHousehold(runtime)?.engine.store.subscribe(listener);
  const unsubscribeFromSession = runtime.sessions.store.subscribe(() => {
    unsubscribeFromEngine?.();
    unsubscribeFromEngine = getActiveHousehold(runtime)?.engine.store.subscribe(listener);
    listener();
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromEngine?.();
  };
}
