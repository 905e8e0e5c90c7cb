import type { Tone } from "@mantel/theme";

export interface SnapshotEvent {
  title: string;
  /** The participants' names, or "" for an event that is for everyone. */
  participants: string;
  tone: Tone;
}

export interface TimedSnapshotEvent extends SnapshotEvent {
  /** Epoch milliseconds. */
  startAt: number;
  endAt: number;
}

export interface SnapshotDay {
  allDayEvents: SnapshotEvent[];
  lunch: string | null;
  dinner: string | null;
}

export const SNAPSHOT_VERSION = 1;

export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  /** Keyed by local date (yyyy-MM-dd). A date that is absent is out of date. */
  days: Record<string, SnapshotDay>;
  /** In start order. Stored as instants, so that they fall on the right day after a time-zone change. */
  timedEvents: TimedSnapshotEvent[];
}

export interface WidgetService {
  /** Stores `snapshot` and redraws the widgets. Null shows the signed-out state. */
  writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Must be called while the entry file loads, because Android draws widgets with no UI running. */
  registerHandler(): void;
}

/** What a widget draws from: a snapshot, or the reason that there is none. */
export type WidgetSource = WidgetSnapshot | "signedOut" | "unreadable";

export const WIDGET_NAMES = ["DateWidget", "EventsWidget", "MealWidget"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];
