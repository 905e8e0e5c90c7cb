import { getAccentHex } from "@mantel/theme";
import { Button, FieldError, Stack, TextField } from "@mantel/ui";
import type { ReactElement } from "react";

import { describeError } from "../../common/strings";
import { cleanLine } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { useApi, useFormatter } from "../session";

import { findCountry } from "./countries";
import { CountryField } from "./CountryField";
import { checkDisplayName, checkHouseholdName, findUnusedAccent } from "./profile";
import { ProfileFields } from "./ProfileFields";
import { strings } from "./strings";
import { useHouseholdEntry } from "./useHouseholdEntry";

export function CreateHouseholdForm(): ReactElement {
  const api = useApi();
  const { region } = useFormatter();
  const { draft, update, errors, validate } = useForm(
    () => ({
      name: "",
      displayName: "",
      accent: findUnusedAccent([]),
      country: findCountry(region.countryCode)?.code ?? "",
    }),
    ({ name, displayName, country }) => ({
      name: checkHouseholdName(name),
      displayName: checkDisplayName(displayName),
      country: country ? undefined : strings.country.required,
    }),
  );
  const request = useHouseholdEntry(() =>
    api.request("post", "/api/households", {
      body: {
        name: cleanLine(draft.name),
        display_name: cleanLine(draft.displayName),
        country: draft.country,
        color: getAccentHex(draft.accent),
      },
    }),
  );

  return (
    <>
      <TextField
        label={strings.householdName}
        placeholder={strings.householdNamePlaceholder}
        autoCapitalize="words"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        error={errors.name}
      />
      <ProfileFields isOwnProfile profile={draft} onChange={update} nameError={errors.displayName}>
        <CountryField
          value={draft.country}
          onChange={(country) => update({ country })}
          error={errors.country}
        />
      </ProfileFields>
      <Stack isFlexible justify="flex-end" gap="sm">
        <FieldError message={request.error ? describeError(request.error, strings.errors) : undefined} />
        <Button
          label={strings.setup.create}
          isBusy={request.isPending}
          onPress={() => validate() && request.mutate()}
        />
      </Stack>
    </>
  );
}
