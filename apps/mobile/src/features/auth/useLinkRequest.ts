import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useRuntime } from "../session";

export function useLinkRequest(): UseMutationResult<unknown, Error, string> {
  const { anonymousApi } = useRuntime().sessions;
  return useMutation({
    mutationFn: (email) => anonymousApi.request("post", "/api/auth/links", { body: { email } }),
  });
}
