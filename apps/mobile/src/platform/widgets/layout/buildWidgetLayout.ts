import type { WidgetName, WidgetSource } from "../types";
import type { WidgetTime } from "../widgetTime";

import { buildDateLayout } from "./dateLayout";
import { buildEventsLayout } from "./eventsLayout";
import { buildMealLayout } from "./mealLayout";
import type { WidgetLayout, WidgetSize } from "./nodes";

export function buildWidgetLayout(
  name: WidgetName,
  source: WidgetSource,
  time: WidgetTime,
  size: WidgetSize,
): WidgetLayout {
  switch (name) {
    case "DateWidget":
      return buildDateLayout(time, size);
    case "EventsWidget":
      return buildEventsLayout(source, time, size);
    case "MealWidget":
      return buildMealLayout(source, time, size);
  }
}
