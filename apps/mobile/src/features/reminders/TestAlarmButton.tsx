import { Button, Text } from "@mantel/ui";
import { type ReactElement, useEffect, useState } from "react";

import type { ReliabilityStatus } from "../../platform/alarms/types";
import { useServices } from "../session";

import { strings as reminderStrings } from "./strings";

const strings = reminderStrings.reliability;
const TEST_DELAY_MS = 10_000;

type TestState = "idle" | "scheduling" | "scheduled" | "failed";

const HINTS: Record<TestState, string> = {
  idle: strings.testHint,
  scheduling: strings.testHint,
  scheduled: strings.testScheduled,
  failed: strings.testFailed,
};

export function TestAlarmButton({ status }: { status: ReliabilityStatus }): ReactElement {
  const { alarms, clock } = useServices();
  const [state, setState] = useState<TestState>("idle");
  const canRing = status.notifications === true || status.systemAlarms === true;

  useEffect(() => {
    if (state !== "scheduled") {
      return;
    }
    const timer = setTimeout(() => setState("idle"), TEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function scheduleTestAlarm(): void {
    const triggerAt = clock.getTime() + TEST_DELAY_MS;
    setState("scheduling");
    alarms
      .scheduleTestAlarm({
        key: `test:${triggerAt}`,
        title: strings.test,
        body: strings.testBody,
        url: "mantel://home",
        triggerAt,
      })
      .then(
        () => setState("scheduled"),
        () => setState("failed"),
      );
  }

  return (
    <>
      <Button
        label={strings.test}
        icon="alarm-outline"
        variant="outline"
        isDisabled={!canRing || state === "scheduled"}
        isBusy={state === "scheduling"}
        onPress={scheduleTestAlarm}
      />
      <Text
        variant="bodySmall"
        align="center"
        aria-live="polite"
        color={state === "failed" ? "danger" : "textMuted"}
      >
        {canRing ? HINTS[state] : strings.testBlocked}
      </Text>
    </>
  );
}
