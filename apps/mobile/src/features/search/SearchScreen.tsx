import { EmptyState, IconButton, Inline, Row, Screen, SectionList, Stack, SearchField } from "@mantel/ui";
import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from "react";

import { BackButton } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useToday } from "../session";
import { useRecords } from "../sync";

import { ResultRow } from "./ResultRow";
import { parseQuery, prepareSearch, type SearchGroup, searchRecords } from "./search";
import type { SearchRecord, SearchType } from "./searchIndex";
import { strings } from "./strings";

const COLLAPSED_ROW_COUNT = 5;
const MAX_QUERY_LENGTH = 200;

/** A group stands for its "Show all" row. */
type Item = SearchRecord | SearchGroup;

const getItemKey = (item: Item): string => ("records" in item ? item.type : `${item.type}/${item.id}`);

export function SearchScreen(): ReactElement {
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [expandedType, setExpandedType] = useState<SearchType>();
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const sections = useMemo(
    () =>
      searchRecords(records, terms, today).map((group) => {
        const isCollapsed = group.type !== expandedType && group.records.length > COLLAPSED_ROW_COUNT + 1;
        const items: Item[] = isCollapsed
          ? [...group.records.slice(0, COLLAPSED_ROW_COUNT), group]
          : group.records;
        return {
          key: group.type,
          title: strings.groups[group.type],
          detail: String(group.records.length),
          items,
        };
      }),
    [records, terms, today, expandedType],
  );
  useEffect(() => prepareSearch(records), [records]);

  function changeQuery(text: string): void {
    setQuery(text);
    setExpandedType(undefined);
  }

  return (
    <Screen
      isScrollable={false}
      toolbar={
        <Inline gap="sm">
          <BackButton />
          <Stack isFlexible>
            <SearchField
              label={strings.label}
              autoFocus
              maxLength={MAX_QUERY_LENGTH}
              trailing={
                query ? (
                  <IconButton
                    variant="plain"
                    icon="close-circle"
                    label={strings.clear}
                    onPress={() => changeQuery("")}
                  />
                ) : null
              }
              value={query}
              onChangeText={changeQuery}
            />
          </Stack>
        </Inline>
      }
    >
      <SectionList
        sections={sections}
        getKey={getItemKey}
        dismissesKeyboardOnDrag
        renderItem={(item) =>
          "records" in item ? (
            <Row
              title={strings.showAll(item.records.length)}
              titleColor="primary"
              isTitleBold
              onPress={() => setExpandedType(item.type)}
            />
          ) : (
            <ResultRow record={item} terms={terms} />
          )
        }
        emptyState={
          <EmptyState
            motif="magnifier"
            {...(terms.length > 0 ? strings.noResults(cleanLine(deferredQuery)) : strings.idle)}
          />
        }
      />
    </Screen>
  );
}
