// Checks what a native build needs and what runs without the iOS and Android SDKs.
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { runCommand, runScript } from './commands';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import {
  buildReleaseBundle,
  MAX_BUNDLE_SIZE_BYTES,
  PLATFORMS,
  runReactNativeCli,
  type PlatformName,
} from './releaseBundle';

const NATIVE_OUTPUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMESC_DIRECTORY,
  'hermesc',
);

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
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
  const { bundlePath, sourceMapPath, sizeBytes } = buildReleaseBundle(
    platform,
    NATIVE_OUTPUT_DIRECTORY,
  );
  const devSources = findDevSources(sourceMapPath);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devSources.join(', ')}.`);
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} release bundle has ${sizeBytes} bytes, above the limit of ${MAX_BUNDLE_SIZE_BYTES}.`,
    );
  }
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(
    `Release bundle for ${platform}: ${sizeBytes} bytes, nothing from dev/, compiled by hermesc.`,
  );
}

runScript(async () => {
  await rm(NATIVE_OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(NATIVE_OUTPUT_DIRECTORY, { recursive: true });
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkReleaseBundle);
});
