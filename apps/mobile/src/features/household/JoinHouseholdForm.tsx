import type { Schemas } from "@mantel/api";
import { findAccent, getAccentHex } from "@mantel/theme";
import { Banner, Button, Chip, ChipGroup, Dot, Field, FieldError, Stack, TextField } from "@mantel/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { describeError } from "../../common/strings";
import { cleanLine } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { useApi } from "../session";

import { checkDisplayName, findUnusedAccent, INVITE_CODE_LENGTH, normalizeInviteCode } from "./profile";
import { ProfileFields } from "./ProfileFields";
import { strings } from "./strings";
import { useHouseholdEntry } from "./useHouseholdEntry";

const { setup } = strings;

export function JoinHouseholdForm(): ReactElement {
  const api = useApi();
  const { draft, update, errors, validate } = useForm(
    () => ({ code: "" }),
    ({ code }) => ({
      code: normalizeInviteCode(code).length === INVITE_CODE_LENGTH ? undefined : setup.inviteCodeIncomplete,
    }),
  );
  const inviteCode = normalizeInviteCode(draft.code);
  const lookup = useMutation({
    mutationFn: () =>
      api.request("post", "/api/households/join-preview", { body: { invite_code: inviteCode } }),
  });

  function findHousehold(): void {
    if (validate()) {
      lookup.mutate();
    }
  }

  return (
    <>
      <TextField
        label={setup.inviteCode}
        placeholder={setup.inviteCodePlaceholder}
        hint={lookup.data ? undefined : setup.inviteCodeHint}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={draft.code}
        onChangeText={(code) => {
          update({ code });
          lookup.reset();
        }}
        onSubmitEditing={findHousehold}
        error={errors.code ?? (lookup.error ? describeError(lookup.error, strings.errors) : undefined)}
      />
      {lookup.data ? (
        <JoinProfileForm inviteCode={inviteCode} preview={lookup.data} />
      ) : (
        <Button label={setup.findHousehold} isBusy={lookup.isPending} onPress={findHousehold} />
      )}
    </>
  );
}

function JoinProfileForm({
  inviteCode,
  preview,
}: {
  inviteCode: string;
  preview: Schemas["JoinPreview"];
}): ReactElement {
  const api = useApi();
  const newProfile = {
    displayName: "",
    accent: findUnusedAccent(preview.used_colors),
    claimedId: null as string | null,
  };
  const { draft, update, errors, validate } = useForm(
    () => newProfile,
    ({ displayName }) => ({ displayName: checkDisplayName(displayName) }),
  );
  const request = useHouseholdEntry(() =>
    api.request("post", "/api/households/join", {
      body: {
        invite_code: inviteCode,
        display_name: cleanLine(draft.displayName),
        color: getAccentHex(draft.accent),
        claimed_member_id: draft.claimedId,
      },
    }),
  );

  return (
    <>
      <Banner tone="secondary" icon="home" title={setup.found(preview.name)} />
      {preview.claimable_members.length > 0 ? (
        <Field label={setup.claim} hint={draft.claimedId ? setup.claimHint : undefined}>
          <ChipGroup>
            <Chip
              label={setup.someoneNew}
              isSelected={draft.claimedId === null}
              onPress={() => update(newProfile)}
            />
            {preview.claimable_members.map(({ id, display_name, color }) => (
              <Chip
                key={id}
                label={display_name}
                tone={findAccent(color)}
                leading={<Dot tone={findAccent(color)} />}
                isSelected={draft.claimedId === id}
                onPress={() =>
                  update({ claimedId: id, displayName: display_name, accent: findAccent(color) })
                }
              />
            ))}
          </ChipGroup>
        </Field>
      ) : null}
      <ProfileFields isOwnProfile profile={draft} onChange={update} nameError={errors.displayName} />
      <Stack isFlexible justify="flex-end" gap="sm">
        <FieldError message={request.error ? describeError(request.error, strings.errors) : undefined} />
        <Button
          label={setup.join}
          isBusy={request.isPending}
          onPress={() => validate() && request.mutate()}
        />
      </Stack>
    </>
  );
}
