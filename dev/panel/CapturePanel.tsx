import type { ComponentType } from "react";

import type { FakeServices } from "../fakes/createFakeServices";

/** The panel's sections for the scanner and the camera permission. */
export const CapturePanel: ComponentType<{ fakes: FakeServices; onClose: () => void }> = () => null;
