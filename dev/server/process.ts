import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerInstallation } from './binary';

const READINESS_POLL_INTERVAL_MS = 25;
const READINESS_TIMEOUT_MS = 60_000;
const MAX_LOG_LENGTH = 100_000;

export interface ServerProcess {
  url: string;
  port: number;
  child: ChildProcess;
  /** Returns the end of what the process has logged. */
  getLog: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (isRunning(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

export async function isUrlReady(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => undefined);
  return response?.ok ?? false;
}

/** Resolves to true once `url` answers 2xx, or to false when `child` exits or the wait times out. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<boolean> {
  const deadline = Date.now() + READINESS_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    if (await isUrlReady(url)) {
      return true;
    }
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts `vigie-server serve` on loopback, on `requestedPort` or a free one. */
export async function startServer(
  { binaryPath, settings }: ServerInstallation,
  requestedPort?: number,
): Promise<ServerProcess> {
  const port = requestedPort ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, BIND_ADDRESS: `127.0.0.1:${port}`, PUBLIC_URL: url, ...settings },
  });

  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      log = (log + text).slice(-MAX_LOG_LENGTH);
    });
  }

  if (!(await waitUntilReady(child, `${url}/health/ready`))) {
    await stopProcess(child, 'SIGKILL');
    throw new Error(`vigie-server did not become ready at ${url}:\n${log}`);
  }
  return { url, port, child, getLog: () => log, stop: signal => stopProcess(child, signal) };
}
