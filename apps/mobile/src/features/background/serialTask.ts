export interface SerialTask {
  /** Runs the task after the delay. Requests during the delay share that run. */
  request: () => void;
  /** Runs the task now, or after the run in progress, and resolves when it has finished. Never rejects. */
  flush: () => Promise<void>;
  stop: () => void;
}

/** Wraps `run` so that its runs never overlap, and at most one waits. */
export function createSerialTask(
  run: () => Promise<void>,
  delayMs: number,
  onError: (error: Error) => void,
): SerialTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun
        .then(() => {
          isQueued = false;
          return isStopped ? undefined : run();
        })
        .catch(onError);
    }
    return lastRun;
  }

  return {
    flush,
    request() {
      if (!isStopped) {
        timer ??= setTimeout(flush, delayMs);
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
