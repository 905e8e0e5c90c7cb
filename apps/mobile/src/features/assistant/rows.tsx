import { Row, SwitchRow } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useAccount } from "../session";

import { strings } from "./strings";
import { useConsentChange } from "./useConsent";

export function AssistantRow(): ReactElement {
  const navigation = useAppNavigation();
  const value = useAccount().assistant_consent ? strings.on : strings.off;
  return (
    <Row
      icon="sparkles-outline"
      title={strings.title}
      value={value}
      hasChevron
      onPress={() => navigation.navigate("Assistant")}
    />
  );
}

/** Turning the assistant on goes through the consent screen. */
export function AssistantConsentRow(): ReactElement {
  const navigation = useAppNavigation();
  const consentChange = useConsentChange();
  return (
    <SwitchRow
      icon="sparkles-outline"
      title={strings.title}
      subtitle={strings.consentHint}
      value={useAccount().assistant_consent}
      onChange={(isOn) => (isOn ? navigation.navigate("Assistant") : consentChange.mutate(false))}
    />
  );
}
