import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../../common/navigation";
import { isSupportedDate } from "../schedule";

import { CalendarScreen } from "./CalendarScreen";

export const calendarTabs: TabDefinitions = { Calendar: CalendarScreen };

export const calendarScreens: ScreenDefinitions = {};

export const calendarLinks: LinkResolvers = {
  calendar({ query }) {
    const date = query.date && isSupportedDate(query.date) ? query.date : undefined;
    return { name: "Tabs", params: { screen: "Calendar", params: { date } } };
  },
};
