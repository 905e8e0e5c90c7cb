import path from "node:path";

import { buildSync } from "esbuild";

/** Returns timelineScript.ts and its imports as one script, which defines the global `MantelTimeline`. */
export function bundleTimelineScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, "../src/platform/widgets/ios/timelineScript.ts")],
    bundle: true,
    format: "iife",
    globalName: "MantelTimeline",
    target: "ios16.4",
    // Keeps the output the same wherever the app is copied to be built.
    tsconfigRaw: {},
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}
