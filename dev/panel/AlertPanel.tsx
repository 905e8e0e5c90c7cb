import { WidgetPreviews } from "@mantel/mobile/src/features/widgets";
import { Button, Section } from "@mantel/ui";
import type { ReactElement } from "react";

import type { FakeServices } from "../fakes/createFakeServices";

import { PermissionsPanel } from "./alerts/PermissionsPanel";
import { ScheduledPanel } from "./alerts/ScheduledPanel";

/** The panel's sections for widgets, permissions, alarms and push. */
export function AlertPanel({ fakes, onClose }: { fakes: FakeServices; onClose: () => void }): ReactElement {
  return (
    <>
      <Section title="Widgets">
        <WidgetPreviews source={fakes.widgets.snapshot ?? "signedOut"} />
      </Section>
      <PermissionsPanel fakes={fakes} />
      <ScheduledPanel fakes={fakes} onClose={onClose} />
      <Section title="Background">
        <Button
          label="Run the background task"
          variant="outline"
          onPress={() => fakes.backgroundTask.runTask().then(onClose)}
        />
        <Button label="Deliver a push message" variant="outline" onPress={fakes.pushGateway.deliverMessage} />
      </Section>
    </>
  );
}
