import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { APP_ROOT, runExpo } from "./expo";

const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|benchmarks|apps\/mobile\/test|packages\/\w+\/test)\/|\/react-native-web\//;
const WIDGET_LIBRARIES = { android: "react-native-android-widget", ios: "expo-widgets" };

/** Exports the production bundles, and checks which source files each contains. */
export function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  const platformArgs = ["--platform", "android", "--platform", "ios"];
  runExpo(
    "cli",
    ["export", ...platformArgs, ...bytecodeArgs, "--source-maps", "--output-dir", outputDirectory],
    APP_ROOT,
  );

  for (const [platform, widgetLibrary] of Object.entries(WIDGET_LIBRARIES)) {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
    assert.ok(mapName, `${directory} has no source map`);
    const sources: string[] = JSON.parse(readFileSync(path.join(directory, mapName), "utf8")).sources;

    assert.ok(sources.includes("/apps/mobile/index.ts"), `the ${platform} bundle lacks the entry file`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
      `the ${platform} bundle contains development code`,
    );
    assert.deepEqual(
      Object.values(WIDGET_LIBRARIES).filter((name) =>
        sources.some((source) => source.includes(`/${name}/`)),
      ),
      [widgetLibrary],
      `the ${platform} bundle must contain only its own widget library`,
    );
    assert.deepEqual(
      sources.filter((source) => /analytics/i.test(path.dirname(source))),
      [],
      `the ${platform} bundle contains an analytics package`,
    );
    const byteCount = statSync(path.join(directory, path.basename(mapName, ".map"))).size;
    console.log(`${platform} bundle: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
  }
}
