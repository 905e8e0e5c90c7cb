import { sizes, spacing } from "@mantel/theme";
import { Icon, IconButton, Screen, SegmentedControl, Text, Touchable } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { IsoDate, LocalDateTime } from "../../common/dates";
import { type TabScreenProps, useAppNavigation } from "../../common/navigation";
import { findCurrentMember } from "../members";
import { useDatePicker, useFormatter, useToday } from "../session";
import { SyncStatus, useRecord, useTable } from "../sync";

import { type CalendarSelection, formatPeriodTitle } from "./calendarDays";
import { DayPage } from "./DayPage";
import { ImageShare } from "./ImageShare";
import { MemberFilter } from "./MemberFilter";
import { MonthPage } from "./MonthPage";
import { Pager } from "./Pager";
import { type CalendarView, findAdjacentDate, getPeriodIndex } from "./periods";
import { strings } from "./strings";
import { useCalendarDays } from "./useCalendarDays";
import { WeekPage } from "./WeekPage";

/** The header's width that is not the title's, and the average width of one of its characters. */
const HEADER_CONTROLS_WIDTH = 170;
const TITLE_CHARACTER_WIDTH = 15.5;

export function CalendarScreen({
  route,
  navigation: tabNavigation,
}: TabScreenProps<"Calendar">): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { firstWeekday } = useFormatter().region;
  const [view, setView] = useState<CalendarView>("month");
  const [filterId, setFilterId] = useState<string | null>(null);
  const [sharedSelection, setSharedSelection] = useState<CalendarSelection | null>(null);
  // The date is a route parameter, so that a link can set it. Without one, the calendar follows the clock.
  const date = route.params?.date ?? today;
  const setDate = (value: IsoDate): void =>
    tabNavigation.setParams({ date: value === today ? undefined : value });
  const memberId = findCurrentMember(useTable("member"), filterId)?.id ?? null;
  const selection = { view, date, memberId };
  const getPageDate = (offset: number): IsoDate =>
    offset === 0 ? date : findAdjacentDate(view, date, offset, { today, firstWeekday });

  function addEvent(start: IsoDate | LocalDateTime): void {
    navigation.navigate("EventEditor", { start, participantId: memberId ?? undefined });
  }

  function openDay(value: IsoDate): void {
    setDate(value);
    setView("day");
  }

  return (
    <Screen
      isScrollable={false}
      leading={<TitleButton selection={selection} onSelect={setDate} />}
      actions={
        <>
          <IconButton icon="today-outline" label={strings.goToToday} onPress={() => setDate(today)} />
          <IconButton
            icon="share-outline"
            label={strings.image.share}
            isDisabled={sharedSelection !== null}
            onPress={() => setSharedSelection({ ...selection, view: view === "month" ? "month" : "week" })}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl labels={strings.views} value={view} onChange={setView} />
          <MemberFilter memberId={memberId} onChange={setFilterId} />
          <SyncStatus />
        </>
      }
      fab={{ label: strings.event, accessibilityLabel: strings.addEvent, onPress: () => addEvent(date) }}
    >
      <Pager
        key={view}
        index={getPeriodIndex(view, date, firstWeekday)}
        hasPage={(offset) => getPageDate(offset) !== date}
        onTurn={(offset) => setDate(getPageDate(offset))}
        renderPage={(offset) => (
          <CalendarPage
            selection={{ ...selection, date: getPageDate(offset) }}
            onSelect={setDate}
            onOpenDay={openDay}
            onAdd={addEvent}
          />
        )}
      />
      {sharedSelection ? (
        <ImageShare selection={sharedSelection} onDone={() => setSharedSelection(null)} />
      ) : null}
    </Screen>
  );
}

interface TitleButtonProps {
  selection: CalendarSelection;
  onSelect: (date: IsoDate) => void;
}

/** Opens the date picker, which reaches any period without a swipe. */
function TitleButton({ selection, onSelect }: TitleButtonProps): ReactElement {
  const title = formatPeriodTitle(selection, useFormatter(), useToday().slice(0, 4));
  const { width, fontScale } = useWindowDimensions();
  const [picker, openPicker] = useDatePicker();
  const fitsLarge = title.length * TITLE_CHARACTER_WIDTH * fontScale <= width - HEADER_CONTROLS_WIDTH;
  return (
    <>
      <Touchable
        aria-label={`${title}. ${strings.goToDate}`}
        style={styles.title}
        onPress={() => openPicker({ mode: "date", title: strings.goToDate, value: selection.date, onSelect })}
      >
        <Text variant={fitsLarge ? "title" : "heading"} role="heading" aria-live="polite" numberOfLines={2}>
          {title}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {picker}
    </>
  );
}

interface CalendarPageProps {
  selection: CalendarSelection;
  onSelect: (date: IsoDate) => void;
  onOpenDay: (date: IsoDate) => void;
  onAdd: (start: IsoDate | LocalDateTime) => void;
}

function CalendarPage({
  selection,
  onSelect,
  onOpenDay,
  onAdd,
}: CalendarPageProps): ReactElement | undefined {
  const days = useCalendarDays(selection);
  const member = useRecord("member", selection.memberId);
  switch (selection.view) {
    case "month":
      return (
        <MonthPage
          days={days}
          selectedDate={selection.date}
          memberName={member?.display_name}
          onSelect={onSelect}
          onAdd={() => onAdd(selection.date)}
        />
      );
    case "week":
      return <WeekPage days={days} onOpenDay={onOpenDay} />;
    case "day":
      return days[0] && <DayPage day={days[0]} onAdd={onAdd} />;
  }
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    // Takes back the room of the header's own title, which is empty here.
    marginRight: -spacing.lg,
  },
});
