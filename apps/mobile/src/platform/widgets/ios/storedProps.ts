import { parseSnapshot } from "../parseSnapshot";
import type { WidgetSnapshot, WidgetSource } from "../types";

/** What the app stores for the widget extension. It is JSON text, because a property list has no null. */
export interface StoredProps {
  snapshotJson: string;
}

const SIGNED_OUT_JSON = JSON.stringify(null);

export function createStoredProps(snapshot: WidgetSnapshot | null): StoredProps {
  return { snapshotJson: JSON.stringify(snapshot) };
}

export function parseStoredProps({ snapshotJson = "" }: Partial<StoredProps>): WidgetSource {
  return snapshotJson === SIGNED_OUT_JSON ? "signedOut" : parseSnapshot(snapshotJson);
}
