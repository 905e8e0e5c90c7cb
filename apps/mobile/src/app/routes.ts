import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../common/navigation";
import { calendarLinks, calendarScreens, calendarTabs } from "../features/calendar";
import { eventLinks, eventScreens } from "../features/events";
import { homeTabs } from "../features/home";
import { householdScreens } from "../features/household";
import { moreTabs } from "../features/more";
import { reminderScreens } from "../features/reminders";
import { settingsScreens } from "../features/settings";
import { syncScreens } from "../features/sync";
import { taskScreens } from "../features/tasks";
import { widgetScreens } from "../features/widgets";

/** In display order. */
export const tabs: TabDefinitions = { ...homeTabs, ...calendarTabs, ...moreTabs };

export const screens: ScreenDefinitions = {
  ...calendarScreens,
  ...eventScreens,
  ...householdScreens,
  ...reminderScreens,
  ...settingsScreens,
  ...syncScreens,
  ...taskScreens,
  ...widgetScreens,
};

export const linkResolvers: LinkResolvers = { ...calendarLinks, ...eventLinks };
