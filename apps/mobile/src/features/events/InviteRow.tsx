import { Row } from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../../common/strings";
import { useIsOffline } from "../sync";

import { strings } from "./strings";

export function InviteRow({ hint, onPress }: { hint: string; onPress: () => void }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Row
      icon="link-outline"
      title={strings.guests.invite}
      subtitle={isOffline ? commonStrings.needsConnection : hint}
      isDisabled={isOffline}
      hasChevron
      onPress={onPress}
    />
  );
}
