import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of `command` on PATH. */
export function findExecutable(command: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map(directory => path.join(directory, command)).find(existsSync);
}

export function checkRustInstalled(): void {
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new Error('Rust is missing: install version 1.94 or later from https://rustup.rs.');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findExecutable).find(Boolean) ??
    MACOS_CHROMIUM_PATHS.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

export async function checkPortAvailable(port: number): Promise<void> {
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use: stop the program that listens on it.`);
  }
  await once(listener.close(), 'close');
}
