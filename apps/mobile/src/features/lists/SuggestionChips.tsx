import { Chip, ChipGroup, Icon } from "@mantel/ui";
import { type ReactElement, useDeferredValue, useMemo } from "react";

import { useSyncState, useTable } from "../sync";

import { getListRows } from "./listRows";
import { strings } from "./strings";
import { listKnownNames, suggestNames } from "./suggestions";

interface SuggestionChipsProps {
  listId: string;
  typedName: string;
  onSelect: (name: string) => void;
}

export function SuggestionChips({ listId, typedName, onSelect }: SuggestionChipsProps): ReactElement | null {
  // Ranking years of items must not delay the row that was just checked.
  const items = useDeferredValue(useTable("list_item"));
  const deletedItems = useDeferredValue(useSyncState((state) => state.hiddenRecords.list_item));
  const products = useTable("product_code");
  const knownNames = useMemo(
    () => listKnownNames(items, deletedItems, products),
    [items, deletedItems, products],
  );
  const { open, checked } = getListRows(items, listId);
  const shownRows = typedName === "" ? [...open, ...checked] : open;
  const names = suggestNames(knownNames, typedName, new Set(shownRows.map(({ nameKey }) => nameKey)));

  return names.length === 0 ? null : (
    <ChipGroup isScrollable>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={strings.addBar.suggestion(name)}
          leading={<Icon name="add" size={16} color="primary" />}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipGroup>
  );
}
