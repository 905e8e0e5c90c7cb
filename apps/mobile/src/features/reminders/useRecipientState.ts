import type { EventRecord } from "@mantel/sync";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { useActiveHousehold } from "../session";
import { useSyncState } from "../sync";

import { useReminderState } from "./hooks";
import { describeCapabilities, type DeviceState, getDeviceState, getMemberState } from "./reports";

const POLL_INTERVAL_MS = 4_000;

export type RecipientState = DeviceState | "checking" | "unknown" | "failed";

/** This device's state comes from its own scheduler, so it is right offline and before a report is sent. */
function useOwnState(event: EventRecord, lastTriggerAt: number): RecipientState {
  return useReminderState(({ status, hasFailed, applied }) => {
    if (hasFailed) {
      return "failed";
    }
    if (!status || applied?.events.get(event.id) !== event) {
      return "checking";
    }
    const coverage = {
      ...describeCapabilities(status),
      hasEvent: true,
      scheduledUntil: applied.scheduledUntil,
    };
    return getDeviceState(coverage, event, lastTriggerAt);
  });
}

/** Reads the other devices' reports while the screen is in view. */
export function useRecipientState(
  memberId: string,
  event: EventRecord,
  lastTriggerAt: number,
): RecipientState {
  const { api, householdId, memberId: ownMemberId } = useActiveHousehold();
  const ownState = useOwnState(event, lastTriggerAt);
  const isFocused = useIsFocused();
  const isUnsent = useSyncState(({ pendingEntries }) =>
    pendingEntries.some(({ mutation }) => mutation.changes.some((change) => change.id === event.id)),
  );
  const { data, isError } = useQuery({
    queryKey: ["reminderReports", householdId],
    queryFn: () =>
      api.request("get", "/api/households/{household_id}/reminder-reports", {
        path: { household_id: householdId },
      }),
    enabled: isFocused && memberId !== ownMemberId,
    refetchInterval: POLL_INTERVAL_MS,
  });

  if (memberId === ownMemberId) {
    return ownState;
  }
  if (isUnsent) {
    return "waiting";
  }
  if (isError) {
    return "unknown";
  }
  if (!data) {
    return "checking";
  }
  return getMemberState(
    data.reports.filter((report) => report.member_id === memberId),
    event,
    lastTriggerAt,
  );
}
