import { limits } from "@mantel/api";
import { deleteRecord, restoreRecord } from "@mantel/sync";
import { radii, sizes, spacing, textSizes } from "@mantel/theme";
import {
  Button,
  createStyles,
  FieldError,
  fontStyles,
  IconButton,
  Inline,
  Stack,
  Text,
  useTheme,
} from "@mantel/ui";
import { type ReactElement, type Ref, useEffect, useState } from "react";
import { AccessibilityInfo, TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonStrings } from "../../common/strings";
import { checkLength } from "../../common/validation";
import { useMutate } from "../sync";

import { useAdditionContext } from "./hooks";
import {
  type Addition,
  editRow,
  type ListEntry,
  parseListEntries,
  planAddition,
  splitLines,
} from "./listChanges";
import { strings } from "./strings";
import { SuggestionChips } from "./SuggestionChips";

const NOTICE_MS = 7_000;
const { addBar } = strings;

/** Shown in the bar rather than as a toast, which would cover the rows just added. */
interface Notice {
  text: string;
  action?: { label: string; changes: Addition["changes"] };
}

function buildNotice({ addedIds, duplicates, changes }: Addition): Notice | undefined {
  const updates = duplicates.filter(
    ({ entry, row }) => entry.quantity !== null && entry.quantity !== row.quantity,
  );
  const quantityChanges = updates.flatMap(({ entry, row }) => editRow(row, { ...entry, name: row.name }));
  if (addedIds.length + duplicates.length <= 1) {
    const [{ entry, row } = {}] = duplicates;
    const action =
      updates.length > 0
        ? { label: addBar.setQuantity(entry?.quantity ?? ""), changes: quantityChanges }
        : undefined;
    return row && { text: addBar.duplicate(row.name), action };
  }
  const text = [
    addedIds.length > 0 && addBar.added(addedIds.length),
    duplicates.length > 0 && addBar.duplicates(duplicates.length),
  ]
    .filter(Boolean)
    .join(", ");
  if (updates.length > 0) {
    return { text, action: { label: addBar.setQuantities, changes: quantityChanges } };
  }
  const undoChanges = changes.map((change) =>
    change.fields.deleted ? restoreRecord(change) : deleteRecord(change),
  );
  return {
    text,
    action: changes.length > 0 ? { label: commonStrings.undo, changes: undoChanges } : undefined,
  };
}

function checkLine(line: string): string | undefined {
  return checkLength(parseListEntries(line)[0]?.name ?? "", limits.ListItemFields.name);
}

interface AddBarProps {
  listId: string;
  autoFocus?: boolean;
  /** Receives the row that was added, or that already had the name. */
  onShowRow: (rowId: string) => void;
  onScan: () => void;
  inputRef: Ref<TextInput>;
}

export function AddBar({ listId, autoFocus, onShowRow, onScan, inputRef }: AddBarProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const mutate = useMutate();
  const getContext = useAdditionContext();
  const [text, setText] = useState("");
  const [notice, setNotice] = useState<Notice>();
  const [typedEntry] = parseListEntries(text);
  const error = splitLines(text).map(checkLine).find(Boolean);

  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(undefined), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function addEntries(entries: ListEntry[], remainingText: string): void {
    const addition = planAddition(listId, entries, getContext());
    const newNotice = buildNotice(addition);
    const rowId = addition.addedIds.at(-1) ?? addition.duplicates[0]?.row.id;
    mutate(addition.changes);
    setText(remainingText);
    setNotice(newNotice);
    if (rowId) {
      AccessibilityInfo.announceForAccessibility(newNotice?.text ?? addBar.added(1));
      onShowRow(rowId);
    }
  }

  /** A line that is too long stays in the field. */
  function addText(value: string): void {
    const lines = splitLines(value);
    addEntries(
      lines.filter((line) => !checkLine(line)).flatMap(parseListEntries),
      lines.filter(checkLine).join("\n"),
    );
  }

  function handleTextChange(value: string): void {
    if (splitLines(value).length > splitLines(text).length) {
      addText(value);
    } else {
      setText(value);
      setNotice(undefined);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {notice ? (
        <Inline gap="md" paddingHorizontal="xs">
          <Stack isFlexible>
            <Text variant="bodySmall" weight="semibold">
              {notice.text}
            </Text>
          </Stack>
          {notice.action ? (
            <View style={styles.noticeAction}>
              <Button
                variant="link"
                label={notice.action.label}
                onPress={() => {
                  mutate(notice.action?.changes ?? []);
                  setNotice(undefined);
                }}
              />
            </View>
          ) : null}
        </Inline>
      ) : (
        <SuggestionChips
          listId={listId}
          typedName={typedEntry?.name ?? ""}
          onSelect={(name) => addEntries([{ name, quantity: typedEntry?.quantity ?? null }], "")}
        />
      )}
      <FieldError message={error} />
      <Inline gap="sm">
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            aria-label={addBar.label}
            placeholder={addBar.label}
            autoFocus={autoFocus}
            // A single-line input turns pasted line breaks into spaces.
            multiline
            numberOfLines={1}
            submitBehavior="submit"
            returnKeyType="done"
            value={text}
            onChangeText={handleTextChange}
            onSubmitEditing={() => addText(text)}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            style={[styles.input, fontStyles.regular]}
          />
        </View>
        {typedEntry ? (
          <IconButton variant="primary" icon="arrow-up" label={addBar.add} onPress={() => addText(text)} />
        ) : (
          <IconButton variant="primary" icon="barcode-outline" label={addBar.scan} onPress={onScan} />
        )}
      </Inline>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  noticeAction: { maxWidth: "50%", marginVertical: -spacing.xs },
  field: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: textSizes.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
