import { startHouseholdEffect } from "../background/logic";
import type { Runtime, RuntimeEffect } from "../session/logic";

import { buildWidgetSnapshot } from "./snapshot";

/** Writes the snapshot whenever it changes. The first run always writes, which repairs a damaged one. */
export function startWidgetEffect(runtime: Runtime): RuntimeEffect {
  const { widgets, clock } = runtime.services;
  let writtenJson: string | undefined;

  return startHouseholdEffect(runtime, {
    selectInputs: ({ records }) => [
      records.event,
      records.event_exclusion,
      records.member,
      records.meal_slot,
      records.recipe,
    ],
    async apply({ engine }) {
      const region = clock.getRegion();
      const snapshot = buildWidgetSnapshot(engine.store.getState().records, clock.getTime(), region.timeZone);
      // The same snapshot is drawn differently in another region or time zone.
      const json = JSON.stringify([snapshot, region]);
      if (json === writtenJson) {
        return;
      }
      writtenJson = undefined;
      await widgets.writeSnapshot(snapshot);
      writtenJson = json;
    },
    async clear() {
      writtenJson = undefined;
      await widgets.writeSnapshot(null);
    },
  });
}
