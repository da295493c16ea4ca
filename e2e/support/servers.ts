import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect } from "@playwright/test";

export interface ServerProcess {
  url: string;
  stop: () => Promise<void>;
  /** Returns what the process has written to stderr since the previous call. */
  takeLog: () => string;
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  // A listening TCP server's address is never a string or null.
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function startProcess(
  command: string,
  args: string[],
  port: number,
  healthPath: string,
): Promise<ServerProcess> {
  const url = `http://localhost:${port}`;
  const child = spawn(command, args, {
    env: { ...process.env, API_PORT: String(port), EXPO_PUBLIC_API_URL: url, EXPO_OFFLINE: "1" },
  });
  const logChunks: Buffer[] = [];
  const takeLog = () => logChunks.splice(0).join("");
  child.stdout.resume();
  child.stderr.on("data", (chunk) => logChunks.push(chunk));

  async function isHealthy() {
    if (child.exitCode !== null)
      throw new Error(`${command} exited with ${child.exitCode}: ${takeLog()}`);
    return fetch(url + healthPath).then(
      ({ ok }) => ok,
      () => false,
    );
  }
  await expect.poll(isHealthy, { timeout: 90_000, intervals: [200] }).toBe(true);

  async function stop() {
    child.kill("SIGKILL");
    await once(child, "exit");
  }
  return { url, stop, takeLog };
}

/** Starts the dev server on a fresh database with the demo data. */
export async function startApiServer(workerIndex: number) {
  const args = ["-m", "dev.main", "--reset", "--database-suffix", `_e2e_${workerIndex}`];
  return startProcess("scripts/python", args, await findFreePort(), "/health");
}

export async function startPreviewServer() {
  const port = await findFreePort();
  return startProcess(
    "node_modules/.bin/expo",
    ["serve", "dev/dist", "--port", String(port)],
    port,
    "/",
  );
}
