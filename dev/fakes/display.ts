import type { Display } from "@mantel/mobile/src/platform/display";

export interface FakeDisplay extends Display {
  brightness: number;
  isKeptAwake: boolean;
}

/** Behaves as iOS does, where a wrong saved value would stick. */
export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    brightness: 0.4,
    isKeptAwake: false,
    getBrightness: async () => display.brightness,
    setBrightness: async (brightness) => void (display.brightness = brightness),
    restoreBrightness: (savedBrightness) => display.setBrightness(savedBrightness),
    setKeepAwake: async (isKeptAwake) => void (display.isKeptAwake = isKeptAwake),
  };
  return display;
}
