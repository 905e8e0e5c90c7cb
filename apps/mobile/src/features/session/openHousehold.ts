import type { ApiClient, Channel, Schemas } from "@mantel/api";
import { createSyncTransport, getScopePrefix, startSyncScheduler, SyncEngine } from "@mantel/sync";

import type { Services } from "../../platform/services";

import type { ActiveHousehold } from "./types";

export interface OpenedHousehold extends ActiveHousehold {
  close: () => Promise<void>;
}

interface OpenHouseholdOptions {
  services: Services;
  api: ApiClient;
  userId: string;
  membership: Schemas["Membership"];
  onMembershipLost: () => void;
}

/** Loads the stored replica and keeps it in sync until `close`. */
export async function openHousehold(options: OpenHouseholdOptions): Promise<OpenedHousehold> {
  const { services, api, userId, onMembershipLost } = options;
  const { household_id: householdId, member_id: memberId } = options.membership;
  const scope = { userId, householdId };
  const engine = await SyncEngine.open({
    scope,
    memberId,
    storage: services.storage,
    transport: createSyncTransport(api, householdId),
    getTime: services.clock.getTime,
    createId: services.createId,
  });
  const { requestSync, stop } = startSyncScheduler(engine);

  // A socket can be dead without knowing it after a suspension or a change of network.
  let channel: Channel | undefined;
  function reconnect(): void {
    channel?.close();
    channel = services.lifecycle.isActive() ? api.openChannel(householdId, requestSync) : undefined;
    requestSync();
  }
  reconnect();

  const unsubscribers = [
    services.lifecycle.subscribeToActivity((isActive) => isActive && reconnect()),
    services.lifecycle.subscribeToNetworkChange(reconnect),
    engine.store.subscribe((state) => state.failureCode === "not_a_member" && onMembershipLost()),
  ];

  return {
    householdId,
    memberId,
    api,
    engine,
    storagePrefix: getScopePrefix(scope),
    requestSync,
    close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      channel?.close();
      stop();
      return engine.close();
    },
  };
}
