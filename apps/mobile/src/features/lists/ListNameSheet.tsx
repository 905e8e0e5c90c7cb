import { limits } from "@mantel/api";
import { Button, Sheet, TextField } from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../../common/strings";
import { cleanLine } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";

import { strings } from "./strings";
import { useSheetFocus } from "./useSheetFocus";

interface ListNameSheetProps {
  /** Absent for a new list. */
  currentName?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function ListNameSheet(props: ListNameSheetProps): ReactElement {
  return (
    <Sheet title={props.currentName ? strings.list.rename : strings.index.newList} onClose={props.onClose}>
      <ListNameForm {...props} />
    </Sheet>
  );
}

function ListNameForm({ currentName, onSave, onClose }: ListNameSheetProps): ReactElement {
  const nameRef = useSheetFocus();
  const { draft, update, errors, validate } = useForm(
    () => ({ name: currentName ?? "" }),
    ({ name }) => ({
      name: checkRequiredText(cleanLine(name), limits.ListFields.name, strings.listName.required),
    }),
  );

  function saveName(): void {
    if (validate()) {
      onClose();
      onSave(cleanLine(draft.name));
    }
  }

  return (
    <>
      <TextField
        label={strings.listName.label}
        placeholder={strings.listName.placeholder}
        ref={nameRef}
        returnKeyType="done"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        onSubmitEditing={saveName}
        error={errors.name}
      />
      <Button label={currentName ? commonStrings.save : strings.listName.create} onPress={saveName} />
    </>
  );
}
