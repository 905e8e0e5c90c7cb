import { useAppNavigation } from "../../common/navigation";

import type { Occurrence } from "./occurrences";

export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const navigation = useAppNavigation();
  return ({ event, date }) => navigation.navigate("EventDetail", { eventId: event.id, date });
}
