import type { ComponentType } from "react";

import type { FakeServices } from "../fakes/createFakeServices";

/** The panel's sections for widgets, permissions, alarms and push. */
export const AlertPanel: ComponentType<{ fakes: FakeServices; onClose: () => void }> = () => null;
