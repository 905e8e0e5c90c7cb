import { startSyncTriggers } from "../features/background/logic";
import { startReminderEffect } from "../features/reminders/logic";
import type { Runtime, RuntimeEffect } from "../features/session";
import { startWidgetEffect } from "../features/widgets/logic";

/** Starts the widget and reminder updates of a new runtime. */
export function startAlertEffects(runtime: Runtime): RuntimeEffect[] {
  return [startWidgetEffect(runtime), startReminderEffect(runtime), startSyncTriggers(runtime)];
}
