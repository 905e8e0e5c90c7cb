import type { WidgetService, WidgetSnapshot } from "../../../apps/mobile/src/platform/widgets/types";

export interface FakeWidgets extends WidgetService {
  snapshot: WidgetSnapshot | null;
  writeCount: number;
  isHandlerRegistered: boolean;
  /** Makes `writeSnapshot` reject. */
  isFailing: boolean;
}

export function createFakeWidgets(): FakeWidgets {
  const fake: FakeWidgets = {
    snapshot: null,
    writeCount: 0,
    isHandlerRegistered: false,
    isFailing: false,
    async writeSnapshot(snapshot) {
      if (fake.isFailing) {
        throw new Error("writeSnapshot failed: isFailing=true");
      }
      fake.snapshot = snapshot;
      fake.writeCount += 1;
    },
    registerHandler() {
      fake.isHandlerRegistered = true;
    },
  };
  return fake;
}
