import { useFormatter, useToday } from "@mantel/mobile/src/features/session";
import { Row, RowGroup, Section } from "@mantel/ui";
import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";

const MAX_ROW_COUNT = 4;

/** The next alarms, which a tap rings, and the notifications, which a tap opens. */
export function ScheduledPanel({
  fakes: { alarms, notifications },
  onClose,
}: {
  fakes: FakeServices;
  onClose: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const rows = [
    ...[...alarms.extra, ...alarms.planned].slice(0, MAX_ROW_COUNT).map(({ title, triggerAt }) => ({
      icon: "alarm-outline" as const,
      title,
      subtitle: `${formatter.formatInstant(triggerAt, today)} · Ring now`,
      run: () => alarms.ringDue(triggerAt),
    })),
    ...[...notifications.delivered, ...Object.values(notifications.pending).flat()]
      .slice(0, MAX_ROW_COUNT)
      .map((entry) => ({
        icon: "notifications-outline" as const,
        title: entry.title,
        subtitle: `${"triggerAt" in entry ? formatter.formatInstant(entry.triggerAt, today) : "Delivered"} · Tap it`,
        run: () => notifications.tap(entry.url),
      })),
  ];

  return (
    <Section title="Alarms and notifications">
      <RowGroup>
        {rows.map(({ run, ...row }, index) => (
          <Row
            key={index}
            {...row}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
        {rows.length === 0 ? <Row title="Nothing scheduled" /> : null}
      </RowGroup>
    </Section>
  );
}
