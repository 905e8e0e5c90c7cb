import { NOTIFICATION_QUOTAS, selectEarliest } from "../../../apps/mobile/src/platform/notifications/budget";
import type {
  NotificationContent,
  NotificationGroup,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from "../../../apps/mobile/src/platform/notifications/types";

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The user's answer to the next permission prompt. */
  promptAnswer: "granted" | "denied";
  pending: Record<NotificationGroup, ScheduledNotification[]>;
  delivered: (NotificationContent & { group: NotificationGroup })[];
  /** Makes `replaceGroup` reject. */
  isFailing: boolean;
  /** Delivers the pending notifications whose time has come. */
  deliverDue(): void;
  /** Taps a notification. Without a subscriber, the tap waits for one, as at a cold start. */
  tap(url: string): void;
}

export function createFakeNotifications(
  platform: "android" | "ios",
  getNow: () => number,
): FakeNotifications {
  const listeners = new Set<(url: string) => void>();
  let launchUrl: string | null = null;

  function deliver(group: NotificationGroup, content: NotificationContent): void {
    if (fake.permission === "granted") {
      fake.delivered.push({ ...content, group });
    }
  }

  const fake: FakeNotifications = {
    permission: "granted",
    promptAnswer: "granted",
    pending: { reminders: [], medicines: [], snoozes: [] },
    delivered: [],
    isFailing: false,
    async replaceGroup(group, notifications) {
      if (fake.isFailing) {
        throw new Error(`replaceGroup failed for group=${group}: isFailing=true`);
      }
      fake.deliverDue();
      const quota = NOTIFICATION_QUOTAS[platform][group];
      const { selected, firstOmittedAt } = selectEarliest(notifications, quota, getNow());
      fake.pending[group] = selected;
      return { firstOmittedAt };
    },
    async clearGroup(group) {
      fake.pending[group] = [];
      fake.delivered = fake.delivered.filter((notification) => notification.group !== group);
    },
    showNow: async (group, content) => deliver(group, content),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined") {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchUrl !== null) {
        listener(launchUrl);
      }
      launchUrl = null;
      return () => listeners.delete(listener);
    },
    deliverDue() {
      const now = getNow();
      for (const group of Object.keys(fake.pending) as NotificationGroup[]) {
        const notifications = fake.pending[group];
        fake.pending[group] = notifications.filter(({ triggerAt }) => triggerAt > now);
        notifications.filter(({ triggerAt }) => triggerAt <= now).forEach((due) => deliver(group, due));
      }
    },
    tap(url) {
      if (listeners.size === 0) {
        launchUrl = url;
      }
      listeners.forEach((listener) => listener(url));
    },
  };
  return fake;
}
