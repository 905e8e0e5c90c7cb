import { screen } from "@testing-library/react-native";

import { buildChange, TODAY } from "../../../test/records";
import { press, renderApp, typeText } from "../../../test/renderApp";

import { setMeal } from "./mealSlots";

const recipe = buildChange("recipe", { name: "Omelette", ingredients: ["2 eggs", "salt"] });
const dinner = setMeal(TODAY, "dinner", { recipe_id: recipe.id, free_text: "Omelette" });

async function openPlanner(changes = () => []) {
  await renderApp({ changes: (household) => [recipe, dinner, ...changes(household)] });
  await press("Meals", "tab");
}

function expectSlot(name) {
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
}

const buildEggs = ({ groceriesListId, memberIds }) => [
  buildChange("list_item", {
    list_id: groceriesListId,
    added_by: memberIds.ana,
    name: "Eggs",
    quantity: "6",
  }),
];

test("a slot takes a recipe without dragging", async () => {
  await openPlanner();

  await press(/^Friday 26, lunch/);
  await press(/Omelette/, "radio");

  expectSlot("Friday 26, lunch: Omelette");
});

test("a slot of another week takes free text", async () => {
  await openPlanner();
  await press("Next week");

  await press(/^Monday 29, dinner/);
  typeText("Meal", " Eating  out ");
  await press("Save");

  expectSlot("Monday 29, dinner: Eating out");
});

test("Undo refills a cleared slot", async () => {
  await openPlanner();
  await press(/^Tuesday 23, dinner/);
  await press("Clear");
  expectSlot("Tuesday 23, dinner: nothing planned");

  await press("Undo");

  expectSlot("Tuesday 23, dinner: Omelette");
});

test("a recipe can be planned from its own screen", async () => {
  await openPlanner();
  await press("Omelette");

  await press("Plan this meal");
  await press(/^Sunday 28, lunch/);
  await press("Back");

  expectSlot("Sunday 28, lunch: Omelette");
});

test("a deleted recipe leaves its latest name in its slots", async () => {
  await openPlanner();
  await press("Omelette");
  await press("Edit recipe");
  typeText("Name", "Frittata");
  await press("Save");

  await press("Delete recipe");

  expectSlot("Tuesday 23, dinner: Frittata");
});

test("Home's meal opens its recipe", async () => {
  await renderApp({ changes: () => [recipe, dinner] });

  await press(/Omelette/);

  expect(screen.getByRole("heading", { name: "Ingredients" })).toBeOnTheScreen();
});

test("the review unticks what is already on the list", async () => {
  await openPlanner(buildEggs);

  await press("Add ingredients to list");

  expect(screen.getByRole("checkbox", { name: /Eggs/ })).not.toBeChecked();
  expect(screen.getByRole("checkbox", { name: /Salt/ })).toBeChecked();
});

test("ticking an ingredient that is on the list adds to its quantity", async () => {
  await openPlanner(buildEggs);
  await press("Add ingredients to list");

  await press(/Eggs/, "checkbox");
  await press("Add 2 items");
  await press("View");

  expect(screen.getByRole("checkbox", { name: "Eggs, 8" })).toBeOnTheScreen();
});

test("a second review of the same week has nothing to add", async () => {
  await openPlanner();
  await press("Add ingredients to list");
  await press("Add 2 items");

  await press("Add ingredients to list");

  expect(screen.getByRole("button", { name: "Nothing to add" })).toBeDisabled();
});
