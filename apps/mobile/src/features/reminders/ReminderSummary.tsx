import { Row, RowGroup, Section, StatusLine } from "@mantel/ui";
import type { ReactElement } from "react";

import type { Occurrence } from "../schedule/logic";
import { useFormatter, useNow } from "../session";
import { useTable } from "../sync";

import { KIND_ICONS } from "./kindIcons";
import { describeOffset } from "./offsets";
import { getTriggerTime } from "./plan";
import { RecipientRow } from "./RecipientRow";
import { listRecipients } from "./recipients";
import { strings } from "./strings";

/** The "Reminders" section of the event detail: each reminder and, while one is to come, whose device has it. */
export function ReminderSummary({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const { event, isAllDay } = occurrence;
  const formatter = useFormatter();
  const now = useNow();
  const recipients = listRecipients(useTable("member"), event);
  if (event.reminders.length === 0) {
    return null;
  }

  const lastTriggerAt = Math.max(
    ...event.reminders.map(({ offset_minutes }) =>
      getTriggerTime(occurrence, offset_minutes, formatter.region.timeZone),
    ),
  );
  const isPending = lastTriggerAt > now;
  return (
    <Section title={strings.title}>
      <RowGroup>
        {event.reminders.map(({ kind, offset_minutes }, index) => {
          const offset = describeOffset(offset_minutes, isAllDay, formatter);
          const title = kind === "enhanced" ? strings.offset.asAlarm(offset) : offset;
          return (
            <Row key={index} icon={KIND_ICONS[kind]} title={title} subtitle={strings.kinds[kind].hint} />
          );
        })}
        {isPending
          ? recipients.map((member) => (
              <RecipientRow
                key={member.id}
                member={member}
                occurrence={occurrence}
                lastTriggerAt={lastTriggerAt}
              />
            ))
          : null}
      </RowGroup>
      {isPending && recipients.length === 0 ? (
        <StatusLine icon="notifications-off-outline" text={strings.devices.nobody} />
      ) : null}
    </Section>
  );
}
