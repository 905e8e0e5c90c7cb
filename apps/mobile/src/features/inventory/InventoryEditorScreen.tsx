import { limits } from "@mantel/api";
import { type InventoryItemRecord } from "@mantel/sync";
import { DeleteRow, RowGroup, SegmentedControl, TitleField } from "@mantel/ui";
import { type ReactElement, useEffect, useState } from "react";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { useFormatter } from "../session";
import { useDeleteWithUndo, useRecordSaver, useRecord } from "../sync";

import { formatExpiry, type StorageLocation } from "./expiry";
import { ExpiryField, MAX_QUANTITY, parseQuantity, QuantityField } from "./fields";
import { parseExpiry } from "./parseExpiry";
import { useExplainPermission } from "./permission";
import { strings } from "./strings";

const { editor } = strings;

export function InventoryEditorScreen({ navigation, route }: ScreenProps<"InventoryEditor">): ReactElement {
  const [{ itemId, location = "freezer" }] = useState(route.params);
  const [original] = useState(useRecord("inventory_item", itemId));
  const requestedItemId = route.params.itemId;

  // A notification for another item replaces this route's params. That item opens on top, which keeps this draft.
  useEffect(() => {
    if (requestedItemId !== itemId) {
      navigation.setParams({ itemId });
      navigation.push("InventoryEditor", { itemId: requestedItemId });
    }
  }, [navigation, itemId, requestedItemId]);

  return itemId && !original ? <DeletedScreen /> : <ItemEditor original={original} location={location} />;
}

function ItemEditor({
  original,
  location,
}: {
  original: InventoryItemRecord | undefined;
  location: StorageLocation;
}): ReactElement {
  const formatter = useFormatter();
  const saveRecord = useRecordSaver("inventory_item");
  const deleteWithUndo = useDeleteWithUndo();
  const explainPermission = useExplainPermission();
  const current = useRecord("inventory_item", original?.id);
  const { draft, update, errors, validate, close } = useEditor(
    () => ({
      name: original?.name ?? "",
      location: original?.storage_location ?? location,
      quantity: String(original?.quantity ?? 1),
      expiry: original?.expiry ? formatExpiry(original.expiry, formatter) : "",
    }),
    ({ name, quantity, expiry }) => ({
      name: checkRequiredText(name, limits.InventoryItemFields.name, editor.nameRequired),
      quantity: parseQuantity(quantity) === null ? editor.invalidQuantity(MAX_QUANTITY) : undefined,
      expiry: expiry.trim() === "" ? undefined : parseExpiry(expiry, formatter.isMonthFirst).error,
    }),
  );

  function saveItem(): void {
    if (!validate()) {
      return;
    }
    const fields = {
      name: cleanLine(draft.name),
      storage_location: draft.location,
      quantity: Number(draft.quantity),
      expiry: parseExpiry(draft.expiry, formatter.isMonthFirst).expiry ?? null,
    };
    saveRecord(original, fields);
    close();
    if (fields.storage_location === "medicine" && fields.expiry) {
      void explainPermission();
    }
  }

  return (
    <EditorScreen
      title={original ? editor.editTitle : editor.newTitle}
      onSave={saveItem}
      isRecordDeleted={original && !current}
    >
      <TitleField
        label={editor.name}
        placeholder={editor.namePlaceholder[draft.location]}
        autoFocus={!original}
        value={draft.name}
        onChangeText={(name) => update({ name })}
        error={errors.name}
      />
      <SegmentedControl
        labels={strings.locations}
        value={draft.location}
        onChange={(value) => update({ location: value })}
      />
      <ExpiryField
        value={draft.expiry}
        onChange={(expiry) => update({ expiry })}
        error={errors.expiry}
        hasPresets={draft.location === "freezer"}
      />
      <QuantityField
        value={draft.quantity}
        onChange={(quantity) => update({ quantity })}
        error={errors.quantity}
      />
      {original ? (
        <RowGroup>
          <DeleteRow
            label={editor.delete}
            onPress={() => {
              close();
              deleteWithUndo([original], strings.removed(original.name));
            }}
          />
        </RowGroup>
      ) : null}
    </EditorScreen>
  );
}
