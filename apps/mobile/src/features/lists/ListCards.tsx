import type { ListRecord } from "@mantel/sync";
import { radii, spacing, type Tone } from "@mantel/theme";
import { createStyles, Icon, IconTile, Inline, Stack, Text, Touchable, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppNavigation } from "../../common/navigation";
import { findMembers, MemberAvatars } from "../members";
import { useTable } from "../sync";

import { getListRows } from "./listRows";
import { strings } from "./strings";

const PREVIEW_ROW_COUNT = 3;
const PREVIEW_LENGTH = 200;

function buildLabel(list: ListRecord, summary: string): string {
  return [list.name, list.pinned && strings.index.pinned, summary].filter(Boolean).join(", ");
}

export function ShoppingListCard({ list }: { list: ListRecord }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { open } = getListRows(useTable("list_item"), list.id);
  const authors = findMembers(useTable("member"), [...new Set(open.flatMap((row) => row.authorIds))]);
  const summary = open.length > 0 ? strings.toBuy(open.length) : strings.index.nothingToBuy;
  const hiddenCount = open.length - PREVIEW_ROW_COUNT;
  const names = open.slice(0, PREVIEW_ROW_COUNT).map(({ name }) => name);

  return (
    <Touchable
      aria-label={buildLabel(list, summary)}
      onPress={() => navigation.navigate("ShoppingList", { listId: list.id })}
      style={styles.list}
    >
      <Inline gap="md">
        <IconTile
          icon={open.length > 0 ? "cart" : "checkmark"}
          tone={list.pinned ? "primary" : "secondary"}
        />
        <Stack isFlexible>
          <Inline gap="xs">
            <Text variant="heading" numberOfLines={2}>
              {list.name}
            </Text>
            {list.pinned ? <Icon name="bookmark" size={14} color="primary" /> : null}
          </Inline>
          <Text variant="bodySmall" color="textMuted">
            {summary}
          </Text>
        </Stack>
        <MemberAvatars members={authors} maxCount={3} />
      </Inline>
      {names.length > 0 ? (
        <Inline gap="xs" isWrapping>
          {[...names, ...(hiddenCount > 0 ? [strings.index.more(hiddenCount)] : [])].map((name, index) => (
            <View key={index} style={[styles.item, index === PREVIEW_ROW_COUNT && styles.moreItem]}>
              <Text variant="caption" weight="semibold" color="textMuted" numberOfLines={1}>
                {name}
              </Text>
            </View>
          ))}
        </Inline>
      ) : null}
    </Touchable>
  );
}

export function NoteCard({ note, tone }: { note: ListRecord; tone: Tone }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const backgroundColor = useTheme().getTone(tone).tint;
  const preview = note.body?.slice(0, PREVIEW_LENGTH).replace(/\n+/g, "\n") ?? "";
  return (
    <Touchable
      aria-label={buildLabel(note, preview)}
      onPress={() => navigation.navigate("Note", { listId: note.id })}
      style={[styles.note, { backgroundColor }]}
    >
      <Inline gap="xs" justify="space-between">
        <Text weight="bold" color={tone} numberOfLines={2}>
          {note.name}
        </Text>
        {note.pinned ? <Icon name="bookmark" size={14} color={tone} /> : null}
      </Inline>
      <Text variant="bodySmall" numberOfLines={4}>
        {preview}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  list: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  moreItem: { paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
  note: { flexGrow: 1, gap: spacing.xs, minHeight: 104, padding: spacing.lg, borderRadius: radii.card },
}));
