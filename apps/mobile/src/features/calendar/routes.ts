import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../../common/navigation";

export const calendarTabs: TabDefinitions = {};

export const calendarScreens: ScreenDefinitions = {};

export const calendarLinks: LinkResolvers = {};
