export type { ClockState } from "./clockStore";
export type { Preferences } from "./preferences";
export * from "./runtime";
export * from "./types";
