import { EmptyState, IconTile, Row, RowGroup, Screen, Section, Stack } from "@mantel/ui";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useAppNavigation } from "../../common/navigation";
import { MealRow } from "../meals";
import { useCurrentMembers } from "../members";
import { ReliabilityBanner } from "../reminders";
import { OccurrenceRow } from "../schedule";
import { useActiveHousehold, useFormatter, useNow } from "../session";
import { SyncStatus, useRecords } from "../sync";

import { GetStarted } from "./GetStarted";
import { type AgendaEntry, buildHomeData, countRemaining } from "./homeData";
import { HomeToolbar } from "./HomeToolbar";
import { RemainingSection } from "./RemainingSection";
import { strings } from "./strings";

// More would push the next event off the screen.
const MAX_FINISHED_ROW_COUNT = 2;
// A household with this many events and one account has chosen not to invite anyone.
const SETTLED_EVENT_COUNT = 10;

export function HomeScreen(): ReactElement {
  const records = useRecords();
  const { memberId } = useActiveHousehold();
  const formatter = useFormatter();
  const now = useNow();
  const data = useMemo(
    () => buildHomeData(records, memberId, now, formatter.region.timeZone),
    [records, memberId, now, formatter],
  );
  const { today, tomorrow, todayEntries, tomorrowEntries, meals } = data;
  const [expandedDate, setExpandedDate] = useState<IsoDate>();
  const unfinishedEntries = todayEntries.filter(({ emphasis }) => emphasis !== "finished");
  const finishedCount = todayEntries.length - unfinishedEntries.length;
  const isCollapsed = finishedCount > MAX_FINISHED_ROW_COUNT && expandedDate !== today;
  const hasEvents = records.event.size > 0;
  const isOnlyAccount = useCurrentMembers().filter((member) => member.user_id !== null).length === 1;
  const isGettingStarted = !hasEvents || (isOnlyAccount && records.event.size < SETTLED_EVENT_COUNT);

  return (
    <Screen toolbar={<HomeToolbar />}>
      <SyncStatus />
      <ReliabilityBanner />
      <Section variant="title" title={strings.today} detail={formatter.formatDate(today, "full")}>
        <RowGroup isAnimated>
          {isCollapsed ? (
            <Row
              icon="chevron-down"
              title={strings.showFinished(finishedCount)}
              titleColor="textMuted"
              onPress={() => setExpandedDate(today)}
            />
          ) : null}
          {hasEvents ? (
            renderAgenda(
              isCollapsed ? unfinishedEntries : todayEntries,
              today,
              strings.noEvents[isCollapsed ? "restOfToday" : "today"],
            )
          ) : (
            <FirstEventPrompt />
          )}
          {meals.map((meal) => (
            <MealRow key={meal.slot} date={today} slot={meal.slot} meal={meal} />
          ))}
          {hasEvents && !meals.some(({ slot }) => slot === "dinner") ? (
            <MealRow date={today} slot="dinner" />
          ) : null}
        </RowGroup>
      </Section>
      {hasEvents ? (
        <Section title={strings.tomorrow} detail={formatter.formatWeekdayAndDay(tomorrow)}>
          <RowGroup isAnimated>{renderAgenda(tomorrowEntries, tomorrow, strings.noEvents.tomorrow)}</RowGroup>
        </Section>
      ) : null}
      {hasEvents || countRemaining(data) > 0 ? <RemainingSection data={data} /> : null}
      {isGettingStarted ? <GetStarted /> : null}
    </Screen>
  );
}

/** Returns rows rather than a component, because RowGroup divides only its direct children. */
function renderAgenda(entries: AgendaEntry[], date: IsoDate, emptyTitle: string): ReactElement[] {
  if (entries.length === 0) {
    return [<FreeDayRow key="free" date={date} title={emptyTitle} />];
  }
  return entries.map((entry) => <OccurrenceRow key={entry.occurrence.key} date={date} {...entry} />);
}

function FreeDayRow({ date, title }: { date: IsoDate; title: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      leading={
        <View style={styles.leading}>
          <IconTile icon="sunny" tone="neutral" />
        </View>
      }
      title={title}
      subtitle={strings.noEvents.hint}
      hasChevron
      onPress={() => navigation.navigate("EventEditor", { start: date })}
    />
  );
}

function FirstEventPrompt(): ReactElement {
  const navigation = useAppNavigation();
  const { title, hint, action } = strings.firstEvent;
  return (
    <Stack padding="sm">
      <EmptyState
        motif="clock"
        title={title}
        hint={hint}
        action={{ icon: "add", label: action, onPress: () => navigation.navigate("EventEditor", {}) }}
      />
    </Stack>
  );
}

// As wide as an event row's time column, so that the titles align.
const styles = StyleSheet.create({ leading: { width: 60 } });
