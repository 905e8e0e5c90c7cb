import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from "expo/config-plugins";

import { WIDGET_NAMES } from "../src/platform/widgets/types";

import { bundleTimelineScript } from "./bundleTimelineScript";
import { replaceOnce } from "./replaceOnce";

const TARGET_NAME = "ExpoWidgetsTarget";
const PROVIDER_FILE = "SnapshotTimeline.swift";
const SCRIPT_FILE = "timeline.js";

function writeExtensionFiles(directory: string): void {
  copyFileSync(path.join(__dirname, PROVIDER_FILE), path.join(directory, PROVIDER_FILE));
  writeFileSync(path.join(directory, SCRIPT_FILE), bundleTimelineScript());
  for (const name of WIDGET_NAMES) {
    const file = path.join(directory, `${name}.swift`);
    let code = readFileSync(file, "utf8");
    code = replaceOnce(code, "WidgetsTimelineProvider(", "SnapshotTimelineProvider(");
    code = replaceOnce(code, "WidgetsEntryView(", "SnapshotEntryView(");
    writeFileSync(file, code);
  }
}

function linkExtensionFiles(project: XcodeProject): void {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  // Without a phase of its own, the script would be added to the app's.
  if (!target.buildPhases.some(({ comment }: { comment?: string }) => comment === "Resources")) {
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  }
  const options = { project, targetUuid, groupName: TARGET_NAME };
  IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ ...options, filepath: PROVIDER_FILE });
  IOSConfig.XcodeUtils.addResourceFileToGroup({ ...options, filepath: SCRIPT_FILE, isBuildFile: true });
}

/**
 * Makes the iOS widget extension build its timelines from the snapshot. It edits the output of expo-widgets,
 * so it must be listed before that plugin: mods run in reverse order.
 */
export const withSnapshotTimeline: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    writeExtensionFiles(path.join(mod.modRequest.platformProjectRoot, TARGET_NAME));
    linkExtensionFiles(mod.modResults);
    return mod;
  });
