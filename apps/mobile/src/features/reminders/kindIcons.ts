import type { Reminder } from "@mantel/api";
import type { IconName } from "@mantel/ui";

export const KIND_ICONS: Record<Reminder["kind"], IconName> = {
  normal: "notifications-outline",
  enhanced: "alarm-outline",
};
