import * as Notifications from "expo-notifications";

import type { Alarm } from "../alarms/types";

import { NOTIFICATION_QUOTAS, selectEarliest } from "./budget";
import type {
  NotificationContent,
  NotificationGroup,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from "./types";

/** Created by the alarm module, with Android's other channels, when the app starts. */
const NORMAL_CHANNEL_ID = "reminders-v1";
const ALARM_SOUND_FILE = "mantel_alarm.wav";

type NotificationData = { url?: string; alarm?: Alarm };

export function getNotificationData(notification: Notifications.Notification): NotificationData {
  return notification.request.content.data ?? {};
}

function buildContent(content: NotificationContent, alarm?: Alarm): Notifications.NotificationContentInput {
  const { title, body, url } = content;
  return alarm
    ? { title, body, data: { url, alarm }, sound: ALARM_SOUND_FILE, interruptionLevel: "timeSensitive" }
    : { title, body, data: { url }, sound: true };
}

export async function scheduleNotification(
  group: NotificationGroup,
  notification: ScheduledNotification,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: `${group}/${notification.key}`,
    content: buildContent(notification, notification.alarm),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.triggerAt,
      channelId: NORMAL_CHANNEL_ID,
    },
  });
}

async function getPendingKeys(group: NotificationGroup): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests
    .filter(({ identifier }) => identifier.startsWith(`${group}/`))
    .map(({ identifier }) => identifier.slice(group.length + 1));
}

export async function clearGroup(group: NotificationGroup): Promise<void> {
  for (const key of await getPendingKeys(group)) {
    await Notifications.cancelScheduledNotificationAsync(`${group}/${key}`);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith(`${group}/`)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

function toPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.granted) {
    return "granted";
  }
  return response.canAskAgain ? "undetermined" : "denied";
}

export function createNotifications(platform: "android" | "ios"): NotificationService {
  let lastTapId: string | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      // While the app is in use, its alarm screen or AlarmKit presents an alarm.
      const isVisible = !getNotificationData(notification).alarm;
      return {
        shouldShowBanner: isVisible,
        shouldShowList: true,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async replaceGroup(group, notifications) {
      const quota = NOTIFICATION_QUOTAS[platform][group];
      const { selected, firstOmittedAt } = selectEarliest(notifications, quota, Date.now());
      // An inexact Android alarm can still be pending after its time, and must not be cancelled then.
      const overdue = notifications.filter(({ triggerAt }) => triggerAt <= Date.now());
      const keptKeys = new Set([...selected, ...overdue].map(({ key }) => key));
      for (const key of await getPendingKeys(group)) {
        if (!keptKeys.has(key)) {
          await Notifications.cancelScheduledNotificationAsync(`${group}/${key}`);
        }
      }
      // Pending entries are scheduled again, because Android still lists those that it has dropped.
      for (const notification of selected) {
        await scheduleNotification(group, notification);
      }
      return { firstOmittedAt };
    },
    clearGroup,
    async showNow(group, content) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}/${content.key}`,
        content: buildContent(content),
        trigger: platform === "android" ? { channelId: NORMAL_CHANNEL_ID } : null,
      });
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const tapId = `${notification.request.identifier}@${notification.date}`;
        if (tapId === lastTapId) {
          return;
        }
        lastTapId = tapId;
        const { url } = getNotificationData(notification);
        if (url) {
          listener(url);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
