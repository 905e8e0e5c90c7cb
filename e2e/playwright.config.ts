import { defineConfig } from "@playwright/test";

import { findChromium } from "../scripts/findChromium";

import { API_PORT, API_URL, APP_PORT, APP_URL } from "./support/addresses";

// The iOS widget layout, which tests evaluate in this process, reads the local zone.
process.env.TZ = "Europe/Berlin";

export default defineConfig({
  outputDir: "results",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "Europe/Berlin",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    // A fixed date keeps screenshots comparable between runs.
    { name: "screens", testDir: "screens", use: { today: "2027-03-23" } },
  ],
  webServer: [
    {
      command: `poetry -C ../services/api run python -m dev.serve --host 127.0.0.1 --port ${API_PORT} --workers 2 --database-suffix _e2e --reset`,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
      stderr: "ignore",
      timeout: 120_000,
    },
    { command: `sirv ../dev/dist --host 127.0.0.1 --port ${APP_PORT} --dev --quiet`, url: APP_URL },
  ],
});
