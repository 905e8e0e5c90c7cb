import { limits } from "@mantel/api";
import { Button, TextField } from "@mantel/ui";
import type { ReactElement } from "react";

import { cleanLine } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { checkLength, checkRequiredText } from "../../common/validation";

import type { ListEntry } from "./listChanges";
import { strings } from "./strings";
import { useSheetFocus } from "./useSheetFocus";

interface ItemFormProps {
  entry: ListEntry;
  nameLabel: string;
  hint: string;
  submitLabel: string;
  onSubmit: (entry: ListEntry) => void;
}

/** A name and a quantity, for a sheet. */
export function ItemForm({ entry, nameLabel, hint, submitLabel, onSubmit }: ItemFormProps): ReactElement {
  const nameRef = useSheetFocus(entry.name === "");
  const { draft, update, errors, validate } = useForm(
    () => ({ name: entry.name, quantity: entry.quantity ?? "" }),
    ({ name, quantity }) => ({
      name: checkRequiredText(cleanLine(name), limits.ListItemFields.name, strings.item.nameRequired),
      quantity: checkLength(quantity, limits.ListItemFields.quantity),
    }),
  );

  function submitEntry(): void {
    if (validate()) {
      onSubmit({ name: cleanLine(draft.name), quantity: cleanLine(draft.quantity) || null });
    }
  }

  return (
    <>
      <TextField
        label={nameLabel}
        hint={hint}
        ref={nameRef}
        returnKeyType="done"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        onSubmitEditing={submitEntry}
        error={errors.name}
      />
      <TextField
        label={strings.item.quantity}
        placeholder={strings.item.quantityPlaceholder}
        autoCapitalize="none"
        returnKeyType="done"
        value={draft.quantity}
        onChangeText={(quantity) => update({ quantity })}
        onSubmitEditing={submitEntry}
        error={errors.quantity}
      />
      <Button label={submitLabel} onPress={submitEntry} />
    </>
  );
}
