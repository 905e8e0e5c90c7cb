import { ApiError } from "@mantel/api";
import { calculateRetryDelay, type HiddenRecords, type SyncState } from "@mantel/sync";

import type { Services } from "../../platform/services";
import { startHouseholdEffect } from "../background/logic";
import { type ActiveHousehold, getActiveHousehold, type Runtime, type RuntimeEffect } from "../session/logic";

import { getPhotoCache, getPhotoFileName } from "./PhotoCache";

const TRANSFER_TIMEOUT_MS = 60_000;
/** The statuses with which the server refuses the photo itself, so that a retry is useless. */
const REJECTION_STATUSES: (number | null)[] = [409, 413, 422];

/** Cards come first, since they are needed at a till with no signal. */
function listPhotoIds({ loyalty_card, recipe }: HiddenRecords): string[] {
  return [...loyalty_card.values(), ...recipe.values()].flatMap((record) => record.photo_id ?? []);
}

/** Counts the photos that a record shows and the server lacks. Before the first download, any may be shown. */
export async function countUnsentPhotos(services: Services, household: ActiveHousehold): Promise<number> {
  const uploadIds = await getPhotoCache(services).listUploads(household);
  const { records, hasReplica } = household.engine.store.getState();
  const shownIds = listPhotoIds(records);
  return uploadIds.filter((photoId) => !hasReplica || shownIds.includes(photoId)).length;
}

/** Returns the photos that Undo, or retrying a rejected change, would show again. */
function listRestorablePhotoIds({ hiddenRecords, rejectedEntries }: SyncState): string[] {
  const rejectedFields = rejectedEntries.flatMap(({ mutation }) =>
    mutation.changes.map(({ fields }) => fields),
  );
  return [
    ...listPhotoIds(hiddenRecords),
    ...rejectedFields.flatMap((fields) => ("photo_id" in fields ? (fields.photo_id ?? []) : [])),
  ];
}

function getPhotoUrl({ householdId }: ActiveHousehold, photoId: string): string {
  return `/api/households/${householdId}/photos/${photoId}`;
}

/** Uploads the photos taken on this device, downloads every other one, and erases them with the household. */
export function startPhotoUploads(runtime: Runtime): RuntimeEffect {
  const cache = getPhotoCache(runtime.services);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let previousTransferIds = "";
  let isStopped = false;

  async function uploadPhoto(household: ActiveHousehold, photoId: string): Promise<void> {
    const fileName = getPhotoFileName(household, photoId);
    const body = await runtime.services.photoFiles.readFile(fileName);
    try {
      const url = getPhotoUrl(household, photoId);
      await household.api.send({
        method: "put",
        url,
        body,
        contentType: "image/jpeg",
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      await cache.removeUpload(household, fileName);
    } catch (error) {
      if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) {
        throw error;
      }
      cache.setRejectionCode(fileName, error.code);
    }
  }

  async function downloadPhoto(household: ActiveHousehold, photoId: string): Promise<void> {
    const url = getPhotoUrl(household, photoId);
    const jpeg = await household.api.send({
      method: "get",
      url,
      responseType: "arraybuffer",
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    await cache.writeFile(getPhotoFileName(household, photoId), jpeg as ArrayBuffer);
  }

  /** Removes the photos of editors that an earlier process left unsaved, and those that no record shows. */
  async function removeUnusedPhotos(household: ActiveHousehold): Promise<void> {
    const uploadIds = await cache.listUploads(household);
    const state = household.engine.store.getState();
    const usedIds = new Set([...listPhotoIds(state.records), ...listRestorablePhotoIds(state)]);
    for (const photoId of uploadIds) {
      const fileName = getPhotoFileName(household, photoId);
      if (!usedIds.has(photoId) && !cache.draftFileNames.has(fileName)) {
        await cache.removeUpload(household, fileName);
      }
    }
    await cache.pruneFiles([...usedIds].map((photoId) => getPhotoFileName(household, photoId)));
  }

  /** Resolves to whether every transfer has finished. */
  async function transferPhotos(household: ActiveHousehold): Promise<boolean> {
    const uploadIds = await cache.listUploads(household);
    const { uris, rejectionCodes } = cache.store.getState();
    const photoIds = [...new Set(listPhotoIds(household.engine.store.getState().records))];
    const uploads = photoIds.filter(
      (id) => uploadIds.includes(id) && !rejectionCodes.has(getPhotoFileName(household, id)),
    );
    const downloads = photoIds.filter((id) => !uris.has(getPhotoFileName(household, id)));
    const transferIds = [...uploads, ...downloads];
    if (transferIds.join() !== previousTransferIds) {
      previousTransferIds = transferIds.join();
      failureCount = 0;
    }

    let isComplete = true;
    for (const [index, photoId] of transferIds.entries()) {
      if (isStopped || getActiveHousehold(runtime) !== household) {
        return true;
      }
      try {
        await (index < uploads.length ? uploadPhoto : downloadPhoto)(household, photoId);
      } catch (error) {
        // A record arrives before its photo, so one missing photo must not hold up the others.
        isComplete = false;
        if (error instanceof ApiError && error.status === null) {
          break;
        }
      }
    }
    return isComplete;
  }

  const effect = startHouseholdEffect(runtime, {
    selectInputs: ({ records, failureCode }) => [records.recipe, records.loyalty_card, failureCode],
    async apply(household) {
      clearTimeout(retryTimer);
      await removeUnusedPhotos(household);
      if (!(await transferPhotos(household)) && !isStopped) {
        retryTimer = setTimeout(
          () => void effect.flush(),
          calculateRetryDelay(++failureCount, Math.random()),
        );
      }
    },
    async clear() {
      clearTimeout(retryTimer);
      // Waits for the session's transition, whose last step erases the signed-out user's upload keys.
      await runtime.sessions.load();
      cache.draftFileNames.clear();
      await cache.pruneFiles([]);
    },
  });
  // The effect's first run loads again, and reports a failure.
  cache.load().catch(() => undefined);

  return {
    flush: effect.flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      effect.stop();
    },
  };
}
