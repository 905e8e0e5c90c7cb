import { IconTile, Row } from "@mantel/ui";
import type { ReactElement } from "react";

import { strings } from "./strings";

export function HolidayRow({ name }: { name: string }): ReactElement {
  return (
    <Row
      leading={<IconTile icon="flag-outline" tone="neutral" />}
      title={name}
      subtitle={strings.publicHoliday}
    />
  );
}
