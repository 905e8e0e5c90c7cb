import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { memoizeByIdentity } from "../../common/memoize";
import type { Services } from "../../platform/services";
import { useServices } from "../session";

import { createBrightnessBoost } from "./brightness";

const getBrightnessBoost = memoizeByIdentity(({ display, crashReporter }: Services) =>
  createBrightnessBoost(display, (error) => crashReporter?.recordError(error)),
);

/** Keeps the display awake at maximum brightness while the screen is focused and the app is active. */
export function useBrightnessBoost(): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      const holder = {};
      const setEnabled = (isEnabled: boolean): void =>
        void getBrightnessBoost(services).setEnabled(holder, isEnabled);
      setEnabled(services.lifecycle.isActive());
      const unsubscribe = services.lifecycle.subscribeToActivity(setEnabled);
      return () => {
        unsubscribe();
        setEnabled(false);
      };
    }, [services]),
  );
}
