import { getChangedFields } from "@mantel/sync";
import { useOverlays } from "@mantel/ui";
import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useAppNavigation } from "./navigation";
import { commonStrings } from "./strings";

export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

export interface Form<Draft> {
  draft: Draft;
  update: (values: Partial<Draft>) => void;
  /** Empty until the first submit, and current from then on. */
  errors: FieldErrors<Draft>;
  /** Shows the errors, and returns whether there are none. */
  validate: () => boolean;
  /** The fields that differ from the initial draft. */
  changes: Partial<Draft>;
  isDirty: boolean;
}

/** The form starts with `unsavedChanges` applied, and they count as changes. */
export function useForm<Draft extends object>(
  createDraft: () => Draft,
  getErrors: (draft: Draft) => FieldErrors<Draft>,
  unsavedChanges?: object,
): Form<Draft> {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState({ ...initialDraft, ...unsavedChanges });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const changes = getChangedFields(initialDraft, draft);
  return {
    draft,
    update: (values) => setDraft((current) => ({ ...current, ...values })),
    errors: isSubmitted ? getErrors(draft) : {},
    validate() {
      setIsSubmitted(true);
      const isValid = Object.values(getErrors(draft)).every((message) => message === undefined);
      if (!isValid) {
        // The keyboard may cover the field that has the error.
        Keyboard.dismiss();
      }
      return isValid;
    },
    changes,
    isDirty: Object.keys(changes).length > 0,
  };
}

/** A form whose screen asks before it is left with changes. `close` leaves without asking. */
export function useEditor<Draft extends object>(
  createDraft: () => Draft,
  getErrors: (draft: Draft) => FieldErrors<Draft>,
  unsavedChanges?: object,
): Form<Draft> & { close: (screenCount?: number) => void } {
  const form = useForm(createDraft, getErrors, unsavedChanges);
  const navigation = useAppNavigation();
  const { confirm } = useOverlays();
  const isClosingRef = useRef(false);

  usePreventRemove(form.isDirty, async ({ data }) => {
    const { title, message, confirm: confirmLabel, cancel: cancelLabel } = commonStrings.discard;
    if (
      isClosingRef.current ||
      (await confirm({ title, message, confirmLabel, cancelLabel, isDestructive: true }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return {
    ...form,
    // A second tap on Save, while the screen slides away, must not save again.
    validate: () => !isClosingRef.current && form.validate(),
    close(screenCount = 1) {
      isClosingRef.current = true;
      navigation.pop(screenCount);
    },
  };
}
