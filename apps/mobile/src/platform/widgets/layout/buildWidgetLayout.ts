import type { WidgetName, WidgetSource } from "../types";

import { buildDateLayout } from "./dateLayout";
import { buildEventsLayout } from "./eventsLayout";
import { buildMealLayout } from "./mealLayout";
import type { WidgetLayout, WidgetSize } from "./nodes";

export function buildWidgetLayout(
  name: WidgetName,
  source: WidgetSource,
  now: Date,
  size: WidgetSize,
): WidgetLayout {
  switch (name) {
    case "DateWidget":
      return buildDateLayout(now, size);
    case "EventsWidget":
      return buildEventsLayout(source, now, size);
    case "MealWidget":
      return buildMealLayout(source, now, size);
  }
}
