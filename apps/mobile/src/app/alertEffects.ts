import type { Runtime, RuntimeEffect } from "../features/session";

/** Starts the widget and reminder updates of a new runtime. */
export function startAlertEffects(_runtime: Runtime): RuntimeEffect[] {
  return [];
}
