import {
  Button,
  Card,
  Field,
  FieldError,
  Icon,
  IconButton,
  type IconName,
  Inline,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
  Stack,
  StatusLine,
  Text,
  useOverlays,
} from "@mantel/ui";
import type { ReactElement } from "react";

import { convertToDate } from "../../common/dates";
import { commonStrings, describeError } from "../../common/strings";
import { formatTiming, type Occurrence } from "../schedule";
import { useActiveHousehold, useFormatter, useNow, useToday } from "../session";
import { useIsOffline, useIsOwner, useRecord } from "../sync";

import { strings } from "./strings";
import { formatTimeZone } from "./timeZones";
import { type Invite, useInvites } from "./useInvites";

const { guests } = strings;

export function InviteSheet({
  occurrence,
  onClose,
}: {
  occurrence: Occurrence;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title={guests.invite} onClose={onClose}>
      <GuestPreview occurrence={occurrence} />
      <InviteControls occurrence={occurrence} />
    </Sheet>
  );
}

/** Shows what the guest page does: the title, the time in the event's own zone, the location and the notes. */
function GuestPreview({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { title, schedule, location, notes, series_id } = occurrence.event;
  const time = formatTiming(occurrence, useToday(), useFormatter(), schedule.time_zone ?? undefined);
  const isInSeries = schedule.recurrence_rule !== null || series_id !== null;
  return (
    <Field label={guests.preview} hint={isInSeries ? guests.occurrenceOnly : undefined}>
      <Card>
        <Text variant="heading">{title}</Text>
        <PreviewLine
          icon="time-outline"
          text={schedule.time_zone ? `${time}\n${formatTimeZone(schedule.time_zone)}` : time}
        />
        {location ? <PreviewLine icon="location-outline" text={location} /> : null}
        {notes ? <PreviewLine icon="document-text-outline" text={notes} /> : null}
      </Card>
    </Field>
  );
}

function PreviewLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} />
      <Text>{text}</Text>
    </Inline>
  );
}

function InviteControls({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { list, create, share, revoke } = useInvites(occurrence);
  const { confirm } = useOverlays();
  const { memberId } = useActiveHousehold();
  const canRevokeAny = useIsOwner() || occurrence.event.created_by === memberId;
  const isOffline = useIsOffline();
  const invites = list.data ?? [];
  const latestAction = [create, share, revoke].reduce((latest, action) =>
    action.submittedAt >= latest.submittedAt ? action : latest,
  );
  const error = latestAction.error ?? list.error;

  async function confirmRevocation(invite: Invite): Promise<void> {
    const isConfirmed = await confirm({
      title: guests.revokeTitle,
      message: guests.revokeMessage,
      confirmLabel: guests.revoke,
      cancelLabel: commonStrings.cancel,
      isDestructive: true,
    });
    if (isConfirmed) {
      revoke.mutate(invite);
    }
  }

  return (
    <Stack gap="md">
      {list.isPending ? <SkeletonRows label={guests.loading} rowCount={1} /> : null}
      {invites.length > 0 ? (
        <Field label={guests.links}>
          <RowGroup>
            {invites.map((invite) => (
              <InviteLinkRow
                key={invite.id}
                invite={invite}
                onShare={() => share.mutate(invite)}
                onRevoke={
                  canRevokeAny || invite.created_by === memberId
                    ? () => void confirmRevocation(invite)
                    : undefined
                }
              />
            ))}
          </RowGroup>
        </Field>
      ) : null}
      {isOffline ? (
        <StatusLine icon="cloud-offline-outline" text={commonStrings.needsConnection} />
      ) : (
        <FieldError message={error ? describeError(error, guests.errors) : undefined} />
      )}
      {list.isError ? (
        <Button
          label={commonStrings.retry}
          variant="outline"
          isBusy={list.isFetching}
          onPress={() => void list.refetch()}
        />
      ) : (
        <Button
          label={invites.length > 0 ? guests.createAnother : guests.create}
          variant={invites.length > 0 ? "outline" : "primary"}
          icon="link"
          isDisabled={isOffline || list.isPending}
          isBusy={create.isPending}
          onPress={() => create.mutate()}
        />
      )}
    </Stack>
  );
}

interface InviteLinkRowProps {
  invite: Invite;
  onShare: () => void;
  /** Absent if this member may not revoke the link. */
  onRevoke?: () => void;
}

function InviteLinkRow({ invite, onShare, onRevoke }: InviteLinkRowProps): ReactElement {
  const formatter = useFormatter();
  const author = useRecord("member", invite.created_by);
  const expiresAt = Date.parse(invite.expires_at);
  const isExpired = expiresAt <= useNow();
  const expiryDate = formatter.formatDate(
    convertToDate(expiresAt, formatter.region.timeZone),
    "shortWithYear",
  );
  return (
    <Row
      title={guests.linkBy(author?.display_name)}
      subtitle={isExpired ? guests.expired : guests.worksUntil(expiryDate)}
      trailingControl={
        <Inline gap="md">
          {onRevoke ? (
            <Button
              variant="link"
              label={guests.revoke}
              accessibilityLabel={guests.revokeLabel}
              onPress={onRevoke}
            />
          ) : null}
          {isExpired ? null : (
            <IconButton icon="share-outline" variant="primary" label={guests.share} onPress={onShare} />
          )}
        </Inline>
      }
    />
  );
}
