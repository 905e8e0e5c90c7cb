import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { createServerConnection } from "@mantel/api";

import { waitForServer } from "../../../../dev/demo/waitForServer";

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts the Flask server with two workers, on an empty database of its own. */
export async function startRealServer() {
  const port = await findFreePort();
  const options = `--host 127.0.0.1 --port ${port} --workers 2 --database-suffix _contract --reset`;
  const child = spawn("poetry", `-C services/api run python -m dev.serve ${options}`.split(" "), {
    stdio: "ignore",
  });
  const exit = once(child, "exit");
  const connection = createServerConnection(`http://127.0.0.1:${port}`);
  await Promise.race([
    waitForServer(connection.baseUrl),
    exit.then(
      ([code]) =>
        code &&
        Promise.reject(
          new Error(`dev.serve exited with code=${code}; run "npm run dev:server" for the cause`),
        ),
    ),
  ]);
  return {
    connection,
    async stop() {
      child.kill("SIGTERM");
      await exit;
    },
  };
}
