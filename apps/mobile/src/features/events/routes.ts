import type { IsoDate, LocalDateTime } from "../../common/dates";
import type { LinkResolvers, ScreenDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    /** Without `date`, a repeating event shows its next occurrence. */
    EventDetail: { eventId: string; date?: IsoDate };
    /** Edits an occurrence, or creates an event on a date or at a time. */
    EventEditor: { eventId: string; date: IsoDate } | { start?: IsoDate | LocalDateTime };
  }
}

export const eventScreens: ScreenDefinitions = {};

export const eventLinks: LinkResolvers = {
  events: ({ id, query }, records) =>
    records.event.has(id) ? { name: "EventDetail", params: { eventId: id, date: query.date } } : undefined,
};
