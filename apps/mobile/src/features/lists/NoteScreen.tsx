import { radii, spacing } from "@mantel/theme";
import {
  Button,
  createStyles,
  Divider,
  FieldError,
  IconButton,
  Inline,
  Input,
  useOverlays,
} from "@mantel/ui";
import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Keyboard, type TextInput, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { useActiveHousehold, useServices } from "../session";
import { LastChange, SyncStatus, useDeleteWithUndo, useRecord, useSyncState } from "../sync";

import { usePinMenuItem } from "./hooks";
import { checkNote, NoteDraft } from "./NoteDraft";
import { strings } from "./strings";

export function NoteScreen(props: ScreenProps<"Note">): ReactElement {
  return <NoteEditor key={props.route.params.listId} {...props} />;
}

function NoteEditor({ route, navigation }: ScreenProps<"Note">): ReactElement {
  const { listId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { createId, lifecycle } = useServices();
  const { engine } = useActiveHousehold();
  const { confirm } = useOverlays();
  const deleteWithUndo = useDeleteWithUndo();
  const buildPinItem = usePinMenuItem();
  // iOS has no other way to put the keyboard away in a multi-line input.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const bodyRef = useRef<TextInput>(null);
  const [draft] = useState(() => new NoteDraft(engine, listId ?? createId(), !listId));
  const texts = useStore(draft.store);
  const note = useRecord("list", draft.noteId);
  const deletedNote = useSyncState((state) => state.hiddenRecords.list.get(draft.noteId));
  const errors = checkNote(texts);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribeToActivity(() => draft.save());
    return () => {
      unsubscribe();
      draft.save();
    };
  }, [draft, lifecycle]);

  useEffect(() => draft.followRemoteEdits(), [draft]);

  usePreventRemove(Boolean(errors.name ?? errors.body), async ({ data }) => {
    if (await confirm({ ...strings.note.tooLong, isDestructive: true })) {
      navigation.dispatch(data.action);
    }
  });

  function deleteNote(): void {
    // Undo must bring back everything that was typed.
    draft.save();
    navigation.goBack();
    deleteWithUndo([{ type: "list", id: draft.noteId }], strings.deleted(note?.name ?? ""));
  }

  // Someone who is typing keeps the editor, and their next save restores the note.
  if (listId && !note && texts.name === undefined && texts.body === undefined) {
    return <DeletedScreen />;
  }
  const pinItem = note && buildPinItem(note);
  const savedTexts = note ?? deletedNote;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <StackScreen
        isScrollable={false}
        footer={note ? <LastChange record={note} /> : <View />}
        subtitle={strings.note.saved}
        actions={
          isKeyboardVisible ? (
            <Button isCompact label={commonStrings.done} onPress={Keyboard.dismiss} />
          ) : pinItem ? (
            <>
              <IconButton
                icon={pinItem.icon ?? "bookmark-outline"}
                label={pinItem.label}
                onPress={pinItem.onPress}
              />
              <IconButton icon="trash-outline" label={strings.note.delete} onPress={deleteNote} />
            </>
          ) : null
        }
        toolbar={<SyncStatus />}
      >
        <View style={styles.page}>
          <Inline>
            <Input
              label={strings.note.title}
              placeholder={strings.note.title}
              variant="heading"
              autoFocus={!listId}
              returnKeyType="next"
              submitBehavior="submit"
              value={texts.name ?? savedTexts?.name ?? ""}
              onChangeText={(text) => draft.setText("name", text)}
              onBlur={() => draft.finishEditing("name")}
              onSubmitEditing={() => bodyRef.current?.focus()}
            />
          </Inline>
          <FieldError message={errors.name ?? errors.body} />
          <Divider />
          <Input
            ref={bodyRef}
            label={strings.note.body}
            placeholder={strings.note.bodyPlaceholder}
            multiline
            value={texts.body ?? savedTexts?.body ?? ""}
            onChangeText={(text) => draft.setText("body", text)}
            onBlur={() => draft.finishEditing("body")}
          />
        </View>
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1 },
  page: {
    flex: 1,
    marginHorizontal: spacing.lg,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
