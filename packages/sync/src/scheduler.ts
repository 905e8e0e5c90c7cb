import type { SyncEngine } from "./engine";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncScheduler {
  requestSync: () => void;
  stop: () => void;
}

/** Returns an exponential delay with jitter, so that devices do not all retry at once after an outage. */
export function calculateRetryDelay(failureCount: number, random: number): number {
  const ceiling = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceiling * (0.5 + random / 2);
}

/** Syncs `engine` now, after each mutation, on request, and again after a failure. */
export function startSyncScheduler(engine: SyncEngine): SyncScheduler {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let observedSync: Promise<boolean> | undefined;
  let isStopped = false;

  function handleResult(isSuccess: boolean): void {
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (!isSuccess && !isStopped) {
      retryTimer = setTimeout(requestSync, calculateRetryDelay(failureCount, Math.random()));
    }
  }

  function requestSync(): void {
    clearTimeout(retryTimer);
    const sync = engine.sync();
    // Requests during one sync share its promise, and count as one attempt.
    if (sync !== observedSync) {
      observedSync = sync;
      void sync.then(handleResult);
    }
  }

  const unsubscribe = engine.store.subscribe((state, previousState) => {
    if (state.pendingEntries.length > previousState.pendingEntries.length) {
      requestSync();
    }
  });
  requestSync();

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
