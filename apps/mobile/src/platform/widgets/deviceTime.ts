import { Formatter } from "../../common/formatter";
import { clock } from "../clock";

import type { WidgetTime } from "./widgetTime";

export function readDeviceTime(): WidgetTime {
  return { now: clock.getTime(), formatter: new Formatter(clock.getRegion()) };
}
