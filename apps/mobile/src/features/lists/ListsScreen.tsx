import { spacing, type Tone } from "@mantel/theme";
import { Button, EmptyState, Row, RowGroup, Screen, Section, useOverlays } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAppNavigation } from "../../common/navigation";
import { useServices } from "../session";
import { SyncStatus, useMutate, useTable } from "../sync";

import { NoteCard, ShoppingListCard } from "./ListCards";
import { createShoppingList } from "./listChanges";
import { ListNameSheet } from "./ListNameSheet";
import { listNotes, listShoppingLists } from "./listRows";
import { strings } from "./strings";

const NOTE_TONES: Tone[] = ["ochre", "teal", "rose", "green", "blue", "orange"];
const MIN_NOTE_WIDTH = 150;
const { index } = strings;

export function ListsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { showMenu } = useOverlays();
  const { width, fontScale } = useWindowDimensions();
  const mutate = useMutate();
  const records = { list: useTable("list") };
  const [isNaming, setIsNaming] = useState(false);
  const lists = listShoppingLists(records);
  const notes = listNotes(records);
  const noteWidth = width >= 2 * MIN_NOTE_WIDTH * fontScale ? "50%" : "100%";

  const newList = { icon: "cart-outline", label: index.newList, onPress: () => setIsNaming(true) } as const;
  const newNote = {
    icon: "document-text-outline",
    label: index.newNote,
    onPress: () => navigation.navigate("Note", {}),
  } as const;
  const menuItems = [
    { ...newList, hint: index.newListHint },
    { ...newNote, hint: index.newNoteHint },
  ];
  const [listPrompt, notePrompt] = menuItems.map(({ icon, label, hint, onPress }) => (
    <RowGroup key={label}>
      <Row icon={icon} title={label} subtitle={hint} hasChevron onPress={onPress} />
    </RowGroup>
  ));

  function createList(name: string): void {
    const listId = createId();
    mutate([createShoppingList(listId, name)]);
    navigation.navigate("ShoppingList", { listId, isAdding: true });
  }

  const isEmpty = records.list.size === 0;
  const fab = {
    label: index.fab,
    accessibilityLabel: index.add,
    onPress: () => showMenu({ title: index.add, items: menuItems }),
  };
  return (
    <Screen title={strings.title} toolbar={<SyncStatus />} fab={isEmpty ? undefined : fab}>
      {isEmpty ? (
        <EmptyState motif="basket" {...index.empty} action={newList}>
          <Button variant="outline" {...newNote} />
        </EmptyState>
      ) : (
        <>
          {lists.length === 0
            ? listPrompt
            : lists.map((list) => <ShoppingListCard key={list.id} list={list} />)}
          <Section title={index.notes}>
            {notes.length === 0 ? (
              notePrompt
            ) : (
              <View style={styles.notes}>
                {notes.map((note, noteIndex) => (
                  <View key={note.id} style={[styles.note, { width: noteWidth }]}>
                    <NoteCard note={note} tone={NOTE_TONES[noteIndex % NOTE_TONES.length]!} />
                  </View>
                ))}
              </View>
            )}
          </Section>
        </>
      )}
      {isNaming ? <ListNameSheet onSave={createList} onClose={() => setIsNaming(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  note: { padding: spacing.md / 2 },
});
