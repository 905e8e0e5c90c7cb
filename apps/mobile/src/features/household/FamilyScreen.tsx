import type { MemberRecord } from "@mantel/sync";
import {
  Button,
  Card,
  IconTile,
  type MenuItem,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  useOverlays,
} from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { MemberAvatar, useCurrentMembers } from "../members";
import { useActiveHousehold, useServices } from "../session";
import { SyncStatus, useHousehold, useIsOffline, useIsOwner } from "../sync";

import { formatInviteCode } from "./profile";
import { strings } from "./strings";
import { useHouseholdActions } from "./useHouseholdActions";

const { family } = strings;

export function FamilyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const members = useCurrentMembers();
  return (
    <StackScreen title={family.title} toolbar={<SyncStatus />}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        <Row
          leading={<IconTile icon="add" tone="primary" />}
          subtitle={family.addHint}
          title={family.add}
          titleColor="primary"
          isTitleBold
          onPress={() => navigation.navigate("MemberEditor", {})}
        />
      </RowGroup>
      <InviteCard />
      <ExitRow hasOtherAccounts={members.filter((member) => member.user_id !== null).length > 1} />
    </StackScreen>
  );
}

function MemberRow({ member }: { member: MemberRecord }): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useOverlays();
  const { owner_id } = useHousehold();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const { transferOwnership, removeMember } = useHouseholdActions();
  const isSelf = member.id === useActiveHousehold().memberId;
  const hasAccount = member.user_id !== null;

  const openEditor = (): void => navigation.navigate("MemberEditor", { memberId: member.id });
  const onlineOnly = { isDisabled: isOffline, hint: isOffline ? commonStrings.needsConnection : undefined };
  const items: MenuItem[] = [
    hasAccount
      ? {
          ...onlineOnly,
          label: family.makeOwner,
          icon: "key-outline",
          onPress: () => transferOwnership(member),
        }
      : { label: family.edit, icon: "create-outline", onPress: openEditor },
    {
      ...onlineOnly,
      label: family.remove,
      icon: "person-remove-outline",
      isDestructive: true,
      onPress: () => removeMember(member),
    },
  ];
  const canEdit = isSelf || !hasAccount;
  const onPress =
    isOwner && !isSelf
      ? () => showMenu({ title: member.display_name, items })
      : canEdit
        ? openEditor
        : undefined;

  return (
    <Row
      leading={<MemberAvatar member={member} size="medium" />}
      title={member.display_name}
      subtitle={isSelf ? family.you : hasAccount ? family.hasAccount : family.noAccount}
      badge={member.id === owner_id ? { label: family.owner, tone: "secondary" } : undefined}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

function InviteCard(): ReactElement {
  const { sharing } = useServices();
  const household = useHousehold();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const { replaceInviteCode } = useHouseholdActions();
  const code = formatInviteCode(household.invite_code);
  return (
    <Section title={family.invite}>
      <Card>
        <Stack gap="xs">
          <Text variant="title" align="center" selectable aria-label={[...household.invite_code].join(" ")}>
            {code}
          </Text>
          <Text variant="bodySmall" color="textMuted" align="center">
            {family.inviteHint}
          </Text>
        </Stack>
        <Stack>
          <Button
            icon="share-outline"
            label={family.share}
            onPress={() => sharing.shareText(family.shareMessage(household.name, code))}
          />
          {isOwner ? (
            <Button
              variant="link"
              label={family.replaceCode}
              isDisabled={isOffline}
              onPress={replaceInviteCode}
            />
          ) : null}
        </Stack>
      </Card>
    </Section>
  );
}

function ExitRow({ hasOtherAccounts }: { hasOtherAccounts: boolean }): ReactElement {
  const { leaveHousehold, deleteHousehold } = useHouseholdActions();
  const needsTransfer = useIsOwner() && hasOtherAccounts;
  const offlineReason = useIsOffline() ? commonStrings.needsConnection : undefined;
  const reason = needsTransfer ? family.transferFirst : offlineReason;
  return (
    <RowGroup>
      <Row
        icon={hasOtherAccounts ? "exit-outline" : "trash-outline"}
        title={hasOtherAccounts ? family.leave : family.delete}
        titleColor={reason ? "textMuted" : "danger"}
        subtitle={reason}
        onPress={reason ? undefined : hasOtherAccounts ? leaveHousehold : deleteHousehold}
      />
    </RowGroup>
  );
}
