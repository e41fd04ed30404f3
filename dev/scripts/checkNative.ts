// Checks what a native build needs and what runs without the iOS and Android SDKs.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { runCommand, runScript } from './commands';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_SIZE_BYTES = 3_500_000;
const NATIVE_OUTPUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMESC_DIRECTORY,
  'hermesc',
);

type PlatformName = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
}

function runReactNativeCli(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

function isNativeLibrary(name: string): boolean {
  return readdirSync(path.join(MODULES_DIRECTORY, name)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && isNativeLibrary(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`);
    }
  }
  console.log(`Autolinking: ${libraryNames.length} libraries on both platforms.`);
}

function checkCodegen(): void {
  const outputDirectory = path.join(NATIVE_OUTPUT_DIRECTORY, 'codegen');
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  if (!filePaths.some(filePath => filePath.endsWith('NativeHeadlessTaskAndroidSpec.java'))) {
    throw new Error('Codegen did not generate the specs of src/platform/native/specs.');
  }
  console.log('Codegen: passed on both platforms.');
}

function findDevSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const relativePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  if (!relativePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js, so its paths cannot be checked.`);
  }
  return relativePaths.filter(relativePath => relativePath.startsWith(`dev${path.sep}`));
}

function checkReleaseBundle(platform: PlatformName): void {
  const bundlePath = path.join(NATIVE_OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(NATIVE_OUTPUT_DIRECTORY, platform)}`,
  ]);

  const devSources = findDevSources(sourceMapPath);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devSources.join(', ')}.`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} release bundle has ${size} bytes, above the limit of ${MAX_BUNDLE_SIZE_BYTES}.`,
    );
  }
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(
    `Release bundle for ${platform}: ${size} bytes, nothing from dev/, compiled by hermesc.`,
  );
}

runScript(async () => {
  await rm(NATIVE_OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(NATIVE_OUTPUT_DIRECTORY, { recursive: true });
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkReleaseBundle);
});
