import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {exitWithMessage, ROOT_DIRECTORY} from './environment';

const MAX_BYTECODE_MEGABYTES = 7.5;
const BYTES_PER_MEGABYTE = 1_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__'];
const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/android');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;

function runReactNativeCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(MODULES_DIRECTORY, 'react-native/cli.js'), ...args],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8'},
  );
}

function checkAutolinking(): void {
  const config: {
    dependencies: Record<string, {platforms: {android: object | null}}>;
  } = JSON.parse(runReactNativeCli(['config']));
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'android/src')),
  );
  const unlinkedLibraries = nativeLibraries.filter(
    name => !config.dependencies[name]?.platforms.android,
  );
  if (unlinkedLibraries.length > 0) {
    exitWithMessage(
      `Native libraries are not autolinked: ${unlinkedLibraries.join(', ')}`,
    );
  }
  console.log(`Autolinked native libraries: ${nativeLibraries.length}`);
}

/** Uses the options of Gradle's release build, which leaves minification to hermesc. */
function buildBundle(): void {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runReactNativeCli([
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

function checkBundledModules(): void {
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(SOURCE_MAP_PATH, 'utf8'),
  );
  const sources = sections.flatMap(section => section.map.sources);
  const developmentModules = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      source.startsWith(path.join(ROOT_DIRECTORY, directory, path.sep)),
    ),
  );
  if (developmentModules.length > 0) {
    exitWithMessage(
      `The release bundle contains development modules:\n${developmentModules.join('\n')}`,
    );
  }
  console.log(`Bundled modules: ${sources.length}`);
}

function compileBytecode(): void {
  const hermesc =
    HERMESC_BY_PLATFORM[process.platform] ??
    exitWithMessage(`hermes-compiler has no binary for ${process.platform}`);
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', hermesc),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${BYTECODE_PATH}`,
      BUNDLE_PATH,
    ],
  );
}

function checkBytecodeSize(): void {
  const megabytes = statSync(BYTECODE_PATH).size / BYTES_PER_MEGABYTE;
  console.log(`Hermes bytecode: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    exitWithMessage(`The bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
}

checkAutolinking();
buildBundle();
checkBundledModules();
compileBytecode();
checkBytecodeSize();
