import { spacing } from "@mantel/theme";
import {
  DeleteRow,
  ChipGroup,
  FieldError,
  Icon,
  type IconName,
  Inline,
  Input,
  type InputProps,
  RowGroup,
  Section,
  TitleField,
} from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { useEditor } from "../../common/useEditor";
import { findMembers, getCurrentMembers, MemberChip } from "../members";
import { ReminderFields } from "../reminders";
import { useFormatter, useServices } from "../session";
import { useRecord, useTable } from "../sync";

import { convertToContent, convertToDraft, createDraft, type DraftPreset, validateDraft } from "./draft";
import { InviteRow } from "./InviteRow";
import { ScheduleFields } from "./ScheduleFields";
import { getOccurrenceContent, type OccurrenceReference } from "./series";
import { strings } from "./strings";
import { useEventDeletion } from "./useEventDeletion";
import { useEventSave } from "./useEventSave";

const { editor } = strings;

export function EventEditorScreen({ route: { params } }: ScreenProps<"EventEditor">): ReactElement {
  const [event] = useState(useRecord("event", "eventId" in params ? params.eventId : undefined));
  if (!("eventId" in params)) {
    return <EventEditor preset={params} />;
  }
  return event ? <EventEditor original={{ event, date: params.date }} /> : <DeletedScreen />;
}

interface EventEditorProps {
  original?: OccurrenceReference;
  preset?: DraftPreset;
}

function EventEditor({ original, preset = {} }: EventEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { timeZone } = useFormatter().region;
  const current = useRecord("event", original?.event.id);
  const saveEvent = useEventSave(original);
  const deleteEvent = useEventDeletion();
  const form = useEditor(
    () =>
      original
        ? convertToDraft(getOccurrenceContent(original), timeZone)
        : createDraft(preset, clock.getTime(), timeZone),
    validateDraft,
  );
  const { draft, update, errors, validate, close } = form;
  const isAboveDetail = (): boolean => navigation.getState().routes.at(-2)?.name === "EventDetail";

  function save({ isInviting }: { isInviting: boolean }): void {
    if (!validate()) {
      return;
    }
    saveEvent(convertToContent(draft), (address) => {
      const showsDetail = isInviting || isAboveDetail();
      close();
      if (showsDetail) {
        // An edit of a series can move the occurrence to another event.
        navigation.navigate("EventDetail", { ...address, isInviting });
      }
    });
  }

  return (
    <EditorScreen
      title={original ? editor.editTitle : editor.newTitle}
      onSave={() => save({ isInviting: false })}
      isRecordDeleted={original && !current}
    >
      <TitleField
        label={editor.title}
        autoFocus={!original}
        value={draft.title}
        onChangeText={(title) => update({ title })}
        error={errors.title}
      />
      <ScheduleFields form={form} canRepeat={!original?.event.series_id} />
      <ParticipantField
        participantIds={draft.participantIds}
        onChange={(participantIds) => update({ participantIds })}
      />
      <ReminderFields
        reminders={draft.reminders}
        isAllDay={draft.isAllDay}
        onChange={(reminders) => update({ reminders })}
      />
      <FieldError message={errors.reminders} />
      <RowGroup>
        <InputRow
          icon="location-outline"
          label={editor.location}
          returnKeyType="done"
          value={draft.location}
          onChangeText={(location) => update({ location })}
          error={errors.location}
        />
        <InputRow
          icon="document-text-outline"
          label={editor.notes}
          multiline
          value={draft.notes}
          onChangeText={(notes) => update({ notes })}
          error={errors.notes}
        />
      </RowGroup>
      <RowGroup>
        <InviteRow hint={strings.guests.saveFirstHint} onPress={() => save({ isInviting: true })} />
        {original && current ? (
          <DeleteRow
            label={strings.delete.label}
            onPress={() => deleteEvent(original, () => close(isAboveDetail() ? 2 : 1))}
          />
        ) : null}
      </RowGroup>
    </EditorScreen>
  );
}

interface ParticipantFieldProps {
  participantIds: string[];
  onChange: (participantIds: string[]) => void;
}

function ParticipantField({ participantIds, onChange }: ParticipantFieldProps): ReactElement {
  const members = useTable("member");
  // Someone who has left stays on offer for as long as the editor is open, so that unticking can be undone.
  const [initialIds] = useState(participantIds);
  const choices = new Set([...getCurrentMembers(members), ...findMembers(members, initialIds)]);
  return (
    <Section
      title={editor.who}
      variant="label"
      detail={participantIds.length === 0 ? strings.detail.everyone : undefined}
    >
      <ChipGroup>
        {Array.from(choices, (member) => {
          const isSelected = participantIds.includes(member.id);
          return (
            <MemberChip
              key={member.id}
              role="checkbox"
              member={member}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? participantIds.filter((id) => id !== member.id)
                    : [...participantIds, member.id],
                )
              }
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}

function InputRow({
  icon,
  error,
  ...inputProps
}: InputProps & { icon: IconName; error?: string }): ReactElement {
  return (
    <View style={styles.inputRow}>
      <Inline gap="md" align={inputProps.multiline ? "flex-start" : "center"}>
        <View style={styles.inputIcon}>
          <Icon name={icon} />
        </View>
        <Input placeholder={inputProps.label} {...inputProps} />
      </Inline>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  inputIcon: { paddingVertical: 11 },
});
