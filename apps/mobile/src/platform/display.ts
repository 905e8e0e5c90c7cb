import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

export interface Display {
  /** From 0 to 1. */
  getBrightness: () => Promise<number>;
  setBrightness: (brightness: number) => Promise<void>;
  /** Android returns control to the system. iOS cannot, so it writes `savedBrightness` back. */
  restoreBrightness: (savedBrightness: number) => Promise<void>;
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
}

const KEEP_AWAKE_TAG = "checkout";

export const display: Display = {
  getBrightness: getBrightnessAsync,
  setBrightness: setBrightnessAsync,
  restoreBrightness: (savedBrightness) =>
    Platform.OS === "android" ? restoreSystemBrightnessAsync() : setBrightnessAsync(savedBrightness),
  setKeepAwake: (isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
