import type { ApiClient, Mutation, PullResponse, Schemas } from "@mantel/api";

// A full page or push is 2 MB, which a weak mobile connection needs this long for.
const TRANSFER_TIMEOUT_MS = 30_000;

export interface SyncTransport {
  push: (mutations: Mutation[]) => Promise<Schemas["Rejection"][]>;
  pull: (cursor: string | undefined) => Promise<PullResponse>;
}

export function createSyncTransport(api: ApiClient, householdId: string): SyncTransport {
  const options = { path: { household_id: householdId }, timeoutMs: TRANSFER_TIMEOUT_MS };
  return {
    async push(mutations) {
      const body = { mutations };
      const response = await api.request("post", "/api/households/{household_id}/mutations", {
        ...options,
        body,
      });
      return response.rejections;
    },
    pull: (cursor) =>
      api.request("get", "/api/households/{household_id}/records", { ...options, query: { cursor } }),
  };
}
