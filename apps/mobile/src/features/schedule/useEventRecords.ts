import { useMemo } from "react";

import { useTable } from "../sync";

import type { EventRecords } from "./occurrences";

/** Returns the tables that occurrences depend on, with an identity that changes only when one of them does. */
export function useEventRecords(): EventRecords {
  const event = useTable("event");
  const event_exclusion = useTable("event_exclusion");
  return useMemo(() => ({ event, event_exclusion }), [event, event_exclusion]);
}
