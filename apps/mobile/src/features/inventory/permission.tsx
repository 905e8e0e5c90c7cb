import { Banner, showToast, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { Services } from "../../platform/services";
import { useServices } from "../session";

import { getMedicineNotificationStore } from "./medicineNotifications";
import { strings } from "./strings";

/** Shows the system's prompt, or its settings once the prompt is used up. */
async function requestPermission(services: Services): Promise<void> {
  const { permission, refresh } = getMedicineNotificationStore(services).getState();
  try {
    await (permission === "denied"
      ? services.links.openSettings()
      : services.notifications.requestPermission());
  } catch {
    showToast(strings.permission.failed);
  }
  await refresh();
}

/** Returns a function that gives the reason for notifications and requests them, if the system can still prompt. */
export function useExplainPermission(): () => Promise<void> {
  const services = useServices();
  const { confirm } = useOverlays();
  return async () => {
    const store = getMedicineNotificationStore(services);
    await store.getState().refresh();
    const { permission, hasExplained } = store.getState();
    if (permission !== "undetermined" || hasExplained) {
      return;
    }
    store.setState({ hasExplained: true });
    if (await confirm(strings.permission.dialog)) {
      await requestPermission(services);
    }
  };
}

export function useIsPermissionMissing(): boolean {
  return useStore(
    getMedicineNotificationStore(useServices()),
    ({ permission }) => permission !== null && permission !== "granted",
  );
}

export function PermissionBanner(): ReactElement {
  const services = useServices();
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={strings.permission.bannerTitle}
      message={strings.permission.bannerMessage}
      onPress={() => void requestPermission(services)}
    />
  );
}
