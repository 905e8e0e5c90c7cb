import { readFileSync } from "node:fs";
import path from "node:path";

import { IOSConfig, type ConfigPlugin } from "expo/config-plugins";

/** Compiles the Swift file `fileName`, from this directory, into the iOS app target. */
export const withAppSourceFile: ConfigPlugin<string> = (config, fileName) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: fileName,
    contents: readFileSync(path.join(__dirname, fileName), "utf8"),
    overwrite: true,
  });
