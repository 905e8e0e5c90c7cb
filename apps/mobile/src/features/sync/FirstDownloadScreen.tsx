import { Button, EmptyState, Screen, SkeletonRows, Stack } from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../../common/strings";
import { useActiveHousehold } from "../session";

import { useSyncState } from "./hooks";
import { strings } from "./strings";

export function FirstDownloadScreen({ onSignOut }: { onSignOut: () => void }): ReactElement {
  const { requestSync } = useActiveHousehold();
  const hasFailed = useSyncState((state) => state.failureCode !== null);
  const { title, label, failedTitle, failedHint, signOut } = strings.firstDownload;

  if (hasFailed) {
    return (
      <Screen>
        <Stack isFlexible justify="center">
          <EmptyState
            motif="lamp"
            title={failedTitle}
            hint={failedHint}
            action={{ label: commonStrings.retry, onPress: requestSync }}
          >
            <Button variant="link" label={signOut} onPress={onSignOut} />
          </EmptyState>
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={label}>
      <SkeletonRows label={label} />
      <SkeletonRows label={label} rowCount={2} />
      <SkeletonRows label={label} />
    </Screen>
  );
}
