import { Row, RowGroup, Section, Stack, Text } from "@mantel/ui";
import type { ReactElement } from "react";

import type { FakeSharing } from "../fakes/coreFakes";

function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

/** What the app handed to the share sheet. */
export function SharedItemsPanel({ sharing: { texts, files } }: { sharing: FakeSharing }): ReactElement {
  return (
    <Section title="Share sheet">
      <RowGroup>
        {texts.map((text, index) => (
          <Stack key={index} padding="lg">
            <Text selectable>{text}</Text>
          </Stack>
        ))}
        {files.map(({ uri, title }, index) => (
          <Row key={index} icon="download-outline" title={title} onPress={() => downloadFile(uri, title)} />
        ))}
        {texts.length + files.length === 0 ? <Row title="Nothing shared yet" /> : null}
      </RowGroup>
    </Section>
  );
}
