import type { ApiClient, Tokens } from "@mantel/api";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

import { useRuntime } from "../session";

/**
 * Signs in with the tokens of `requestTokens`. If loading the account then fails, a retry with the same
 * `credentials` reuses the tokens, because a link or a sign-up works only once.
 */
export function useSignIn<Credentials>(
  credentials: Credentials,
  requestTokens: (api: ApiClient, credentials: Credentials) => Promise<Tokens>,
  onSuccess?: () => void,
): UseMutationResult<void, Error, void> {
  const { sessions } = useRuntime();
  const issuedRef = useRef<{ key: string; tokens: Tokens }>(null);
  return useMutation({
    async mutationFn() {
      const key = JSON.stringify(credentials);
      if (issuedRef.current?.key !== key) {
        issuedRef.current = { key, tokens: await requestTokens(sessions.anonymousApi, credentials) };
      }
      await sessions.signIn(issuedRef.current.tokens);
    },
    onSuccess,
  });
}
