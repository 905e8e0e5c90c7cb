import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../../common/navigation";

declare module "../../common/navigation" {
  interface RouteParams {
    Recipe: { recipeId: string };
  }
}

export const mealTabs: TabDefinitions = {};

export const mealScreens: ScreenDefinitions = {};

export const mealLinks: LinkResolvers = {};
