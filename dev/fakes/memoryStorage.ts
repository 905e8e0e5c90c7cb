import type { KeyValueStorage } from "@mantel/sync";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Runs before each single-key write, and may throw to fail it. */
  beforeWrite: (key: string) => void;
}

export function createMemoryStorage(values: Map<string, string> = new Map()): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      storage.beforeWrite(key);
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}
