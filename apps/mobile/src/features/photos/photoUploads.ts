import type { Runtime, RuntimeEffect } from "../session/logic";

export function startPhotoUploads(_runtime: Runtime): RuntimeEffect {
  return { flush: async () => undefined, stop: () => undefined };
}
