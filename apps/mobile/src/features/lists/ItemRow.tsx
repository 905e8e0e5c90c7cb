import { sizes, spacing } from "@mantel/theme";
import { CheckMark, Row, SwipeToDelete, Text, Touchable } from "@mantel/ui";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { findMembers, MemberAvatars } from "../members";
import { useServices } from "../session";
import { useDeleteWithUndo, useMutate, useTable } from "../sync";

import { setRowChecked } from "./listChanges";
import type { ListRow } from "./listRows";
import { strings } from "./strings";

/** A longer quantity, in text-scaled characters, goes under the name. */
const MAX_INLINE_QUANTITY_LENGTH = 9;

interface ItemRowProps {
  row: ListRow;
  isHighlighted: boolean;
  onEdit: (row: ListRow) => void;
}

/** The name checks the item, so that a thumb cannot miss. The quantity and the author open its editor. */
export const ItemRow = memo(function ItemRow({ row, isHighlighted, onEdit }: ItemRowProps): ReactElement {
  const { haptics } = useServices();
  const mutate = useMutate();
  const deleteWithUndo = useDeleteWithUndo();
  const authors = findMembers(useTable("member"), row.authorIds);
  const { name, quantity, isChecked } = row;
  const isQuantityInline =
    (quantity?.length ?? 0) * useWindowDimensions().fontScale <= MAX_INLINE_QUANTITY_LENGTH;

  return (
    <SwipeToDelete key={row.id} onDelete={() => deleteWithUndo(row.items, strings.deleted(name))}>
      <Row
        role="checkbox"
        accessibilityLabel={quantity ? `${name}, ${quantity}` : name}
        isChecked={isChecked}
        isHighlighted={isHighlighted}
        leading={<CheckMark isChecked={isChecked} />}
        title={name}
        subtitle={isQuantityInline ? undefined : quantity}
        titleColor={isChecked ? "textMuted" : "text"}
        isTitleStruck={isChecked}
        onPress={() => {
          haptics.playLightImpact();
          mutate(setRowChecked(row, !isChecked));
        }}
        onLongPress={() => onEdit(row)}
        trailingControl={
          <Touchable
            aria-label={strings.item.edit(name)}
            accessibilityHint={strings.item.addedBy(authors.map((author) => author.display_name))}
            onPress={() => onEdit(row)}
            style={styles.details}
          >
            {quantity && isQuantityInline ? (
              <Text variant="bodySmall" weight="bold" color="textMuted">
                {quantity}
              </Text>
            ) : null}
            <MemberAvatars members={authors} maxCount={2} />
          </Touchable>
        }
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,

    minHeight: sizes.row,
    paddingRight: spacing.xs,
  },
});
