import type { ReactElement, ReactNode } from "react";

import { Button, type ButtonProps } from "../actions/Button";
import { Text } from "../base/Text";
import { ShelfDrawing, type ShelfMotif } from "../drawings/ShelfDrawing";
import { Stack } from "../layout/Stack";

interface EmptyStateProps {
  motif: ShelfMotif;
  title: string;
  hint: string;
  action?: ButtonProps;
  /** Further actions, under the first. */
  children?: ReactNode;
}

export function EmptyState({ motif, title, hint, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" padding="lg">
      <Stack gap="xs" align="center">
        <ShelfDrawing motif={motif} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textMuted" align="center">
          {hint}
        </Text>
      </Stack>
      {action || children ? (
        <Stack gap="sm">
          {action ? <Button {...action} /> : null}
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}
