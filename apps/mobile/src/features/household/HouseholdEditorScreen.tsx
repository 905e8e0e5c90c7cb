import { updateRecord } from "@mantel/sync";
import { TextField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { useHousehold, useMutate } from "../sync";

import { CountryField } from "./CountryField";
import { checkHouseholdName } from "./profile";
import { strings } from "./strings";

export function HouseholdEditorScreen(): ReactElement {
  const mutate = useMutate();
  const [original] = useState(useHousehold());
  const { draft, update, errors, validate, close } = useEditor(
    () => ({ name: original.name, country: original.country }),
    ({ name }) => ({ name: checkHouseholdName(name) }),
  );

  function saveHousehold(): void {
    if (validate()) {
      mutate([updateRecord(original, { ...draft, name: cleanLine(draft.name) })]);
      close();
    }
  }

  return (
    <EditorScreen title={strings.householdEditor.title} onSave={saveHousehold}>
      <TextField
        label={strings.householdName}
        autoCapitalize="words"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        error={errors.name}
      />
      <CountryField value={draft.country} onChange={(country) => update({ country })} />
    </EditorScreen>
  );
}
