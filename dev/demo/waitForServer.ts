import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

export async function waitForServer(baseUrl: string): Promise<void> {
  for (const deadline = Date.now() + TIMEOUT_MS; Date.now() < deadline; await sleep(POLL_INTERVAL_MS)) {
    const response = await fetch(`${baseUrl}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
  }
  throw new Error(`${baseUrl}/health did not answer within ${TIMEOUT_MS} ms`);
}
