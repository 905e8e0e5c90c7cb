import type { KeyValueStorage } from "@mantel/sync";
import type { ColorScheme } from "@mantel/theme";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Settings of this device, which are not synced and outlive a sign-out. */
export interface Preferences {
  appearance: ColorScheme | "system";
  sendsCrashReports: boolean;
}

export interface PreferenceStore extends StoreApi<Preferences> {
  load: () => Promise<void>;
}

export function createPreferenceStore(storage: KeyValueStorage): PreferenceStore {
  const store = createStore(
    persist<Preferences>(() => ({ appearance: "system", sendsCrashReports: false }), {
      name: "preferences",
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  );
  return { ...store, load: async () => store.persist.rehydrate() };
}
