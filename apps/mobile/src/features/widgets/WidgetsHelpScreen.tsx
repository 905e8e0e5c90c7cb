import { Avatar, Card, Inline, Section, Stack, StatusLine, Text } from "@mantel/ui";
import { type ReactElement, useMemo } from "react";

import { StackScreen } from "../../common/StackScreen";
import { useFormatter, useNow, useServices } from "../session";
import { useRecords } from "../sync";

import { buildWidgetSnapshot } from "./snapshot";
import { strings } from "./strings";
import { WidgetPreviews } from "./WidgetPreviews";

export function WidgetsHelpScreen(): ReactElement {
  const records = useRecords();
  const now = useNow();
  const { timeZone } = useFormatter().region;
  const { platform } = useServices().alarms;
  const snapshot = useMemo(() => buildWidgetSnapshot(records, now, timeZone), [records, now, timeZone]);

  return (
    <StackScreen title={strings.title}>
      <Stack paddingHorizontal="xs">
        <Text color="textMuted">{strings.intro}</Text>
      </Stack>
      <WidgetPreviews source={snapshot} />
      <Section title={strings.stepsTitle}>
        <Card>
          {strings.steps[platform].map((step, index) => (
            <Inline key={step} gap="md">
              <Avatar name={String(index + 1)} tone="primary" />
              <Text>{step}</Text>
            </Inline>
          ))}
        </Card>
      </Section>
      <StatusLine icon="moon-outline" text={strings.offline} />
    </StackScreen>
  );
}
