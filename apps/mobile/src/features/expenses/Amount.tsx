import { Text } from "@mantel/ui";
import type { ReactElement } from "react";

import { useFormatter } from "../session";

/** An amount at the end of a row. */
export function Amount({ cents, currency }: { cents: number; currency: string }): ReactElement {
  return (
    <Text weight="bold" isTabular maxFontSizeMultiplier={1.4}>
      {useFormatter().formatAmount(cents, currency)}
    </Text>
  );
}
