import { EmptyState, Screen, Stack } from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../common/strings";

interface FailureScreenProps {
  title: string;
  hint: string;
  onRetry: () => void;
}

export function FailureScreen({ title, hint, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <Stack isFlexible justify="center">
        <EmptyState
          motif="lamp"
          title={title}
          hint={hint}
          action={{ label: commonStrings.retry, onPress: onRetry }}
        />
      </Stack>
    </Screen>
  );
}
