import { useOverlays } from "@mantel/ui";

import { countUnsentPhotos } from "../photos";
import { useRuntime, useSignedInState } from "../session";

import { strings } from "./strings";

/** Returns a function that signs out, and asks first if that would lose changes. */
export function useSignOut(): () => Promise<void> {
  const { sessions, services } = useRuntime();
  const { household } = useSignedInState();
  const { confirm } = useOverlays();
  return async () => {
    const state = household?.engine.store.getState();
    const photoCount = household ? await countUnsentPhotos(services, household) : 0;
    const unsentCount = photoCount + (state ? state.pendingEntries.length + state.rejectedEntries.length : 0);
    if (
      unsentCount === 0 ||
      (await confirm({ ...strings.signOut.dialog(unsentCount), isDestructive: true }))
    ) {
      await sessions.signOut();
    }
  };
}
