import type { Schemas } from "./types";

export const NETWORK_ERROR_CODE = "network_error";

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    readonly details: Schemas["ErrorDetail"][] = [],
  ) {
    super(`API request failed with code=${code}, status=${status}`);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : "unexpected_error";
}
