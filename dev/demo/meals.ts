import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { addDays } from "@mantel/mobile/src/common/dates";
import { setMeal, type Slot } from "@mantel/mobile/src/features/meals/logic";
import { createRecord } from "@mantel/sync";

import type { DemoContext } from "./context";
import { pushChanges, type TestHousehold } from "./household";
import { DEMO_RECIPES } from "./recipes";

/** A name that is no recipe's is free text. */
const MEALS: [dayOffset: number, slot: Slot, name: string][] = [
  [-5, "dinner", "Veggie tacos"],
  [-4, "dinner", "Omelette"],
  [-3, "dinner", "Dinner at Gran’s"],
  [-2, "lunch", "Sunday pancakes"],
  [-1, "lunch", "School lunch"],
  [-1, "dinner", "Lentil soup with pumpkin"],
  [0, "dinner", "Pumpkin risotto"],
  [1, "lunch", "Leftovers"],
  [1, "dinner", "Fish pie"],
  [3, "lunch", "Picnic"],
  [3, "dinner", "Pizza night"],
  [5, "lunch", "Roast chicken"],
];

export function getPicturePath(picture: string): string {
  return join(__dirname, "dishes", `${picture}.jpg`);
}

async function uploadPicture({ id, ana }: TestHousehold, picture: string): Promise<string> {
  const photoId = randomUUID();
  const url = `/api/households/${id}/photos/${photoId}`;
  const body = await readFile(getPicturePath(picture));
  await ana.api.send({ method: "put", url, body, contentType: "image/jpeg", timeoutMs: 15_000 });
  return photoId;
}

export async function loadDemoMeals({ household, today }: DemoContext): Promise<void> {
  const recipeIds = new Map(DEMO_RECIPES.map(({ name }) => [name, randomUUID()]));
  const recipes = await Promise.all(
    DEMO_RECIPES.map(async ({ name, picture, servings = 4, ingredients, steps }) => {
      const photo_id = picture ? await uploadPicture(household, picture) : null;
      return createRecord("recipe", recipeIds.get(name)!, {
        name,
        photo_id,
        servings,
        ingredients,
        steps: steps.join("\n"),
      });
    }),
  );
  const meals = MEALS.map(([dayOffset, slot, name]) =>
    setMeal(addDays(today, dayOffset), slot, { recipe_id: recipeIds.get(name) ?? null, free_text: name }),
  );
  await pushChanges(household.ana, [...recipes, ...meals]);
}
