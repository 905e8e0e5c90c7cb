import { Inline, Row, RowGroup, Screen, Tile } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { AssistantRow } from "../assistant";
import { CardsTile } from "../cards";
import { ExpensesTile } from "../expenses";
import { InventoryTile } from "../inventory";
import { MemberAvatars, useCurrentMembers } from "../members";
import { ReliabilityRow } from "../reminders";
import { useActiveHousehold } from "../session";
import { SyncStatus, useHousehold, useTable } from "../sync";
import { listOwnTasks } from "../tasks";

import { strings } from "./strings";

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const members = useCurrentMembers();
  const ownTaskCount = listOwnTasks(useTable("task"), useActiveHousehold().memberId).length;
  return (
    <Screen title={useHousehold().name} subtitle={strings.memberCount(members.length)}>
      <SyncStatus />
      <Inline gap="md" align="stretch">
        <Tile
          icon="checkmark-done"
          tone="secondary"
          title={strings.tasks}
          summary={strings.taskSummary(ownTaskCount)}
          onPress={() => navigation.navigate("Tasks")}
        />
        <InventoryTile />
      </Inline>
      <Inline gap="md" align="stretch">
        <CardsTile />
        <ExpensesTile />
      </Inline>
      <RowGroup>
        <Row
          icon="people-outline"
          title={strings.family}
          trailing={<MemberAvatars members={members} maxCount={4} />}
          hasChevron
          onPress={() => navigation.navigate("Family")}
        />
        <ReliabilityRow />
        <AssistantRow />
        <Row
          icon="settings-outline"
          title={strings.settings}
          hasChevron
          onPress={() => navigation.navigate("Settings")}
        />
      </RowGroup>
    </Screen>
  );
}
