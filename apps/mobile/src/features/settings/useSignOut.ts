import { useOverlays } from "@mantel/ui";

import { getPhotoCache } from "../photos";
import { useRuntime, useSignedInState } from "../session";

import { strings } from "./strings";

/** Returns a function that signs out, and asks first if that would lose changes. */
export function useSignOut(): () => Promise<void> {
  const { sessions, services } = useRuntime();
  const { household } = useSignedInState();
  const { confirm } = useOverlays();
  return async () => {
    const state = household?.engine.store.getState();
    const uploadIds = household ? await getPhotoCache(services).listUploads(household) : [];
    const unsentCount =
      uploadIds.length + (state ? state.pendingEntries.length + state.rejectedEntries.length : 0);
    if (
      unsentCount === 0 ||
      (await confirm({ ...strings.signOut.dialog(unsentCount), isDestructive: true }))
    ) {
      await sessions.signOut();
    }
  };
}
