import { createStore, type StoreApi } from "zustand/vanilla";

import { memoizeByIdentity } from "../../common/memoize";
import type { NotificationPermission } from "../../platform/notifications/types";
import type { Services } from "../../platform/services";
import { startHouseholdEffect } from "../background/logic";
import type { Runtime, RuntimeEffect } from "../session/logic";

import { checkMedicines } from "./medicineCheck";

interface MedicineNotificationState {
  /** Null until the first check. */
  permission: NotificationPermission | null;
  /** Whether this process has shown the reason for the permission, so that "Not now" is respected. */
  hasExplained: boolean;
  /** Runs the check again. */
  refresh: () => Promise<void>;
}

/** What the medicine check knows, for the screens. */
export const getMedicineNotificationStore = memoizeByIdentity(
  (_: Services): StoreApi<MedicineNotificationState> =>
    createStore<MedicineNotificationState>(() => ({
      permission: null,
      hasExplained: false,
      refresh: async () => undefined,
    })),
);

/** Runs the medicine check at launch, in the foreground, each day, and when the inventory changes. */
export function startMedicineNotifications(runtime: Runtime): RuntimeEffect {
  const { notifications, storage, clock } = runtime.services;
  const store = getMedicineNotificationStore(runtime.services);
  const effect = startHouseholdEffect(runtime, {
    selectInputs: ({ records }) => [records.inventory_item],
    async apply({ engine, storagePrefix }) {
      const permission = await notifications.getPermission();
      store.setState({ permission });
      await checkMedicines({
        table: engine.store.getState().records.inventory_item,
        now: clock.getTime(),
        formatter: runtime.clock.getState().formatter,
        isPermitted: permission === "granted",
        notifications,
        storage,
        storageKey: `${storagePrefix}medicines`,
      });
    },
    clear: () => notifications.clearGroup("medicines"),
  });
  store.setState({ refresh: effect.flush });
  return effect;
}
