import { getErrorCode, type Schemas } from "@mantel/api";
import { EmptyState, SkeletonRows } from "@mantel/ui";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";
import { commonStrings, describeError } from "../../common/strings";
import { useAccount, useApi, useRuntime } from "../session";

import { ConsentScreen } from "./ConsentScreen";
import { ProposalReview } from "./ProposalReview";
import { RequestForm } from "./RequestForm";
import { strings } from "./strings";

// Longer than the server waits for the model.
const REQUEST_TIMEOUT_MS = 90_000;

/** Without consent, nothing that makes a request is mounted. */
export function AssistantScreen(): ReactElement {
  return useAccount().assistant_consent ? <RequestScreen /> : <ConsentScreen />;
}

function RequestScreen(): ReactElement {
  const { sessions } = useRuntime();
  const api = useApi();
  const status = useQuery({
    queryKey: ["assistant"],
    queryFn: () => api.request("get", "/api/assistant/status", {}),
  });
  const request = useMutation({
    mutationFn: (body: Schemas["AssistantRequest"]) =>
      api.request("post", "/api/assistant/requests", { body, timeoutMs: REQUEST_TIMEOUT_MS }),
    onError: (error) =>
      getErrorCode(error) === "consent_required" && sessions.updateAccount({ assistant_consent: false }),
    onSettled: () => void status.refetch(),
  });

  function renderContent(): ReactElement {
    if (!status.data) {
      const action = { label: commonStrings.retry, onPress: () => void status.refetch() };
      return status.isFetching ? (
        <SkeletonRows label={strings.title} />
      ) : (
        <EmptyState
          motif="lamp"
          title={strings.statusFailed}
          hint={describeError(status.error)}
          action={action}
        />
      );
    }
    if (!status.data.is_available) {
      return <EmptyState motif="lamp" {...strings.unavailable} />;
    }
    if (request.data) {
      return <ProposalReview answer={request.data} onClose={request.reset} />;
    }
    const isLimitReached = status.data.remaining_count === 0;
    const error = request.error && !isLimitReached ? describeError(request.error, strings.errors) : undefined;
    return (
      <RequestForm
        isLimitReached={isLimitReached}
        isSending={request.isPending}
        error={error}
        onSend={request.mutate}
      />
    );
  }

  const quota = status.data?.is_available
    ? strings.quota(status.data.remaining_count, status.data.daily_limit)
    : undefined;
  return (
    <StackScreen title={strings.title} subtitle={quota}>
      {renderContent()}
    </StackScreen>
  );
}
