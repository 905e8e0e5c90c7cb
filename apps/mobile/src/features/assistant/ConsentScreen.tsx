import { Button, EmptyState, Row, RowGroup, StatusLine } from "@mantel/ui";
import type { ReactElement } from "react";

import { StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { useIsOffline } from "../sync";

import { strings } from "./strings";
import { useConsentChange } from "./useConsent";

export function ConsentScreen(): ReactElement {
  const consentChange = useConsentChange();
  const isOffline = useIsOffline();
  const { heading, hint, terms, accept } = strings.consent;
  return (
    <StackScreen title={strings.title}>
      <EmptyState motif="lamp" title={heading} hint={hint} />
      <RowGroup>
        {terms.map((term) => (
          <Row key={term.title} isTitleBold {...term} />
        ))}
      </RowGroup>
      <Button
        label={accept}
        isDisabled={isOffline}
        isBusy={consentChange.isPending}
        onPress={() => consentChange.mutate(true)}
      />
      {isOffline ? <StatusLine icon="cloud-offline-outline" text={commonStrings.needsConnection} /> : null}
    </StackScreen>
  );
}
