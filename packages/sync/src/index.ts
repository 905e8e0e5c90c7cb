export * from "./changes";
export * from "./engine";
export type { OutboxEntry } from "./outbox";
export * from "./records";
export * from "./scheduler";
export { getScopePrefix, type KeyValueStorage, pruneStorage, type SyncScope } from "./storage";
export * from "./transport";
export { createView } from "./view";
