import { Row, RowGroup } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useSignedInState } from "../session";

import { strings } from "./strings";

export function DataRows(): ReactElement {
  const navigation = useAppNavigation();
  const { household } = useSignedInState();
  return (
    <RowGroup>
      <Row
        icon="shield-checkmark-outline"
        title={strings.privacy}
        hasChevron
        onPress={() => navigation.navigate("Privacy")}
      />
      {household ? (
        <Row
          icon="download-outline"
          title={strings.export}
          hasChevron
          onPress={() => navigation.navigate("Export")}
        />
      ) : null}
      <Row
        icon="trash-outline"
        title={strings.deleteAccount}
        titleColor="danger"
        hasChevron
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
}
