import type { IsoDate } from "../../common/dates";
import type { LinkResolvers, ScreenDefinitions } from "../../common/navigation";
import { parseSupportedDate } from "../schedule";

import type { DraftPreset } from "./draft";
import { EventDetailScreen } from "./EventDetailScreen";
import { EventEditorScreen } from "./EventEditorScreen";
import type { OccurrenceAddress } from "./resolveOccurrence";

declare module "../../common/navigation" {
  interface RouteParams {
    /** Without `date`, a repeating event shows its next occurrence. */
    EventDetail: OccurrenceAddress & { isInviting?: boolean };
    /** Edits an occurrence, or creates an event on a date or at a time. */
    EventEditor: { eventId: string; date: IsoDate } | DraftPreset;
  }
}

export const eventScreens: ScreenDefinitions = {
  EventDetail: { component: EventDetailScreen },
  EventEditor: { component: EventEditorScreen, isModal: true },
};

export const eventLinks: LinkResolvers = {
  events({ id, query }, records) {
    const date = parseSupportedDate(query.date);
    return records.event.has(id) ? { name: "EventDetail", params: { eventId: id, date } } : undefined;
  },
};
