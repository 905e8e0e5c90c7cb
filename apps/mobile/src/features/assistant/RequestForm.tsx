import { limits, type Schemas } from "@mantel/api";
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  Field,
  FieldError,
  Section,
  StatusLine,
  Text,
  TextField,
} from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../../common/strings";
import { cleanText } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { checkLength, checkRequiredText } from "../../common/validation";
import { useFormatter, useToday } from "../session";
import { useIsOffline, useRecords } from "../sync";

import { buildContext, CONTEXT_SECTIONS, type ContextSection } from "./context";
import { strings } from "./strings";

interface RequestFormProps {
  isLimitReached: boolean;
  isSending: boolean;
  error: string | undefined;
  onSend: (request: Schemas["AssistantRequest"]) => void;
}

export function RequestForm({ isLimitReached, isSending, error, onSend }: RequestFormProps): ReactElement {
  const records = useRecords();
  const today = useToday();
  const { timeZone } = useFormatter().region;
  const isOffline = useIsOffline();
  const getContext = (sections: ContextSection[]): string => buildContext(records, sections, today, timeZone);
  const { draft, update, errors, validate } = useForm(
    () => ({ prompt: "", sections: [] as ContextSection[] }),
    ({ prompt, sections }) => ({
      prompt: checkRequiredText(prompt, limits.AssistantRequest.prompt, strings.promptRequired),
      sections: checkLength(getContext(sections), limits.AssistantRequest.context) && strings.contextTooLong,
    }),
  );
  // The preview renders this object, and the request's body is this object.
  const request = { prompt: cleanText(draft.prompt), context: getContext(draft.sections) };

  function toggleSection(section: ContextSection): void {
    const others = draft.sections.filter((name) => name !== section);
    update({ sections: draft.sections.includes(section) ? others : [...others, section] });
  }

  return (
    <>
      {isLimitReached ? (
        <Banner
          tone="warning"
          icon="hourglass"
          title={strings.limitReached.title}
          message={strings.limitReached.hint}
        />
      ) : null}
      <TextField
        label={strings.prompt}
        placeholder={strings.promptPlaceholder}
        isLabelHidden
        multiline
        value={draft.prompt}
        onChangeText={(prompt) => update({ prompt })}
        error={errors.prompt}
      />
      {draft.prompt === "" ? (
        <Field label={strings.examplesTitle}>
          <ChipGroup>
            {strings.examples.map(({ label, prompt, sections }) => (
              <Chip key={label} variant="filled" label={label} onPress={() => update({ prompt, sections })} />
            ))}
          </ChipGroup>
        </Field>
      ) : null}
      <Field label={strings.include} error={errors.sections}>
        <ChipGroup>
          {CONTEXT_SECTIONS.map((section) => (
            <Chip
              key={section}
              role="checkbox"
              label={strings.sections[section]}
              isSelected={draft.sections.includes(section)}
              onPress={() => toggleSection(section)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FieldError message={error} />
      <Button
        icon="sparkles"
        label={strings.send}
        isDisabled={isOffline || isLimitReached}
        isBusy={isSending}
        onPress={() => validate() && onSend(request)}
      />
      {isOffline ? <StatusLine icon="cloud-offline-outline" text={commonStrings.needsConnection} /> : null}
      <Section title={strings.preview} variant="label">
        <Card>
          {request.prompt ? (
            <Text variant="bodySmall" weight="bold">
              {request.prompt}
            </Text>
          ) : null}
          <Text variant="bodySmall" color="textMuted">
            {request.context}
          </Text>
        </Card>
      </Section>
    </>
  );
}
