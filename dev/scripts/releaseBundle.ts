import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BUNDLE_SIZE_BYTES = 3_500_000;

export type PlatformName = (typeof PLATFORMS)[number];

interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
  sizeBytes: number;
}

export function runReactNativeCli(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

export function buildReleaseBundle(platform: PlatformName, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  return { bundlePath, sourceMapPath, sizeBytes: statSync(bundlePath).size };
}
