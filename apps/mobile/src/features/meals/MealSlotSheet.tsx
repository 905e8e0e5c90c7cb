import { limits } from "@mantel/api";
import { Button, Sheet, TextField } from "@mantel/ui";
import type { ReactElement } from "react";

import type { IsoDate } from "../../common/dates";
import { commonStrings } from "../../common/strings";
import { cleanLine } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { useMutate, useRecords } from "../sync";

import { clearMeal, findMeal, setMeal, type Slot } from "./mealSlots";
import { strings } from "./strings";

interface MealSlotSheetProps {
  date: IsoDate;
  slot: Slot;
  onClose: () => void;
}

export function MealSlotSheet(props: MealSlotSheetProps): ReactElement {
  return (
    <Sheet title={strings.slots[props.slot]} onClose={props.onClose}>
      <MealSlotForm {...props} />
    </Sheet>
  );
}

function MealSlotForm({ date, slot, onClose }: MealSlotSheetProps): ReactElement {
  const mutate = useMutate();
  const meal = findMeal(useRecords(), date, slot);
  const { draft, update, errors, validate } = useForm(
    () => ({ name: meal?.name ?? "" }),
    ({ name }) => ({ name: checkRequiredText(name, limits.MealContent.free_text, strings.mealNameRequired) }),
  );

  function saveMeal(): void {
    if (validate()) {
      mutate([setMeal(date, slot, { recipe_id: null, free_text: cleanLine(draft.name) })]);
      onClose();
    }
  }

  return (
    <>
      <TextField
        label={strings.mealName}
        placeholder={strings.mealNamePlaceholder}
        returnKeyType="done"
        value={draft.name}
        onChangeText={(name) => update({ name })}
        onSubmitEditing={saveMeal}
        error={errors.name}
      />
      <Button label={commonStrings.save} onPress={saveMeal} />
      {meal ? (
        <Button
          variant="outline"
          label={strings.clear}
          onPress={() => {
            mutate([clearMeal(date, slot)]);
            onClose();
          }}
        />
      ) : null}
    </>
  );
}
