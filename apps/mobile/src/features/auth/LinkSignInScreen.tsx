import { getErrorCode } from "@mantel/api";
import { Button, EmptyState, Screen, Stack } from "@mantel/ui";
import { type ReactElement, useEffect } from "react";

import { commonStrings, describeError } from "../../common/strings";

import { strings } from "./strings";
import { useSignIn } from "./useSignIn";

/** Signs in with the token of a mailed link. */
export function LinkSignInScreen({ token, onClose }: { token: string; onClose: () => void }): ReactElement {
  const { mutate: signIn, error } = useSignIn(
    { token },
    (api, body) => api.request("post", "/api/auth/links/consume", { body }),
    onClose,
  );
  useEffect(() => signIn(), [signIn]);
  const { pending, expired, failedTitle, backToSignIn } = strings.link;

  return (
    <Screen>
      <Stack isFlexible justify="center">
        {!error ? (
          <EmptyState motif="envelope" {...pending} />
        ) : getErrorCode(error) === "link_expired" ? (
          <EmptyState motif="clock" {...expired} action={{ label: backToSignIn, onPress: onClose }} />
        ) : (
          <EmptyState
            motif="lamp"
            title={failedTitle}
            hint={describeError(error)}
            action={{ label: commonStrings.retry, onPress: () => signIn() }}
          >
            <Button variant="link" label={backToSignIn} onPress={onClose} />
          </EmptyState>
        )}
      </Stack>
    </Screen>
  );
}
