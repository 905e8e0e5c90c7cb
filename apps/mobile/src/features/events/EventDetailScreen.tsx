import { radii, spacing } from "@mantel/theme";
import {
  createStyles,
  Header,
  Icon,
  IconButton,
  Inline,
  Row,
  RowGroup,
  Section,
  showToast,
  Stack,
  Text,
  useOverlays,
  useTheme,
} from "@mantel/ui";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getDatePart } from "../../common/dates";
import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { BackButton, DeletedScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { joinNames } from "../../common/text";
import { findMembers, MemberAvatars } from "../members";
import { ReminderSummary } from "../reminders";
import {
  describeRecurrence,
  formatTiming,
  getEventTone,
  type Occurrence,
  useEventRecords,
} from "../schedule";
import { useFormatter, useServices, useToday } from "../session";
import { LastChange, useIsOffline, useTable } from "../sync";

import { InviteRow } from "./InviteRow";
import { InviteSheet } from "./InviteSheet";
import { resolveOccurrence } from "./resolveOccurrence";
import { strings } from "./strings";
import { formatTimeZone } from "./timeZones";
import { useEventDeletion } from "./useEventDeletion";

const { detail, guests } = strings;

export function EventDetailScreen({ route, navigation }: ScreenProps<"EventDetail">): ReactElement {
  const current = resolveOccurrence(
    useEventRecords(),
    route.params,
    useToday(),
    useFormatter().region.timeZone,
  );
  // While the screen slides away after its own deletion, it keeps showing the event.
  const [deletedOccurrence, setDeletedOccurrence] = useState<Occurrence>();
  const occurrence = deletedOccurrence ?? current;
  const deleteEvent = useEventDeletion();
  const isFocused = useIsFocused();
  if (!occurrence) {
    return <DeletedScreen />;
  }
  const setIsInviting = (isInviting: boolean): void => navigation.setParams({ isInviting });
  return (
    <>
      <EventDetail
        occurrence={occurrence}
        onInvite={() => setIsInviting(true)}
        onDelete={() =>
          deleteEvent(occurrence, () => {
            setDeletedOccurrence(occurrence);
            navigation.goBack();
          })
        }
      />
      {route.params.isInviting && isFocused ? (
        <InviteSheet occurrence={occurrence} onClose={() => setIsInviting(false)} />
      ) : null}
    </>
  );
}

interface EventDetailProps {
  occurrence: Occurrence;
  onInvite: () => void;
  onDelete: () => void;
}

function EventDetail({ occurrence, onInvite, onDelete }: EventDetailProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { showMenu } = useOverlays();
  const isOffline = useIsOffline();
  const { event, date } = occurrence;
  const tint = { backgroundColor: useTheme().getTone(getEventTone(event, useTable("member"))).tint };

  function showActions(): void {
    const hint = isOffline ? commonStrings.needsConnection : undefined;
    showMenu({
      title: event.title,
      items: [
        { label: guests.invite, icon: "link-outline", hint, isDisabled: isOffline, onPress: onInvite },
        { label: strings.delete.label, icon: "trash-outline", isDestructive: true, onPress: onDelete },
      ],
    });
  }

  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.bar, tint, { paddingTop: top + spacing.xs }]}>
        <Header
          leading={<BackButton />}
          actions={
            <>
              <IconButton
                icon="create-outline"
                label={commonStrings.edit}
                onPress={() => navigation.navigate("EventEditor", { eventId: event.id, date })}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label={commonStrings.moreActions}
                onPress={showActions}
              />
            </>
          }
        />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}>
        <View style={[styles.overscroll, tint]} />
        <View style={[styles.hero, tint]}>
          <Text variant="title" role="heading">
            {event.title}
          </Text>
          <OccurrenceTimes occurrence={occurrence} />
        </View>
        <Stack gap="md" padding="lg">
          <DetailRows occurrence={occurrence} />
          <ReminderSummary occurrence={occurrence} />
          <Section title={guests.section}>
            <RowGroup>
              <InviteRow hint={guests.inviteHint} onPress={onInvite} />
            </RowGroup>
          </Section>
          <LastChange record={event} />
        </Stack>
      </ScrollView>
    </View>
  );
}

/** The time on this device and, for an event in another zone, also the time there. */
function OccurrenceTimes({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const eventZone = occurrence.event.schedule.time_zone;
  return (
    <>
      <Text weight="semibold">{formatTiming(occurrence, today, formatter)}</Text>
      {eventZone && eventZone !== formatter.region.timeZone ? (
        <Text variant="bodySmall">
          {formatTimeZone(eventZone)}: {formatTiming(occurrence, today, formatter, eventZone)}
        </Text>
      ) : null}
    </>
  );
}

function DetailRows({ occurrence: { event } }: { occurrence: Occurrence }): ReactElement {
  const { links } = useServices();
  const formatter = useFormatter();
  const participants = findMembers(useTable("member"), event.participant_ids);
  const { location, notes, schedule } = event;
  const rule = schedule.recurrence_rule;
  return (
    <RowGroup>
      {location ? (
        <Row
          icon="location-outline"
          title={location}
          subtitle={detail.openInMaps}
          hasChevron
          onPress={() => links.openMaps(location).catch(() => showToast(detail.mapsFailure))}
        />
      ) : null}
      {rule || event.series_id ? (
        <Row
          icon="repeat-outline"
          title={
            rule ? describeRecurrence(rule, getDatePart(schedule.start), formatter) : detail.partOfSeries
          }
        />
      ) : null}
      <Row
        icon="people-outline"
        title={joinNames(participants.map((member) => member.display_name)) || detail.everyone}
        trailing={<MemberAvatars members={participants} />}
      />
      {notes ? (
        <Inline gap="md" padding="lg" align="flex-start">
          <Icon name="document-text-outline" />
          <Text selectable>{notes}</Text>
        </Inline>
      ) : null}
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // Continues the tint above the content, where iOS shows it while the user pulls down.
  overscroll: { position: "absolute", top: -1000, left: 0, right: 0, height: 1001 },
  hero: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
