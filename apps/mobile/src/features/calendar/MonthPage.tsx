import { IconTile, Row, RowGroup, Section } from "@mantel/ui";
import type { ReactElement } from "react";

import { countDaysBetween, type IsoDate } from "../../common/dates";
import { formatEndOnDate, OccurrenceRow } from "../schedule";
import { useFormatter, useToday } from "../session";

import type { CalendarDay } from "./calendarDays";
import { HolidayRow } from "./HolidayRow";
import { MonthGrid } from "./MonthGrid";
import { PageScrollView } from "./PageScrollView";
import { strings } from "./strings";

interface MonthPageProps {
  days: CalendarDay[];
  selectedDate: IsoDate;
  /** The name of the member that the filter shows. */
  memberName: string | undefined;
  onSelect: (date: IsoDate) => void;
  onAdd: () => void;
}

export function MonthPage({ days, selectedDate, onSelect, ...agendaProps }: MonthPageProps): ReactElement {
  const selectedDay = days.find((day) => day.date === selectedDate);
  return (
    <PageScrollView>
      <MonthGrid days={days} selectedDate={selectedDate} onSelect={onSelect} />
      {selectedDay ? <DayAgenda day={selectedDay} {...agendaProps} /> : null}
    </PageScrollView>
  );
}

type DayAgendaProps = Pick<MonthPageProps, "memberName" | "onAdd"> & { day: CalendarDay };

function DayAgenda({
  day: { date, occurrences, holidayName },
  memberName,
  onAdd,
}: DayAgendaProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <Section
      title={formatter.formatWeekdayAndDay(date)}
      detail={isNearToday ? formatter.formatRelativeDate(date, today) : undefined}
    >
      <RowGroup>
        {holidayName ? <HolidayRow name={holidayName} /> : null}
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.key}
            occurrence={occurrence}
            date={date}
            note={formatEndOnDate(occurrence, date, formatter)}
          />
        ))}
        {occurrences.length === 0 ? (
          <Row
            leading={<IconTile icon="sunny-outline" tone="primary" />}
            title={strings.emptyDay.title(memberName)}
            subtitle={strings.emptyDay.hint}
            hasChevron
            onPress={onAdd}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
