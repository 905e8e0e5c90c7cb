import type { MemberRecord } from "@mantel/sync";
import { radii, spacing } from "@mantel/theme";
import { Button, Card, createStyles, Inline, Stack, Text } from "@mantel/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useAppNavigation } from "../../common/navigation";
import { findMembers, MemberAvatar } from "../members";
import { useActiveHousehold, useFormatter } from "../session";
import { useTable } from "../sync";

import { useBalances } from "./hooks";
import { strings } from "./strings";

export function BalanceCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      {useBalances().map(({ currency, balances }) => (
        <CurrencyBalances key={currency} currency={currency} balances={balances} />
      ))}
      <Button
        variant="outline"
        isCompact
        label={strings.balance.settleUp}
        onPress={() => navigation.navigate("SettleUp")}
      />
    </Card>
  );
}

function CurrencyBalances({
  currency,
  balances,
}: {
  currency: string;
  balances: Map<string, number>;
}): ReactElement {
  const formatter = useFormatter();
  const getCents = (memberId: string): number => balances.get(memberId) ?? 0;
  const ownCents = getCents(useActiveHousehold().memberId);
  const members = findMembers(useTable("member"), [...balances.keys()])
    .filter((member) => member.removed_at === null || getCents(member.id) !== 0)
    .sort((first, second) => getCents(second.id) - getCents(first.id));
  const largestCents = Math.max(...[...balances.values()].map(Math.abs));

  return (
    <Stack gap="sm">
      <Stack accessible>
        <Text variant="bodySmall" color="textMuted">
          {strings.balance[ownCents === 0 ? "settled" : ownCents > 0 ? "owed" : "owing"]}
        </Text>
        <Text variant="title">{formatter.formatAmount(Math.abs(ownCents), currency)}</Text>
      </Stack>
      {members.map((member) => (
        <BalanceLine
          key={member.id}
          member={member}
          cents={getCents(member.id)}
          largestCents={largestCents}
          currency={currency}
        />
      ))}
    </Stack>
  );
}

interface BalanceLineProps {
  member: MemberRecord;
  cents: number;
  largestCents: number;
  currency: string;
}

function BalanceLine({ member, cents, largestCents, currency }: BalanceLineProps): ReactElement {
  const styles = useStyles();
  const hasRoomForBar = useWindowDimensions().fontScale < 1.3;
  const sign = cents === 0 ? "" : cents > 0 ? "+" : "−";
  const amount = sign + useFormatter().formatAmount(Math.abs(cents), currency);
  return (
    <Inline gap="sm" accessible aria-label={`${member.display_name}, ${amount}`}>
      <MemberAvatar member={member} />
      <View style={styles.name}>
        <Text weight="semibold" numberOfLines={1}>
          {member.display_name}
        </Text>
      </View>
      {hasRoomForBar ? (
        <View style={styles.track}>
          {cents === 0 ? null : (
            <View
              style={[
                styles.bar,
                cents > 0 ? styles.credit : styles.debt,
                { width: `${(50 * Math.abs(cents)) / largestCents}%` },
              ]}
            />
          )}
        </View>
      ) : null}
      <View style={styles.amount}>
        <Text
          weight="bold"
          isTabular
          align="right"
          color={cents === 0 ? "textMuted" : cents > 0 ? "secondary" : "danger"}
        >
          {amount}
        </Text>
      </View>
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  name: { flex: 2 },
  track: { flex: 3, height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { position: "absolute", height: "100%", minWidth: spacing.sm, borderRadius: radii.pill },
  credit: { left: "50%", backgroundColor: colors.secondary },
  debt: { right: "50%", backgroundColor: colors.danger },
  amount: { minWidth: 84 },
}));
