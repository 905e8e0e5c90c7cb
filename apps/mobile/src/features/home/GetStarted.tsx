import { Row, RowGroup, Section } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { formatInviteCode } from "../household";
import { useHousehold } from "../sync";

import { strings } from "./strings";

export function GetStarted(): ReactElement {
  const navigation = useAppNavigation();
  const code = formatInviteCode(useHousehold().invite_code);
  const { title, invite, inviteHint, child, childHint, widget, widgetHint } = strings.getStarted;
  return (
    <Section title={title}>
      <RowGroup>
        <Row
          icon="person-add-outline"
          title={invite}
          subtitle={inviteHint(code)}
          hasChevron
          onPress={() => navigation.navigate("Family")}
        />
        <Row
          icon="happy-outline"
          title={child}
          subtitle={childHint}
          hasChevron
          onPress={() => navigation.navigate("MemberEditor", {})}
        />
        <Row
          icon="apps-outline"
          title={widget}
          subtitle={widgetHint}
          hasChevron
          onPress={() => navigation.navigate("WidgetsHelp")}
        />
      </RowGroup>
    </Section>
  );
}
