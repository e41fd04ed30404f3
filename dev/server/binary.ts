import { execFile, execFileSync } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { runCommand } from '../scripts/commands';
import { SERVER_MANIFEST_PATH } from '../scripts/paths';
import { checkRustInstalled } from '../scripts/prerequisites';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** A vigie-server executable and the environment variables that it runs with. */
export interface ServerInstallation {
  binaryPath: string;
  settings: { DATABASE_URL: string } & Record<string, string>;
}

/** Compiles the server with Cargo's progress on the terminal, and returns the executable's path. */
export function buildServer(profile: 'dev' | 'release' = 'dev'): string {
  checkRustInstalled();
  const manifestArgs = ['--locked', '--manifest-path', SERVER_MANIFEST_PATH];
  runCommand('cargo', ['build', '--profile', profile, ...manifestArgs]);

  const metadataArgs = ['metadata', '--no-deps', '--format-version', '1', ...manifestArgs];
  const metadata = JSON.parse(execFileSync('cargo', metadataArgs, { encoding: 'utf8' })) as {
    target_directory: string;
  };
  const profileDirectory = profile === 'dev' ? 'debug' : profile;
  return path.join(metadata.target_directory, profileDirectory, 'vigie-server');
}

/** Runs one vigie-server command to its end, and returns its standard output. */
export async function runServerCommand(
  { binaryPath, settings }: ServerInstallation,
  args: string[],
  standardInput?: string,
): Promise<string> {
  const execution = promisify(execFile)(binaryPath, args, {
    env: { ...process.env, ...settings },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  execution.child.stdin?.end(standardInput);
  return (await execution).stdout;
}
