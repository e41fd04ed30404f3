import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const MINIMUM_VERSIONS = { Node: '20.19', Rust: '1.94', PostgreSQL: '15' };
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

export function checkMinimumVersion(name: keyof typeof MINIMUM_VERSIONS, version: string): void {
  const minimumVersion = MINIMUM_VERSIONS[name];
  if (version.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(`${name} ${version} is too old: install version ${minimumVersion} or later.`);
  }
}

export function checkRustInstalled(): void {
  const { status, stdout } = spawnSync('cargo', ['--version'], { encoding: 'utf8' });
  if (status !== 0) {
    throw new Error(
      `Rust is missing: install version ${MINIMUM_VERSIONS.Rust} or later from https://rustup.rs.`,
    );
  }
  checkMinimumVersion('Rust', stdout.split(' ')[1] ?? '');
  if (!findExecutable('cc')) {
    throw new Error('Rust needs a C compiler, and "cc" is missing: install GCC or Clang.');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findExecutable).find(Boolean) ??
    MACOS_CHROMIUM_PATHS.find(existsSync);
  if (!chromiumPath || !existsSync(chromiumPath)) {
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
