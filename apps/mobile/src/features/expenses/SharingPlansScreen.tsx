import { EmptyState, IconTile, Row, RowGroup, StatusLine } from "@mantel/ui";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { useHousehold, useIsOwner, useTable } from "../sync";

import { formatPercentage, type Weights } from "./balances";
import { useMemberName } from "./hooks";
import { listPlans, listRemovedMembers } from "./splits";
import { strings } from "./strings";

const labels = strings.planList;

export function SharingPlansScreen({ navigation }: ScreenProps<"SharingPlans">): ReactElement {
  const plans = listPlans(useTable("sharing_plan"));
  const members = useTable("member");
  const isOwner = useIsOwner();
  const getMemberName = useMemberName();
  const ownerName = getMemberName(useHousehold().owner_id);
  const openEditor = (planId?: string): void => navigation.navigate("SharingPlanEditor", { planId });
  const describeWeights = (weights: Weights): string =>
    Object.entries(weights)
      .filter(([, weight]) => weight > 0)
      .sort(([, first], [, second]) => second - first)
      .map(([memberId]) => `${getMemberName(memberId)} ${formatPercentage(weights, memberId)}`)
      .join(" · ");

  return (
    <StackScreen
      title={labels.title}
      fab={
        isOwner && plans.length > 0
          ? { label: labels.fab, accessibilityLabel: labels.add, onPress: () => openEditor() }
          : undefined
      }
    >
      {isOwner ? null : <StatusLine icon="lock-closed-outline" text={labels.ownerOnly(ownerName)} />}
      {plans.length === 0 ? (
        <EmptyState
          motif="wallet"
          {...labels.empty}
          action={isOwner ? { icon: "add", label: labels.add, onPress: () => openEditor() } : undefined}
        />
      ) : (
        <RowGroup>
          {plans.map(({ id, name, weights }) => (
            <Row
              key={id}
              leading={<IconTile icon="pie-chart" tone="primary" />}
              title={name}
              subtitle={describeWeights(weights)}
              badge={
                listRemovedMembers(weights, members).length > 0
                  ? { tone: "warning", label: labels.needsEditing }
                  : undefined
              }
              hasChevron={isOwner}
              onPress={isOwner ? () => openEditor(id) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}
