export * from "./changes";
export * from "./engine";
export type { OutboxEntry } from "./outbox";
export * from "./records";
export * from "./scheduler";
export { eraseScope, getScopePrefix, type KeyValueStorage, listKeys, type SyncScope } from "./storage";
export * from "./transport";
export { createView } from "./view";
