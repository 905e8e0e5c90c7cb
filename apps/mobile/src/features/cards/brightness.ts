import type { Display } from "../../platform/display";

export interface BrightnessBoost {
  /** Turns maximum brightness and keep-awake on or off for `holder`. They stay on while any holder has them enabled. */
  setEnabled: (holder: object, isEnabled: boolean) => Promise<void>;
}

/** Calls to `display` never overlap, so the boosted brightness is never read as the one to restore. */
export function createBrightnessBoost(display: Display, onError: (error: Error) => void): BrightnessBoost {
  const holders = new Set<object>();
  /** Set from before the boost until it has been restored. */
  let savedBrightness: number | undefined;
  let queue = Promise.resolve();

  async function applyBrightness(): Promise<void> {
    if (holders.size > 0) {
      savedBrightness ??= await display.getBrightness();
      await display.setBrightness(1);
    } else if (savedBrightness !== undefined) {
      await display.restoreBrightness(savedBrightness);
      savedBrightness = undefined;
    }
  }

  return {
    setEnabled(holder, isEnabled) {
      if (isEnabled) {
        holders.add(holder);
      } else {
        holders.delete(holder);
      }
      queue = queue
        .then(applyBrightness)
        .catch(onError)
        .then(() => display.setKeepAwake(holders.size > 0))
        .catch(onError);
      return queue;
    },
  };
}
