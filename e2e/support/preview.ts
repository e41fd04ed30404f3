import { spawn } from 'node:child_process';
import path from 'node:path';

import { runCommand } from '../../dev/scripts/commands';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { findFreePort, stopProcess, waitUntilReady } from '../../dev/server/process';

const VITE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite');
const VITE_ARGS = [
  `--config=${path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts')}`,
  `--outDir=${path.join(OUTPUT_DIRECTORY, 'preview')}`,
  '--logLevel=error',
];

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Builds the phone preview and serves the build on loopback. */
export async function startPreview(): Promise<PreviewServer> {
  runCommand(VITE_PATH, ['build', '--emptyOutDir', ...VITE_ARGS]);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(VITE_PATH, ['preview', '--host=127.0.0.1', `--port=${port}`, ...VITE_ARGS]);
  if (!(await waitUntilReady(child, url))) {
    throw new Error(`The preview did not become ready at ${url}.`);
  }
  return { url, stop: () => stopProcess(child) };
}
