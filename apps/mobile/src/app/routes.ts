import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../common/navigation";
import { assistantScreens } from "../features/assistant";
import { calendarLinks, calendarScreens, calendarTabs } from "../features/calendar";
import { cardScreens } from "../features/cards";
import { eventLinks, eventScreens } from "../features/events";
import { expenseScreens } from "../features/expenses";
import { homeTabs } from "../features/home";
import { householdScreens } from "../features/household";
import { inventoryLinks, inventoryScreens } from "../features/inventory";
import { listScreens, listTabs } from "../features/lists";
import { mealLinks, mealScreens, mealTabs } from "../features/meals";
import { moreTabs } from "../features/more";
import { privacyScreens } from "../features/privacy";
import { reminderScreens } from "../features/reminders";
import { searchScreens } from "../features/search";
import { settingsScreens } from "../features/settings";
import { syncScreens } from "../features/sync";
import { taskScreens } from "../features/tasks";
import { widgetScreens } from "../features/widgets";

/** In display order. */
export const tabs: TabDefinitions = { ...homeTabs, ...calendarTabs, ...mealTabs, ...listTabs, ...moreTabs };

export const screens: ScreenDefinitions = {
  ...assistantScreens,
  ...calendarScreens,
  ...cardScreens,
  ...eventScreens,
  ...expenseScreens,
  ...householdScreens,
  ...inventoryScreens,
  ...listScreens,
  ...mealScreens,
  ...privacyScreens,
  ...reminderScreens,
  ...searchScreens,
  ...settingsScreens,
  ...syncScreens,
  ...taskScreens,
  ...widgetScreens,
};

export const linkResolvers: LinkResolvers = {
  ...calendarLinks,
  ...eventLinks,
  ...inventoryLinks,
  ...mealLinks,
};
