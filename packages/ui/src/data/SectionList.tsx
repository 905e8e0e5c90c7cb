import { radii, spacing } from "@mantel/theme";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useMemo } from "react";
import { View } from "react-native";

import { createStyles } from "../base/theme";
import { SectionHeader } from "../layout/Header";
import { useBottomPadding } from "../layout/Screen";

export interface ListSection<Item> {
  key: string;
  title?: string;
  titleVariant?: "heading" | "label";
  detail?: string;
  action?: ReactNode;
  items: readonly Item[];
}

export type ListCell<Item> =
  | { kind: "header"; key: string; section: ListSection<Item>; isFirst: boolean }
  | { kind: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionListProps<Item> {
  /** Empty sections are left out. */
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** For a list that the keyboard would otherwise keep covering. */
  dismissesKeyboardOnDrag?: boolean;
  ref?: Ref<FlashListRef<ListCell<Item>>>;
}

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListCell<Item>[] {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section, sectionIndex): ListCell<Item>[] => [
      { kind: "header", key: `header/${section.key}`, section, isFirst: sectionIndex === 0 },
      ...section.items.map((item, index) => ({
        kind: "row" as const,
        key: getKey(item),
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/** A virtualised list whose sections look like RowGroups. Use it in a Screen with `isScrollable={false}`. */
export function SectionList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  emptyState,
  dismissesKeyboardOnDrag,
  ref,
}: SectionListProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const cells = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    if (cell.kind === "row") {
      return (
        <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
          {renderItem(cell.item)}
        </View>
      );
    }
    const { title, titleVariant, detail, action } = cell.section;
    if (title === undefined) {
      return <View style={cell.isFirst ? styles.topEdge : styles.gap} />;
    }
    return (
      <View style={[styles.header, !cell.isFirst && styles.gap]}>
        <SectionHeader title={title} variant={titleVariant} detail={detail} action={action} />
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.kind}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.listHeader}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={dismissesKeyboardOnDrag ? "on-drag" : "none"}
      // Otherwise the list follows a checked row as it moves to another section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  listHeader: { paddingBottom: spacing.md },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  topEdge: { height: 1 },
  gap: { paddingTop: spacing.lg },
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The margin keeps all rows equally high, because FlashList ignores a change of one point.
  firstRow: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
