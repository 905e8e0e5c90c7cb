import * as SecureStore from "expo-secure-store";

export interface SessionStore {
  /** Resolves to null only when signed out; a failed read rejects. */
  read: () => Promise<string | null>;
  write: (value: string | null) => Promise<void>;
}

const KEY = "session.v1";
// The default accessibility throws while an iPhone is locked, which is when background sync runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStore: SessionStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) =>
    value === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, value, OPTIONS),
};
