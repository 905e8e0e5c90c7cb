import { showToast } from "@mantel/ui";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { describeError } from "../../common/strings";
import { useApi, useRuntime } from "../session";

/** Stores the user's consent on the server, which checks it again on every request. */
export function useConsentChange(): UseMutationResult<void, Error, boolean> {
  const { sessions } = useRuntime();
  const api = useApi();
  return useMutation({
    async mutationFn(assistant_consent) {
      await api.request("put", "/api/account/assistant-consent", { body: { assistant_consent } });
      await sessions.updateAccount({ assistant_consent });
    },
    onError: (error) => showToast(describeError(error)),
  });
}
