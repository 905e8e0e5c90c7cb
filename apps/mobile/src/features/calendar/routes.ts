import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../../common/navigation";
import { parseSupportedDate } from "../schedule";

import { CalendarScreen } from "./CalendarScreen";

export const calendarTabs: TabDefinitions = { Calendar: CalendarScreen };

export const calendarScreens: ScreenDefinitions = {};

export const calendarLinks: LinkResolvers = {
  calendar({ query }) {
    const date = parseSupportedDate(query.date);
    return { name: "Tabs", params: { screen: "Calendar", params: { date } } };
  },
};
