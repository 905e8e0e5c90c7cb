import { Alegreya_800ExtraBold } from "@expo-google-fonts/alegreya/800ExtraBold";
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_600SemiBold } from "@expo-google-fonts/nunito-sans/600SemiBold";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { colors, type ColorScheme } from "@mantel/theme";
import { ErrorBoundary, iconFont, ThemeProvider } from "@mantel/ui";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { type Runtime, RuntimeContext } from "../features/session";
import type { Services } from "../platform/services";

import { getAppRuntime } from "./appRuntime";
import { FailureScreen } from "./FailureScreen";
import { SessionRoot } from "./SessionRoot";
import { strings } from "./strings";

const FONTS = {
  Alegreya_800ExtraBold,
  NunitoSans_400Regular,
  NunitoSans_600SemiBold,
  NunitoSans_700Bold,
  ...iconFont,
};

export function App({ services }: { services: Services }): ReactElement | null {
  const runtime = getAppRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionLoaded = useStore(runtime.sessions.store, (session) => session.status !== "loading");
  const arePreferencesLoaded = usePreferenceSetup(runtime);
  const scheme = useAppliedScheme(runtime);
  const isReady = (areFontsLoaded || fontError !== null) && isSessionLoaded && arePreferencesLoaded;

  useEffect(() => {
    if (isReady) {
      services.systemAppearance.hideSplash();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <ThemeProvider scheme={scheme}>
              <StatusBar style={scheme === "dark" ? "light" : "dark"} />
              <ErrorBoundary
                onError={(error) => services.crashReporter?.recordError(error)}
                renderFallback={(reset) => <FailureScreen {...strings.crash} onRetry={reset} />}
              >
                <SessionRoot />
              </ErrorBoundary>
            </ThemeProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function usePreferenceSetup({ preferences }: Runtime): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void preferences.load().then(() => setIsLoaded(true));
  }, [preferences]);
  return isLoaded;
}

function useAppliedScheme({ preferences, services: { systemAppearance } }: Runtime): ColorScheme {
  const appearance = useStore(preferences, (state) => state.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  useEffect(() => systemAppearance.overrideScheme(appearance), [systemAppearance, appearance]);
  useEffect(() => systemAppearance.setBackgroundColor(colors[scheme].background), [systemAppearance, scheme]);
  return scheme;
}
