import type { ColorScheme } from "@mantel/theme";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

export interface SystemAppearance {
  /** Makes the system's own pickers, keyboard and bars follow the app. */
  overrideScheme: (scheme: ColorScheme | "system") => void;
  setBackgroundColor: (color: string) => void;
  hideSplash: () => void;
}

// Must run while the bundle loads, before the first frame hides the splash screen.
void preventAutoHideAsync();

export const systemAppearance: SystemAppearance = {
  overrideScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
  // Rejects on Android when the process has no activity, in which case there is nothing to paint.
  setBackgroundColor: (color) => void setBackgroundColorAsync(color).catch(() => undefined),
  hideSplash: hide,
};
