import { Banner, Button, Card, Icon, Inline, Row, RowGroup, Section, SkeletonRows, Text } from "@mantel/ui";
import { type ReactElement, useEffect } from "react";

import { StackScreen } from "../../common/StackScreen";
import type { ReliabilityCheck, ReliabilityStatus } from "../../platform/alarms/types";
import { useServices } from "../session";

import { useFixCheck, useReminderState } from "./hooks";
import { listChecks, listFailedChecks } from "./reliability";
import { strings as reminderStrings } from "./strings";
import { TestAlarmButton } from "./TestAlarmButton";

const strings = reminderStrings.reliability;

export function ReliabilityScreen(): ReactElement {
  const { status, hasFailed, refresh } = useReminderState((state) => state);
  // The reminder effect checks again on each return from the system's settings.
  useEffect(() => void refresh(), [refresh]);

  return (
    <StackScreen title={strings.title} titleVariant="heading">
      {hasFailed ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          {...(status ? strings.schedulingFailed : strings.unreadable)}
          onPress={refresh}
        />
      ) : null}
      {status ? (
        <>
          <Summary status={status} hasSchedulingFailed={hasFailed} />
          <RowGroup>
            {listChecks(status).map((check) => (
              <CheckRow key={check} check={check} hasPassed={status[check] === true} />
            ))}
          </RowGroup>
          <TestAlarmButton status={status} />
          <Limits status={status} />
        </>
      ) : null}
      {status || hasFailed ? null : <SkeletonRows label={strings.checking} rowCount={5} />}
    </StackScreen>
  );
}

function Summary({
  status,
  hasSchedulingFailed,
}: {
  status: ReliabilityStatus;
  hasSchedulingFailed: boolean;
}): ReactElement | null {
  const failedChecks = listFailedChecks(status);
  if (failedChecks[0]) {
    const { consequence } = strings.checks[failedChecks[0]];
    return (
      <Banner
        tone="warning"
        icon="warning"
        title={strings.failedCount(failedChecks.length)}
        message={consequence}
      />
    );
  }
  return hasSchedulingFailed ? null : (
    <Banner tone="secondary" icon="checkmark-circle" {...strings.allPassed} />
  );
}

function CheckRow({ check, hasPassed }: { check: ReliabilityCheck; hasPassed: boolean }): ReactElement {
  const fixCheck = useFixCheck();
  const { title, passed, failed } = strings.checks[check];
  const result = hasPassed ? passed : failed;
  const failureColor = check === "alarmVolume" ? "warning" : "danger";
  return (
    <Row
      leading={
        <Icon
          name={hasPassed ? "checkmark-circle" : "alert-circle"}
          size={26}
          color={hasPassed ? "secondary" : failureColor}
        />
      }
      title={title}
      subtitle={result}
      accessibilityLabel={`${title}: ${result}`}
      trailingControl={
        hasPassed ? null : (
          <Button
            label={strings.fix}
            accessibilityLabel={strings.fixLabel(title)}
            isCompact
            onPress={() => fixCheck(check)}
          />
        )
      }
    />
  );
}

function Limits({ status }: { status: ReliabilityStatus }): ReactElement {
  const { closedApp, restart, forceStop, iosQuota, oldIos } = strings.limits;
  const iosLimits = "systemAlarms" in status ? [closedApp, iosQuota] : [oldIos, closedApp, iosQuota];
  const limits = useServices().alarms.platform === "ios" ? iosLimits : [closedApp, restart, forceStop];
  return (
    <Section title={strings.limitsTitle}>
      <Card>
        {limits.map((limit) => (
          <Inline key={limit} gap="md" align="flex-start">
            <Icon name="information-circle-outline" size={20} />
            <Text variant="bodySmall">{limit}</Text>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
