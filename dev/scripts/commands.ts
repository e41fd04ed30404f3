import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

/** Runs `command` from the repository root with its output on the terminal. */
export function runCommand(command: string, args: string[]): void {
  const { status, error } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with status ${status}.`);
  }
}

/** Runs a script's entry point, and reports a failure as its message without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
