import { Button, EmptyState, FieldError, showToast, Stack } from "@mantel/ui";
import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";
import { describeError } from "../../common/strings";

import type { AuthScreenProps } from "./routes";
import { strings } from "./strings";
import { useLinkRequest } from "./useLinkRequest";

export function LinkSentScreen({ navigation, route }: AuthScreenProps<"LinkSent">): ReactElement {
  const { email, isPasswordForgotten } = route.params;
  const { title, hint, passwordHint, resend, resent, changeAddress } = strings.linkSent;
  const request = useLinkRequest();
  return (
    <StackScreen>
      <Stack isFlexible justify="center">
        <EmptyState
          motif="envelope"
          title={title}
          hint={isPasswordForgotten ? `${hint(email)} ${passwordHint}` : hint(email)}
          action={{
            label: resend,
            variant: "outline",
            isBusy: request.isPending,
            onPress: () => request.mutate(email, { onSuccess: () => showToast(resent) }),
          }}
        >
          <FieldError message={request.error ? describeError(request.error) : undefined} />
          <Button variant="link" label={changeAddress} onPress={navigation.goBack} />
        </EmptyState>
      </Stack>
    </StackScreen>
  );
}
