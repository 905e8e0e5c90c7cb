import { type ListRecord, updateRecord } from "@mantel/sync";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  type ListSection,
  SectionList,
  Stack,
  useOverlays,
} from "@mantel/ui";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, type TextInput, useWindowDimensions } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { DeletedScreen, StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { SyncStatus, useDeleteWithUndo, useMutate, useRecord, useTable } from "../sync";

import { AddBar } from "./AddBar";
import { usePinMenuItem } from "./hooks";
import { ItemRow } from "./ItemRow";
import { ItemSheet } from "./ItemSheet";
import { setRowChecked } from "./listChanges";
import { ListNameSheet } from "./ListNameSheet";
import { getListRows, type ListRow } from "./listRows";
import { strings } from "./strings";
import { useRowMotion } from "./useRowMotion";

/** The width of the header's three buttons and margins, and of an average letter of the title. */
const HEADER = { reservedWidth: 196, letterWidth: 16 };

const getRowKey = (row: ListRow): string => row.id;

export function ShoppingListScreen({ route }: ScreenProps<"ShoppingList">): ReactElement {
  const list = useRecord("list", route.params.listId);
  return list ? (
    <ShoppingList key={list.id} list={list} isAdding={route.params.isAdding} />
  ) : (
    <DeletedScreen />
  );
}

function ShoppingList({ list, isAdding }: { list: ListRecord; isAdding?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { showMenu } = useOverlays();
  const mutate = useMutate();
  const deleteWithUndo = useDeleteWithUndo();
  const buildPinItem = usePinMenuItem();
  const { open, checked } = getListRows(useTable("list_item"), list.id);
  const { listRef, highlightedRowId, showRow } = useRowMotion(list.id);
  const inputRef = useRef<TextInput>(null);
  const [editedRow, setEditedRow] = useState<ListRow>();
  const [isRenaming, setIsRenaming] = useState(false);
  const isTitleShort = list.name.length * HEADER.letterWidth * fontScale < width - HEADER.reservedWidth;

  function clearCheckedRows(): void {
    deleteWithUndo(
      checked.flatMap((row) => row.items),
      strings.list.cleared(checked.length),
    );
  }

  function deleteList(): void {
    navigation.goBack();
    deleteWithUndo([list], strings.deleted(list.name));
  }

  function openMenu(): void {
    showMenu({
      title: list.name,
      items: [
        { icon: "create-outline", label: strings.list.rename, onPress: () => setIsRenaming(true) },
        buildPinItem(list),
        {
          icon: "refresh-outline",
          label: strings.list.uncheckAll,
          isDisabled: checked.length === 0,
          onPress: () => mutate(checked.flatMap((row) => setRowChecked(row, false))),
        },
        { icon: "trash-outline", label: strings.list.delete, isDestructive: true, onPress: deleteList },
      ],
    });
  }

  const sections: ListSection<ListRow>[] = [
    { key: "open", items: open },
    {
      key: "checked",
      title: strings.list.basket(checked.length),
      titleVariant: "label",
      action: (
        <Button
          variant="link"
          label={strings.list.clear}
          accessibilityLabel={strings.list.clearLabel}
          onPress={clearCheckedRows}
        />
      ),
      items: checked,
    },
  ];

  return (
    // The add bar's own padding already covers the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <StackScreen
        title={list.name}
        titleVariant={isTitleShort ? "title" : "heading"}
        actions={
          <>
            <IconButton
              icon="card-outline"
              label={strings.list.cards}
              onPress={() => navigation.navigate("Cards")}
            />
            <IconButton icon="ellipsis-horizontal" label={commonStrings.moreActions} onPress={openMenu} />
          </>
        }
        toolbar={
          <>
            <SyncStatus />
            {open.length === 0 && checked.length > 0 ? (
              <Banner tone="secondary" icon="checkmark-circle" {...strings.list.allDone} />
            ) : null}
          </>
        }
        isScrollable={false}
      >
        <Stack isFlexible>
          <SectionList
            ref={listRef}
            sections={sections}
            getKey={getRowKey}
            renderItem={(row) => (
              <ItemRow row={row} isHighlighted={row.id === highlightedRowId} onEdit={setEditedRow} />
            )}
            dismissesKeyboardOnDrag
            emptyState={
              <EmptyState
                motif="basket"
                {...strings.list.empty}
                action={{
                  variant: "outline",
                  icon: "add",
                  label: strings.list.addFirst,
                  onPress: () => inputRef.current?.focus(),
                }}
              />
            }
          />
        </Stack>
        <AddBar
          listId={list.id}
          autoFocus={isAdding}
          inputRef={inputRef}
          onShowRow={showRow}
          onScan={() => navigation.navigate("ProductScanner", { listId: list.id })}
        />
      </StackScreen>
      {editedRow ? <ItemSheet row={editedRow} onClose={() => setEditedRow(undefined)} /> : null}
      {isRenaming ? (
        <ListNameSheet
          currentName={list.name}
          onSave={(name) => mutate([updateRecord(list, { name })])}
          onClose={() => setIsRenaming(false)}
        />
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
