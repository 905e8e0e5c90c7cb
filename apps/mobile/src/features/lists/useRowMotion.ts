import { durations } from "@mantel/theme";
import type { ListCell } from "@mantel/ui";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, LayoutAnimation } from "react-native";

import { useActiveHousehold } from "../session";

import { getListRows, type ListRow } from "./listRows";

const HIGHLIGHT_MS = 1_600;

interface RowMotion {
  listRef: RefObject<FlashListRef<ListCell<ListRow>> | null>;
  highlightedRowId: string | undefined;
  /** Scrolls to an open row, and highlights it for a moment. */
  showRow: (rowId: string) => void;
}

/** Slides a list's rows when one is checked, and fades new ones in, whichever device made the change. */
export function useRowMotion(listId: string): RowMotion {
  const { engine } = useActiveHousehold();
  const listRef = useRef<FlashListRef<ListCell<ListRow>>>(null);
  const [highlight, setHighlight] = useState<{ rowId: string }>();

  useEffect(() => {
    let isMotionReduced = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((value) => (isMotionReduced = value));
    const countRows = (items: Parameters<typeof getListRows>[0]): string => {
      const { open, checked } = getListRows(items, listId);
      return `${open.length}/${checked.length}`;
    };
    return engine.store.subscribe(({ records }, previous) => {
      if (!isMotionReduced && countRows(records.list_item) !== countRows(previous.records.list_item)) {
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(LayoutAnimation.create(durations.medium, "easeInEaseOut", "opacity"));
      }
    });
  }, [engine, listId]);

  useEffect(() => {
    if (!highlight) {
      return undefined;
    }
    const { open } = getListRows(engine.store.getState().records.list_item, listId);
    const rowIndex = open.findIndex(({ id }) => id === highlight.rowId);
    // The first cell is the section's header.
    void listRef.current?.scrollToIndex({ index: rowIndex + 1, viewPosition: 0.5, animated: true });
    const timer = setTimeout(() => setHighlight(undefined), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [engine, listId, highlight]);

  return { listRef, highlightedRowId: highlight?.rowId, showRow: (rowId) => setHighlight({ rowId }) };
}
