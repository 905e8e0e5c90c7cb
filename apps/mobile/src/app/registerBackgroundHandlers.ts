import type { Services } from "../platform/services";

/** Called by both entries while the bundle loads. */
export function registerBackgroundHandlers(_services: Services): void {}
