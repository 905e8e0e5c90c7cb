import { Button, Sheet } from "@mantel/ui";
import type { ReactElement } from "react";

import { commonStrings } from "../../common/strings";
import { findMembers } from "../members";
import { useDeleteWithUndo, useMutate, useTable } from "../sync";

import { ItemForm } from "./ItemForm";
import { editRow } from "./listChanges";
import type { ListRow } from "./listRows";
import { strings } from "./strings";

export function ItemSheet({ row, onClose }: { row: ListRow; onClose: () => void }): ReactElement {
  const mutate = useMutate();
  const deleteWithUndo = useDeleteWithUndo();
  const authors = findMembers(useTable("member"), row.authorIds);
  return (
    <Sheet title={strings.item.title} onClose={onClose}>
      <ItemForm
        entry={row}
        nameLabel={strings.item.name}
        hint={strings.item.addedBy(authors.map((author) => author.display_name))}
        submitLabel={commonStrings.save}
        onSubmit={(entry) => {
          mutate(editRow(row, entry));
          onClose();
        }}
      />
      <Button
        variant="outline"
        icon="trash-outline"
        label={strings.item.delete}
        onPress={() => {
          onClose();
          deleteWithUndo(row.items, strings.deleted(row.name));
        }}
      />
    </Sheet>
  );
}
