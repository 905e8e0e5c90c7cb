/** The subset of AsyncStorage that the app uses. Each single-key write is atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface SyncScope {
  userId: string;
  householdId: string;
}

const STORAGE_FORMAT_VERSION = 1;

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value of this length stays below 256 KB. */
export const MAX_VALUE_LENGTH = 80_000;

export class StorageError extends Error {}

const ROOT_PREFIX = `v${STORAGE_FORMAT_VERSION}/`;
const UNSENT_SECTIONS = ["outbox", "uploads"];

/** Returns the prefix of all keys that hold data of one user in one household. */
export function getScopePrefix({ userId, householdId }: SyncScope): string {
  return `${ROOT_PREFIX}${userId}/${householdId}/`;
}

/**
 * Removes all household data except that of the signed-in user's current household. Other users'
 * unsent mutations and photos stay, to be sent when they sign in again.
 */
export async function pruneStorage(
  storage: KeyValueStorage,
  current: { userId: string | null; householdId: string | null },
): Promise<void> {
  const obsoleteKeys = (await listKeys(storage, ROOT_PREFIX)).filter((key) => {
    const [, userId, householdId, section] = key.split("/");
    return userId === current.userId
      ? householdId !== current.householdId
      : !UNSENT_SECTIONS.includes(section ?? "");
  });
  // Checkpoints go first, so that an interrupted call leaves no partial replica that looks complete.
  await storage.multiRemove(obsoleteKeys.filter((key) => key.endsWith("/checkpoint")));
  await storage.multiRemove(obsoleteKeys);
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the values whose key is `prefix` and an integer, in ascending order of that integer. */
export async function readIndexedValues(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[number, string][]> {
  const entries = await storage.multiGet(await listKeys(storage, prefix));
  return entries
    .flatMap(([key, value]): [number, string][] =>
      value === null ? [] : [[Number(key.slice(prefix.length)), value]],
    )
    .sort(([first], [second]) => first - second);
}
