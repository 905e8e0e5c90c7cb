/** An optional channel that wakes the app. A message carries no data and only triggers a sync. */
export interface PushGateway {
  registerDevice(householdId: string): Promise<void>;
  unregisterDevice(): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribeToMessages(listener: () => void): () => void;
}
