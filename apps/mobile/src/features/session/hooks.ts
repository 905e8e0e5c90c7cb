import type { ApiClient } from "@mantel/api";
import { createContext, useContext, useEffect } from "react";
import { useStore } from "zustand";

import type { IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import type { Services } from "../../platform/services";

import type { Preferences } from "./preferences";
import type { Runtime } from "./runtime";
import type { Account, ActiveHousehold, SignedInState } from "./types";

export const RuntimeContext = createContext<Runtime | null>(null);
/** A context rather than a store, so that a screen never renders with the state that unmounts it. */
export const SignedInContext = createContext<SignedInState | null>(null);

function requireValue<Value>(value: Value | null, name: string): Value {
  if (value === null) {
    throw new Error(`${name} is not available in this part of the component tree`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return requireValue(useContext(RuntimeContext), "RuntimeContext");
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSignedInState(): SignedInState {
  return requireValue(useContext(SignedInContext), "SignedInContext");
}

export function useAccount(): Account {
  return useSignedInState().account;
}

/** Reads the account again on mount, since another device may have changed it. Offline, the stored one stands. */
export function useAccountRefresh(): void {
  const { sessions } = useRuntime();
  useEffect(() => void sessions.refreshAccount().catch(() => undefined), [sessions]);
}

export function useApi(): ApiClient {
  return useSignedInState().api;
}

export function useActiveHousehold(): ActiveHousehold {
  return requireValue(useSignedInState().household, "household");
}

/** Returns the start of the current minute, and renders again every minute. */
export function useNow(): number {
  return useStore(useRuntime().clock, (clock) => clock.now);
}

export function useToday(): IsoDate {
  return useStore(useRuntime().clock, (clock) => clock.today);
}

/** Its `region` has the device's time zone and first weekday. */
export function useFormatter(): Formatter {
  return useStore(useRuntime().clock, (clock) => clock.formatter);
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences);
}
