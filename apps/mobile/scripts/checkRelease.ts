/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenSources, type NativeLibrary, type Platform } from './bundleRules';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist/release');
const API_BASE_URL = process.env.API_BASE_URL ?? 'https://api.aftertaste.example';
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the command's standard output. If the command fails, prints its output and exits. */
function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, error } = spawnSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, API_BASE_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (error) throw error;
  if (status !== 0) {
    console.error(`${stdout}\n${command} ${commandArguments.join(' ')} exited with ${status}.`);
    process.exit(1);
  }
  return stdout;
}

function runAutolinking(): NativeLibrary[] {
  const config = JSON.parse(runCommand('react-native', ['config'])) as {
    project: Record<Platform, object | null>;
    dependencies: Record<string, NativeLibrary>;
  };
  assert.ok(config.project.ios, 'Autolinking found no iOS project.');
  assert.ok(config.project.android, 'Autolinking found no Android project.');
  return Object.values(config.dependencies);
}

function runCodegen(): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${outputPath}`]);
}

/** Uses the options of the Xcode and Gradle builds, which leave minification to Hermes. */
function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundle(bundlePath: string, platform: Platform, nativeLibraries: NativeLibrary[]) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const entryPath = path.join(APP_DIRECTORY, 'index.js');
  assert.ok(sources.includes(entryPath), `${bundlePath}.map does not list ${entryPath}.`);
  assert.deepEqual(
    findForbiddenSources({ appDirectory: APP_DIRECTORY, platform, sources, nativeLibraries }),
    [],
    `${bundlePath} holds development tooling or a library that is not linked on ${platform}.`,
  );
  assert.ok(
    readFileSync(bundlePath, 'utf8').includes(API_BASE_URL),
    `${bundlePath} does not hold API_BASE_URL (${API_BASE_URL}).`,
  );
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const nativeLibraries = runAutolinking();
console.log(`Autolinking: ${nativeLibraries.length} libraries`);
runCodegen();
console.log('Codegen: done');

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = buildBundle(platform);
  checkBundle(bundlePath, platform, nativeLibraries);
  const megabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
