import type { MemberRecord } from "@mantel/sync";
import { Button, Icon, Row, showToast, Text } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { describeError } from "../../common/strings";
import { MemberAvatar } from "../members";
import type { Occurrence } from "../schedule/logic";
import { useActiveHousehold, useFormatter, useNow, useServices } from "../session";

import { describeStart } from "./plan";
import { strings } from "./strings";
import { type RecipientState, useRecipientState } from "./useRecipientState";

const STATES_NEEDING_ACTION: RecipientState[] = ["waiting", "alarmsOff", "remindersOff", "failed"];

interface RecipientRowProps {
  member: MemberRecord;
  occurrence: Occurrence;
  lastTriggerAt: number;
}

export function RecipientRow({ member, occurrence, lastTriggerAt }: RecipientRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const isSelf = useActiveHousehold().memberId === member.id;
  const state = useRecipientState(member.id, occurrence.event, lastTriggerAt);
  const name = member.display_name;

  function shareMessage(): void {
    const start = describeStart(
      { anchorAt: occurrence.start, isAllDay: occurrence.isAllDay },
      now,
      formatter,
    );
    const buildMessage = state === "waiting" ? strings.devices.waitingMessage : strings.devices.offMessage;
    sharing
      .shareText(buildMessage(occurrence.event.title, start))
      .catch((error) => showToast(describeError(error)));
  }

  const action = isSelf
    ? { label: strings.reliability.fix, onPress: () => navigation.navigate("NotificationReliability") }
    : { label: strings.devices.tell(name), onPress: shareMessage };
  return (
    <Row
      leading={<MemberAvatar member={member} />}
      title={<Text variant="bodySmall">{strings.devices[state](name)}</Text>}
      trailing={state === "scheduled" ? <Icon name="checkmark-circle" color="secondary" /> : null}
      trailingControl={STATES_NEEDING_ACTION.includes(state) ? <Button variant="link" {...action} /> : null}
    />
  );
}
