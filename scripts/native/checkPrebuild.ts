import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { IOSConfig } from "expo/config-plugins";

import { googleServicesFiles } from "../../apps/mobile/plugins/googleServices";
import { WIDGET_NAMES } from "../../apps/mobile/src/platform/widgets/types";

import { APP_ROOT, runExpo } from "./expo";

const APP_GROUP = "<string>group.app.mantel.mobile</string>";
const BLOCKED_PERMISSIONS = ["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "USE_EXACT_ALARM", "WRITE_SETTINGS"];

function assertFile(file: string, included: string[] = [], excluded: string[] = []): void {
  assert.ok(existsSync(file), `prebuild did not write ${file}`);
  const text = readFileSync(file, "utf8").replace(/>\s+</g, "><");
  included.forEach((part) => assert.ok(text.includes(part), `${file} lacks ${part}`));
  excluded.forEach((part) => assert.ok(!text.includes(part), `${file} must not contain ${part}`));
}

/** Asserts that each of `expectedFiles`, written as "<file> in <phase>", is built once by the Xcode target. */
function assertTargetFiles(root: string, targetName: string, expectedFiles: string[]): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(path.dirname(root));
  const objects = Object.assign({}, ...Object.values<object>(project.hash.project.objects));
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const files: { comment: string }[] = target.buildPhases.flatMap(
    ({ value }: { value: string }) => objects[value].files,
  );
  for (const expectedFile of expectedFiles) {
    const count = files.filter(({ comment }) => comment === expectedFile).length;
    assert.equal(count, 1, `target ${targetName} has "${expectedFile}" ${count} times`);
  }
}

function checkAndroidProject(root: string): void {
  const main = path.join(root, "app/src/main");
  assertFile(
    `${main}/AndroidManifest.xml`,
    [
      'android:allowBackup="false"',
      '<data android:scheme="mantel"/>',
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
      'RNWidgetImageProvider" tools:node="remove"',
      ...BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}" tools:node="remove"`),
      ...WIDGET_NAMES.map((name) => `<receiver android:name=".widget.${name}" android:exported="false"`),
    ],
    ["showWhenLocked", "usesCleartextTraffic", "FOREGROUND_SERVICE_MEDIA_PLAYBACK"],
  );
  for (const name of WIDGET_NAMES) {
    const resourceName = name.toLowerCase();
    assertFile(`${main}/java/app/mantel/mobile/widget/${name}.java`, ["extends RNWidgetProvider"]);
    assertFile(`${main}/res/xml/widgetprovider_${resourceName}.xml`, [
      `@drawable/${resourceName}_preview`,
      `@string/widget_${resourceName}_description`,
      'android:updatePeriodMillis="1800000"',
    ]);
    assertFile(`${main}/res/drawable/${resourceName}_preview.png`);
    assertFile(`${main}/res/values/strings.xml`, [`name="widget_${resourceName}_description"`]);
  }
  for (const font of ["AlegreyaLining_800ExtraBold", "NunitoSans_400Regular", "NunitoSans_700Bold"]) {
    assertFile(`${main}/assets/fonts/${font}.ttf`);
  }
  assertFile(`${root}/gradle.properties`, ["AsyncStorage_db_size_in_MB="]);
}

function checkIosProject(root: string): void {
  assertFile(
    `${root}/Mantel/Info.plist`,
    [
      "NSAlarmKitUsageDescription",
      "NSCameraUsageDescription",
      "BGTaskSchedulerPermittedIdentifiers",
      "EXExpoAppSceneDelegate",
      "<string>processing</string>",
      "<string>mantel</string>",
    ],
    ["NSMicrophoneUsageDescription", "<string>audio</string>"],
  );
  assertFile(
    `${root}/Mantel/AppDelegate.swift`,
    ["ExpoReactNativeFactoryProvider", "observeScenes()", "startReactHostIfSceneless()"],
    ["startReactNative"],
  );
  assertFile(
    `${root}/Mantel/Mantel.entitlements`,
    [APP_GROUP, "<key>com.apple.developer.usernotifications.time-sensitive</key><true/>"],
    ["aps-environment"],
  );
  assertTargetFiles(root, "Mantel", [
    "BackgroundLaunch.swift in Sources",
    "SceneObservers.swift in Sources",
    "SnoozeAlarmIntent.swift in Sources",
    "mantel_alarm.wav in Resources",
    "ExpoWidgetsTarget.appex in Embed Foundation Extensions",
  ]);
  assertTargetFiles(root, "ExpoWidgetsTarget", [
    "SnapshotTimeline.swift in Sources",
    "timeline.js in Resources",
  ]);
  assertFile(`${root}/ExpoWidgetsTarget/SnapshotTimeline.swift`, [
    'objectForKeyedSubscript("MantelTimeline")',
  ]);
  assertFile(`${root}/ExpoWidgetsTarget/timeline.js`, ["var MantelTimeline="]);
  assertFile(`${root}/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements`, [APP_GROUP]);
  for (const name of WIDGET_NAMES) {
    assertFile(`${root}/ExpoWidgetsTarget/${name}.swift`, [
      "SnapshotTimelineProvider(name: name)",
      "SnapshotEntryView(entry: entry)",
      ".configurationDisplayName(",
      ".systemSmall",
      ".contentMarginsDisabled()",
    ]);
  }
}

function checkAutolinking(): void {
  const resolveLinks = (command: string, platform: string): string =>
    runExpo("autolinking", [command, "--platform", platform, "--json"], APP_ROOT);

  const androidModules = resolveLinks("resolve", "android");
  assert.ok(
    androidModules.includes("app.mantel.alarms.MantelAlarmsModule"),
    "Android does not link the alarm module",
  );
  assert.ok(!androidModules.includes('"expo-widgets"'), "Android must not link expo-widgets");
  assert.ok(
    resolveLinks("resolve", "apple").includes("MantelAlarmsModule"),
    "iOS does not link the alarm module",
  );
  for (const platform of ["android", "ios"]) {
    assert.equal(
      resolveLinks("react-native-config", platform).includes("@react-native-firebase"),
      googleServicesFiles !== undefined,
      `${platform} must link Firebase exactly when the Google service files exist`,
    );
  }
}

/** Generates both native projects in a copy of the app at `projectRoot`, and checks what they declare. */
export function checkPrebuild(projectRoot: string): void {
  const generatedPaths = ["android", "ios", "node_modules", ".expo"].map((name) => path.join(APP_ROOT, name));
  cpSync(APP_ROOT, projectRoot, { recursive: true, filter: (source) => !generatedPaths.includes(source) });
  runExpo("cli", ["prebuild", "--no-install"], projectRoot);
  checkAndroidProject(path.join(projectRoot, "android"));
  checkIosProject(path.join(projectRoot, "ios"));
  checkAutolinking();
  console.log("prebuild: the Android and iOS projects declare the widgets, alarms and permissions");
}
