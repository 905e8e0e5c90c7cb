export * from "./logic";
export * from "./routes";
export { CompactTaskRow } from "./TaskRow";
