import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT = path.join(__dirname, "../..");
export const APP_ROOT = path.join(ROOT, "apps/mobile");

/** Runs one of the expo package's commands in `projectRoot`, and returns its standard output. */
export function runExpo(command: "cli" | "autolinking", args: string[], projectRoot: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: projectRoot,
    encoding: "utf8",
    maxBuffer: 64 * 1024 * 1024,
    env: {
      EXPO_PUBLIC_API_URL: "https://mantel.example.com",
      ...process.env,
      CI: "1",
      EXPO_NO_GIT_STATUS: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
    },
  });
}
