import type { LinkResolvers, ScreenDefinitions, TabDefinitions } from "../../common/navigation";

import { IngredientReviewScreen } from "./IngredientReviewScreen";
import { MealsScreen } from "./MealsScreen";
import { RecipeEditorScreen } from "./RecipeEditorScreen";
import { RecipeScreen } from "./RecipeScreen";
import { RecipesScreen } from "./RecipesScreen";

declare module "../../common/navigation" {
  interface RouteParams {
    Recipes: undefined;
    Recipe: { recipeId: string };
    RecipeEditor: { recipeId?: string; unsavedChanges?: object };
    /** `recipeIds` has a recipe once for each time that it is planned. */
    IngredientReview: { recipeIds: string[]; subtitle: string };
  }
}

export const mealTabs: TabDefinitions = { Meals: MealsScreen };

export const mealScreens: ScreenDefinitions = {
  Recipes: { component: RecipesScreen },
  Recipe: { component: RecipeScreen },
  RecipeEditor: { component: RecipeEditorScreen, isModal: true },
  IngredientReview: { component: IngredientReviewScreen },
};

export const mealLinks: LinkResolvers = {
  meals: () => ({ name: "Tabs", params: { screen: "Meals", params: { date: undefined } } }),
};
