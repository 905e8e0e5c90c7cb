import { updateRecord } from "@mantel/sync";
import { Row, SwitchRow } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useCurrentMember, useMutate } from "../sync";

import { useReminderState } from "./hooks";
import { listFailedChecks } from "./reliability";
import { strings } from "./strings";

export function ReliabilityRow(): ReactElement {
  const navigation = useAppNavigation();
  const problemCount = useReminderState(
    ({ status, hasFailed }) => listFailedChecks(status ?? {}).length + Number(hasFailed),
  );
  const isChecked = useReminderState(({ status }) => Boolean(status));
  return (
    <Row
      icon="notifications-outline"
      title={strings.reliability.title}
      badge={
        problemCount > 0
          ? { label: strings.reliability.badge(problemCount), tone: "warning" }
          : isChecked
            ? { label: strings.reliability.passedBadge, tone: "secondary" }
            : undefined
      }
      hasChevron
      onPress={() => navigation.navigate("NotificationReliability")}
    />
  );
}

export function HouseholdRemindersRow(): ReactElement {
  const member = useCurrentMember();
  const mutate = useMutate();
  return (
    <SwitchRow
      icon="alarm-outline"
      title={strings.householdReminders.title}
      subtitle={strings.householdReminders.hint}
      value={member.receives_household_reminders}
      onChange={(value) => mutate([updateRecord(member, { receives_household_reminders: value })])}
    />
  );
}
