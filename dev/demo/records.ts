import type { DemoContext } from "./context";
import { buildDemoEvents } from "./events";
import { addChildren, pushChanges } from "./household";
import { loadDemoMeals } from "./meals";
import { buildDemoTasks } from "./tasks";

export async function loadDemoRecords(context: DemoContext): Promise<void> {
  await addChildren(context.household);
  await pushChanges(context.household.ana, [...buildDemoEvents(context), ...buildDemoTasks(context)]);
  await loadDemoMeals(context);
}
