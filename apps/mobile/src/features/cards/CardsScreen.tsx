import type { LoyaltyCardRecord } from "@mantel/sync";
import { radii, spacing } from "@mantel/theme";
import {
  EmptyState,
  Icon,
  IconButton,
  type IconName,
  Inline,
  SearchField,
  Text,
  Touchable,
} from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { findCurrentMember } from "../members";
import { SyncStatus, useTable } from "../sync";

import { getCardBackground, ON_CARD } from "./cardColors";
import { filterCards } from "./cardLists";
import { strings } from "./strings";

/** In points at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 280;

export function CardsScreen({ navigation }: ScreenProps<"Cards">): ReactElement {
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const table = useTable("loyalty_card");
  const cards = filterCards(table, useTable("member"), query ?? "");
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale < MIN_TWO_COLUMN_WIDTH ? styles.fullCell : styles.halfCell;
  const hasCards = table.size > 0;
  const isSearching = hasCards && query !== null;
  const openEditor = (): void => navigation.navigate("CardEditor", {});

  return (
    <StackScreen
      title={strings.title}
      actions={
        hasCards ? (
          <IconButton
            icon={isSearching ? "close" : "search"}
            label={isSearching ? strings.closeSearch : strings.search}
            onPress={() => setQuery(isSearching ? null : "")}
          />
        ) : null
      }
      toolbar={
        <>
          {isSearching ? (
            <SearchField label={strings.search} autoFocus value={query} onChangeText={setQuery} />
          ) : null}
          <SyncStatus />
        </>
      }
      fab={
        hasCards ? { label: strings.fab, accessibilityLabel: strings.add, onPress: openEditor } : undefined
      }
    >
      {cards.length > 0 ? (
        <View style={styles.grid}>
          {cards.map((card) => (
            <View key={card.id} style={[styles.cell, cellStyle]}>
              <CardButton card={card} />
            </View>
          ))}
        </View>
      ) : hasCards ? (
        <EmptyState motif="magnifier" {...strings.noMatch} />
      ) : (
        <EmptyState
          motif="cards"
          {...strings.empty}
          action={{ icon: "add", label: strings.add, onPress: openEditor }}
        />
      )}
    </StackScreen>
  );
}

function getCardIcon({ code }: LoyaltyCardRecord): IconName {
  if (!code) {
    return "image-outline";
  }
  return code.format === "qr" ? "qr-code-outline" : "barcode-outline";
}

function CardButton({ card }: { card: LoyaltyCardRecord }): ReactElement {
  const navigation = useAppNavigation();
  const ownerName =
    findCurrentMember(useTable("member"), card.owner_member_id)?.display_name ?? strings.everyone;
  return (
    <Touchable
      aria-label={`${card.store_name}, ${ownerName}`}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate("CardCheckout", { cardId: card.id });
      }}
      style={[styles.card, { backgroundColor: getCardBackground(card.color) }]}
    >
      <Text variant="heading" color={ON_CARD} numberOfLines={2}>
        {card.store_name}
      </Text>
      <Inline gap="sm" justify="space-between">
        <Text variant="caption" weight="semibold" color={ON_CARD} numberOfLines={1}>
          {ownerName}
        </Text>
        <Icon name={getCardIcon(card)} size={18} color={ON_CARD} />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginHorizontal: -spacing.md / 2 },
  cell: { paddingHorizontal: spacing.md / 2 },
  halfCell: { width: "50%" },
  fullCell: { width: "100%" },
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: 110,
    padding: 14,
    borderRadius: radii.field,
  },
});
