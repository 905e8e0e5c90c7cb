import type { Reminder } from "@mantel/api";
import type { ComponentType } from "react";

import type { Occurrence } from "../schedule/logic";

export * from "./routes";

/** The "Reminders" section of the event editor. */
export const ReminderFields: ComponentType<{
  reminders: Reminder[];
  isAllDay: boolean;
  onChange: (reminders: Reminder[]) => void;
}> = () => null;
/** The "Reminders" section of the event detail. */
export const ReminderSummary: ComponentType<{ occurrence: Occurrence }> = () => null;
/** Home's warning. */
export const ReliabilityBanner: ComponentType = () => null;
/** The "Notification reliability" row of More and Settings, with its status badge. */
export const ReliabilityRow: ComponentType = () => null;
/** The "Remind me of events I'm not in" row of Settings. */
export const HouseholdRemindersRow: ComponentType = () => null;
/** Covers the app while an alarm rings. */
export const AlarmOverlay: ComponentType = () => null;
