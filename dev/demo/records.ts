import { loadDemoCards } from "./cards";
import type { DemoContext } from "./context";
import { buildDemoEvents } from "./events";
import { loadDemoExpenses } from "./expenses";
import { addChildren, pushChanges } from "./household";
import { loadDemoInventory } from "./inventory";
import { loadDemoLists } from "./lists";
import { loadDemoMeals } from "./meals";
import { buildDemoTasks } from "./tasks";

export async function loadDemoRecords(context: DemoContext): Promise<void> {
  await addChildren(context.household);
  await pushChanges(context.household.ana, [...buildDemoEvents(context), ...buildDemoTasks(context)]);
  await Promise.all(
    [loadDemoMeals, loadDemoLists, loadDemoInventory, loadDemoCards, loadDemoExpenses].map((load) =>
      load(context),
    ),
  );
}
