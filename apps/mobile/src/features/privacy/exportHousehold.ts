import { ApiError } from "@mantel/api";

import type { Services } from "../../platform/services";
import { type ActiveHousehold, getActiveHousehold, type Runtime, type RuntimeEffect } from "../session/logic";

const EXPORT_FILE_NAME = "mantel-export.zip";
const POLL_INTERVAL_MS = 500;

interface ExportOptions {
  signal: AbortSignal;
  /** From 0 to 1. At 1 the server has finished, and the download is running. */
  onProgress: (progress: number) => void;
}

/** Runs the server's export job, and returns the URI of the downloaded ZIP file. */
export async function exportHousehold(
  { api, engine, householdId }: ActiveHousehold,
  { files, connection }: Pick<Services, "files" | "connection">,
  { signal, onProgress }: ExportOptions,
): Promise<string> {
  // Otherwise the export would lack this device's latest edits.
  await engine.sendPending();
  let job = await api.request("post", "/api/households/{household_id}/exports", {
    path: { household_id: householdId },
  });
  const path = { household_id: householdId, export_id: job.id };
  while (job.status !== "ready") {
    if (job.status === "failed" || signal.aborted) {
      throw new ApiError("export_failed", null);
    }
    onProgress(job.progress);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    job = await api.request("get", "/api/households/{household_id}/exports/{export_id}", { path });
  }
  onProgress(1);
  const url = `${connection.baseUrl}/api/households/${householdId}/exports/${job.id}/file`;
  return files.download(url, api.getAccessToken(), EXPORT_FILE_NAME).catch(() => {
    throw new ApiError("download_failed", null);
  });
}

/** The downloaded file is a copy of the household, so it goes when the replica does. */
export function startExportCleanup(runtime: Runtime): RuntimeEffect {
  const stop = runtime.sessions.store.subscribe(() => {
    if (!getActiveHousehold(runtime)) {
      runtime.services.files.removeDownload(EXPORT_FILE_NAME);
    }
  });
  return { flush: async () => undefined, stop };
}
