import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {runReactNative} from './runReactNative';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const PREVIEW_ONLY_DIRECTORIES = [
  'dev',
  'node_modules/react-native-web',
  'node_modules/sql.js',
];

/** Builds the release bundle and its Hermes bytecode, and checks what went into them. */
export function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = `${outputDirectory}/index.bundle`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // As the Gradle and Xcode builds do: the cache key omits Babel's configuration.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  // A bundle built while another Metro runs succeeds, but has no styles.
  assert(
    /rootVariables"?: ?\{[^}]*--color-/.test(readFileSync(bundlePath, 'utf8')),
    `${bundlePath} has no NativeWind styles`,
  );

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const previewSources = sources.filter(source =>
    PREVIEW_ONLY_DIRECTORIES.some(directory =>
      source.startsWith(`${process.cwd()}/${directory}/`),
    ),
  );
  assert.deepEqual(
    previewSources,
    [],
    `${bundlePath} contains ${previewSources.join(', ')}`,
  );

  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
}
