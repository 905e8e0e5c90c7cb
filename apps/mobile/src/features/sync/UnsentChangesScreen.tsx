import type { OutboxEntry } from "@mantel/sync";
import { Button, EmptyState, IconTile, Inline, Row, SectionList, Stack, Text, useOverlays } from "@mantel/ui";
import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { useActiveHousehold } from "../session";

import { describeMutation } from "./describeMutation";
import { useSyncState } from "./hooks";
import { strings } from "./strings";
import { ConnectionLine } from "./SyncStatus";

const getEntryKey = (entry: OutboxEntry): string => entry.mutation.id;

export function UnsentChangesScreen(): ReactElement {
  const { requestSync } = useActiveHousehold();
  const state = useSyncState((current) => current);
  const sendButton = <Button variant="link" label={strings.sendNow} onPress={requestSync} />;

  return (
    <StackScreen
      title={strings.title}
      titleVariant="heading"
      toolbar={state.failureCode ? <ConnectionLine /> : null}
      isScrollable={false}
    >
      <SectionList
        sections={[
          { key: "rejected", title: strings.rejectedSection, items: state.rejectedEntries },
          { key: "pending", title: strings.pendingSection, action: sendButton, items: state.pendingEntries },
        ]}
        getKey={getEntryKey}
        renderItem={(entry) => <EntryRow entry={entry} {...describeMutation(entry.mutation, state)} />}
        emptyState={<EmptyState motif="envelope" {...strings.empty} />}
      />
    </StackScreen>
  );
}

function EntryRow({
  entry,
  title,
  subtitle,
}: {
  entry: OutboxEntry;
  title: string;
  subtitle: string;
}): ReactElement {
  const { engine } = useActiveHousehold();
  const { confirm } = useOverlays();
  if (entry.rejectionCode === null) {
    return <Row leading={<IconTile icon="time" tone="neutral" />} title={title} subtitle={subtitle} />;
  }

  async function discardEntry(): Promise<void> {
    if (await confirm({ ...strings.discardDialog, isDestructive: true })) {
      engine.discardRejected(entry);
    }
  }

  return (
    <Stack>
      <Row leading={<IconTile icon="alert-circle" tone="danger" />} title={title} subtitle={subtitle} />
      <Stack paddingHorizontal="lg">
        <Text variant="bodySmall" weight="semibold" color="danger">
          {strings.rejectionReasons[entry.rejectionCode] ?? strings.unknownRejectionReason}
        </Text>
        <Inline gap="xl" isWrapping>
          <Button variant="link" label={commonStrings.retry} onPress={() => engine.retryRejected(entry)} />
          <Button variant="link" label={strings.discard} onPress={discardEntry} />
        </Inline>
      </Stack>
    </Stack>
  );
}
