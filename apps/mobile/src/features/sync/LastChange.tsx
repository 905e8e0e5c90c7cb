import type { RecordMetadata } from "@mantel/sync";
import { Text } from "@mantel/ui";
import type { ReactElement } from "react";

import { useFormatter, useToday } from "../session";

import { useRecord } from "./hooks";
import { strings } from "./strings";

/** Says who last changed `record`, and when. */
export function LastChange({ record }: { record: RecordMetadata }): ReactElement {
  const author = useRecord("member", record.changed_by);
  const time = useFormatter().formatInstant(record.changed_at, useToday());
  return (
    <Text variant="caption" color="textMuted" align="center">
      {strings.lastChange(author?.display_name, time)}
    </Text>
  );
}
