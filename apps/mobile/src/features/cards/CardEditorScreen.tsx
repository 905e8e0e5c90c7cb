import { limits } from "@mantel/api";
import { type LoyaltyCardRecord } from "@mantel/sync";
import { findAccent, getAccentHex } from "@mantel/theme";
import { DeleteRow, AccentPicker, Banner, Chip, ChipGroup, RowGroup, Section, TitleField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { MemberChip, useCurrentMembers } from "../members";
import { PhotoField, useEditorBackup } from "../photos";
import { useDeleteWithUndo, useRecordSaver, useRecord, useTable } from "../sync";

import type { CardCode } from "./bars";
import { suggestAccent } from "./cardLists";
import { CardScanner } from "./CardScanner";
import { CardPreview, CodeFields } from "./CodeFields";
import { createCodeInput, readCodeInput } from "./codeInput";
import { strings } from "./strings";

const { editor } = strings;

export function CardEditorScreen({ route }: ScreenProps<"CardEditor">): ReactElement {
  const { cardId, unsavedChanges } = route.params;
  const [original] = useState(useRecord("loyalty_card", cardId));
  return cardId && !original ? (
    <DeletedScreen />
  ) : (
    <CardEditor original={original} unsavedChanges={unsavedChanges} />
  );
}

interface CardEditorProps {
  original: LoyaltyCardRecord | undefined;
  unsavedChanges: object | undefined;
}

function CardEditor({ original, unsavedChanges }: CardEditorProps): ReactElement {
  const members = useCurrentMembers();
  const cards = useTable("loyalty_card");
  const [isPhotoBusy, setIsPhotoBusy] = useState(false);
  const saveRecord = useRecordSaver("loyalty_card");
  const deleteWithUndo = useDeleteWithUndo();
  const [scanState, setScanState] = useState<"idle" | "scanning" | "unsupported">("idle");
  const { draft, changes, update, errors, validate, close } = useEditor(
    () => ({
      store_name: original?.store_name ?? "",
      code: createCodeInput(original?.code ?? null),
      color: original?.color ?? getAccentHex(suggestAccent(cards)),
      owner_member_id: original?.owner_member_id ?? null,
      photo_id: original?.photo_id ?? null,
    }),
    ({ store_name, code, photo_id }) => {
      const result = readCodeInput(code);
      return {
        store_name: checkRequiredText(store_name, limits.LoyaltyCardFields.store_name, editor.storeRequired),
        code: result || photo_id ? result?.error : editor.codeRequired,
      };
    },
    unsavedChanges,
  );
  useEditorBackup(changes, isPhotoBusy);
  const code = readCodeInput(draft.code)?.code;
  const isRecordDeleted = original && !cards.has(original.id);

  function handleScan(scannedCode: CardCode | null): void {
    setScanState(scannedCode ? "idle" : "unsupported");
    if (scannedCode) {
      update({ code: createCodeInput(scannedCode) });
    }
  }

  function saveCard(): void {
    if (!validate()) {
      return;
    }
    const fields = { ...draft, store_name: cleanLine(draft.store_name), code: code ?? null };
    saveRecord(original, fields);
    close();
  }

  if (scanState === "scanning") {
    return <CardScanner onScan={handleScan} onClose={() => setScanState("idle")} />;
  }
  const isUnsupported = scanState === "unsupported";
  const photoField = (
    <PhotoField
      onBusyChange={setIsPhotoBusy}
      label={editor.photo}
      fit="contain"
      value={draft.photo_id}
      onChange={(photo_id) => update({ photo_id })}
    />
  );

  return (
    <EditorScreen
      isBusy={isPhotoBusy}
      title={original ? editor.editTitle : editor.newTitle}
      onSave={saveCard}
      isRecordDeleted={isRecordDeleted}
    >
      {isUnsupported ? (
        <>
          <Banner tone="warning" icon="camera" {...editor.unsupported} />
          {photoField}
        </>
      ) : (
        <CardPreview storeName={cleanLine(draft.store_name)} color={draft.color} code={code} />
      )}
      <TitleField
        label={editor.store}
        placeholder={editor.storePlaceholder}
        autoCapitalize="words"
        value={draft.store_name}
        onChangeText={(store_name) => update({ store_name })}
        error={errors.store_name}
      />
      <CodeFields
        value={draft.code}
        error={errors.code}
        onChange={(value) => update({ code: value })}
        onScan={() => setScanState("scanning")}
      />
      <Section title={editor.color} variant="label">
        <AccentPicker
          value={findAccent(draft.color)}
          onChange={(accent) => update({ color: getAccentHex(accent) })}
        />
      </Section>
      <Section title={editor.owner} variant="label">
        <ChipGroup>
          <Chip
            label={strings.everyone}
            isSelected={!members.some(({ id }) => id === draft.owner_member_id)}
            onPress={() => update({ owner_member_id: null })}
          />
          {members.map((member) => (
            <MemberChip
              key={member.id}
              member={member}
              isSelected={member.id === draft.owner_member_id}
              onPress={() => update({ owner_member_id: member.id })}
            />
          ))}
        </ChipGroup>
      </Section>
      {isUnsupported ? null : photoField}
      {original ? (
        <RowGroup>
          <DeleteRow
            label={editor.delete}
            onPress={() => {
              // Also closes the checkout view, from which an existing card is edited.
              close(2);
              deleteWithUndo([original], strings.deleted(original.store_name));
            }}
          />
        </RowGroup>
      ) : null}
    </EditorScreen>
  );
}
