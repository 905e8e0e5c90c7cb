import type { IsoDate } from "@mantel/mobile/src/common/dates";

import type { TestHousehold } from "./household";

/** Demo records are dated relative to `today`. */
export interface DemoContext {
  household: TestHousehold;
  today: IsoDate;
  timeZone: string;
}
