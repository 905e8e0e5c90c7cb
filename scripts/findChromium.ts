import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** Returns CHROMIUM_PATH or a browser on PATH. Without either, Playwright uses its own. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  const candidates = searchPath
    .split(delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}
