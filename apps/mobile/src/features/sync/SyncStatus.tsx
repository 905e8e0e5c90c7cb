import { Banner, StatusLine, Touchable } from "@mantel/ui";
import type { ReactElement } from "react";

import { convertToDate } from "../../common/dates";
import { useAppNavigation } from "../../common/navigation";
import { useFormatter, useToday } from "../session";

import { useIsOffline, useSyncState } from "./hooks";
import { strings } from "./strings";

/** Says that a change was not saved, or that the data may be stale. Renders nothing otherwise. */
export function SyncStatus(): ReactElement | null {
  const navigation = useAppNavigation();
  const hasStorageError = useSyncState((state) => state.hasStorageError);
  const rejectedCount = useSyncState((state) => state.rejectedEntries.length);
  const hasFailed = useSyncState((state) => state.failureCode !== null);
  const openChanges = (): void => navigation.navigate("UnsentChanges");
  const { status } = strings;

  if (hasStorageError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={status.storageError}
        message={status.storageErrorHint}
      />
    );
  }
  if (rejectedCount > 0) {
    const title = status.rejected(rejectedCount);
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={title}
        message={status.rejectedHint}
        onPress={openChanges}
      />
    );
  }
  return hasFailed ? (
    <Touchable hitSlop={13} onPress={openChanges}>
      <ConnectionLine />
    </Touchable>
  ) : null;
}

export function ConnectionLine(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const isOffline = useIsOffline();
  const pendingCount = useSyncState((state) => state.pendingEntries.length);
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt ?? 0);
  const date = convertToDate(lastSyncedAt, formatter.region.timeZone);
  const time =
    date === today ? formatter.formatTime(lastSyncedAt) : formatter.formatDate(date, "dayShortMonth");
  const cause = isOffline ? "offline" : "failing";
  const text =
    pendingCount > 0 ? strings.status[`${cause}WithChanges`](pendingCount) : strings.status[cause](time);
  return <StatusLine icon="cloud-offline-outline" text={text} />;
}
