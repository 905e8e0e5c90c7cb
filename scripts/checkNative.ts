// Checks the Android and iOS builds as far as is possible without either platform's SDK.
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import path from "node:path";

import { checkBundles } from "./native/checkBundles";
import { checkPrebuild } from "./native/checkPrebuild";
import { checkSwiftSyntax } from "./native/checkSwiftSyntax";
import { ROOT } from "./native/expo";

// Inside the repository, so that a copy of the app resolves the workspace's packages.
mkdirSync(path.join(ROOT, ".cache"), { recursive: true });
const temporaryDirectory = mkdtempSync(path.join(ROOT, ".cache/native-"));
try {
  checkSwiftSyntax();
  checkPrebuild(path.join(temporaryDirectory, "app"));
  checkBundles(path.join(temporaryDirectory, "export"));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
