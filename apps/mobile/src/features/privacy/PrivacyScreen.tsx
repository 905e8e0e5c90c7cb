import { EmptyState, Icon, Inline, RowGroup, Stack, Text } from "@mantel/ui";
import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";

import { strings } from "./strings";

export function PrivacyScreen(): ReactElement {
  const { title, heading, hint, topics } = strings.privacy;
  return (
    <StackScreen title={title}>
      <EmptyState motif="lamp" title={heading} hint={hint} />
      <RowGroup>
        {topics.map((topic) => (
          <Inline key={topic.title} gap="md" padding="lg" align="flex-start" accessible>
            <Icon name={topic.icon} color="primary" />
            <Stack isFlexible>
              <Text weight="bold">{topic.title}</Text>
              <Text variant="bodySmall" color="textMuted">
                {topic.text}
              </Text>
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </StackScreen>
  );
}
