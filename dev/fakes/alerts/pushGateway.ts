import type { PushGateway } from "../../../apps/mobile/src/platform/pushGateway/types";

export interface FakePushGateway extends PushGateway {
  householdId: string | null;
  /** Delivers a message to the app, if the device is registered. */
  deliverMessage(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<() => void>();
  const fake: FakePushGateway = {
    householdId: null,
    async registerDevice(householdId) {
      fake.householdId = householdId;
    },
    async unregisterDevice() {
      fake.householdId = null;
    },
    subscribeToMessages(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverMessage() {
      if (fake.householdId !== null) {
        listeners.forEach((listener) => listener());
      }
    },
  };
  return fake;
}
