import { App } from "@mantel/mobile/src/app/App";
import type { ReactElement } from "react";

import type { DevEnvironment } from "./environment";
import { DevPanel } from "./panel/DevPanel";

export function DevApp({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <>
      <App services={environment.services} />
      {environment.hasPanel ? <DevPanel environment={environment} /> : null}
    </>
  );
}
