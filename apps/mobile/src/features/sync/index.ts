export * from "./FirstDownloadScreen";
export * from "./hooks";
export * from "./LastChange";
export * from "./routes";
export { SyncStatus } from "./SyncStatus";
