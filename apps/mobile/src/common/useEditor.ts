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
  isDirty: boolean;
}

export function useForm<Draft extends object>(
  createDraft: () => Draft,
  getErrors: (draft: Draft) => FieldErrors<Draft>,
): Form<Draft> {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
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
    isDirty: Object.keys(getChangedFields(initialDraft, draft)).length > 0,
  };
}

/** A form whose screen asks before it is left with changes. `close` leaves without asking. */
export function useEditor<Draft extends object>(
  createDraft: () => Draft,
  getErrors: (draft: Draft) => FieldErrors<Draft>,
): Form<Draft> & { close: (screenCount?: number) => void } {
  const form = useForm(createDraft, getErrors);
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
