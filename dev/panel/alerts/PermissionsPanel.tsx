import type { ReliabilityCheck } from "@mantel/mobile/src/platform/alarms/types";
import { RowGroup, Section, SwitchRow } from "@mantel/ui";
import { type ReactElement, useReducer } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";

/** Stands in for the system's settings. */
export function PermissionsPanel({
  fakes: { alarms, notifications, lifecycle },
}: {
  fakes: FakeServices;
}): ReactElement {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  function changeSetting<Target extends object>(target: Target, values: Partial<Target>): void {
    Object.assign(target, values);
    // The app reads the settings when it returns to the foreground.
    lifecycle.setActive(true);
    renderAgain();
  }

  return (
    <Section title="Permissions">
      <RowGroup>
        <SwitchRow
          title="notifications"
          value={notifications.permission === "granted"}
          onChange={(isOn) => changeSetting(notifications, { permission: isOn ? "granted" : "denied" })}
        />
        {(Object.keys(alarms.status) as ReliabilityCheck[]).map((check) => (
          <SwitchRow
            key={check}
            title={check}
            value={alarms.status[check] === true}
            onChange={(isOn) => changeSetting(alarms.status, { [check]: isOn })}
          />
        ))}
        <SwitchRow
          title="Scheduling fails"
          value={alarms.isFailing}
          onChange={(isFailing) => changeSetting(alarms, { isFailing })}
        />
      </RowGroup>
    </Section>
  );
}
