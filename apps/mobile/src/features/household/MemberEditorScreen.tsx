import { createRecord, updateRecord } from "@mantel/sync";
import { findAccent, getAccentHex } from "@mantel/theme";
import { Avatar, Stack, Text } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../../common/navigation";
import { EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { useCurrentMembers } from "../members";
import { useActiveHousehold, useServices } from "../session";
import { useMutate, useRecord } from "../sync";

import { checkDisplayName, findUnusedAccent } from "./profile";
import { ProfileFields } from "./ProfileFields";
import { strings } from "./strings";

export function MemberEditorScreen({ route }: ScreenProps<"MemberEditor">): ReactElement {
  const { createId } = useServices();
  const mutate = useMutate();
  const members = useCurrentMembers();
  const [original] = useState(useRecord("member", route.params.memberId));
  const isOwnProfile = original?.id === useActiveHousehold().memberId;
  const { draft, update, errors, validate, close } = useEditor(
    () => ({
      displayName: original?.display_name ?? "",
      accent: original ? findAccent(original.color) : findUnusedAccent(members.map(({ color }) => color)),
    }),
    ({ displayName }) => ({ displayName: checkDisplayName(displayName) }),
  );

  function saveMember(): void {
    if (validate()) {
      const fields = { display_name: cleanLine(draft.displayName), color: getAccentHex(draft.accent) };
      mutate([
        original
          ? updateRecord(original, fields)
          : createRecord("member", createId(), { ...fields, receives_household_reminders: true }),
      ]);
      close();
    }
  }

  return (
    <EditorScreen
      title={strings.memberEditor[!original ? "new" : isOwnProfile ? "own" : "other"]}
      onSave={saveMember}
    >
      <Stack align="center" gap="md" padding="md">
        <Avatar size="large" name={draft.displayName.trim() || "?"} tone={draft.accent} />
        {isOwnProfile ? null : (
          <Text variant="bodySmall" color="textMuted" align="center">
            {strings.memberEditor.hint}
          </Text>
        )}
      </Stack>
      <ProfileFields
        isOwnProfile={isOwnProfile}
        profile={draft}
        onChange={update}
        nameError={errors.displayName}
      />
    </EditorScreen>
  );
}
