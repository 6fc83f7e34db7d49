import assert from 'node:assert/strict';
import {existsSync, readFileSync, readdirSync} from 'node:fs';

import {runReactNative} from './runReactNative';

interface LockFile {
  packages: Record<string, {dev?: boolean}>;
}

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

/** Lists the installed production packages that have native code, peers and transitive ones included. */
export function listNativePackages(): string[] {
  const {packages} = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ) as LockFile;

  return Object.entries(packages)
    .filter(
      ([directory, {dev}]) =>
        !dev &&
        existsSync(directory) &&
        readdirSync(directory).some(name => name.endsWith('.podspec')),
    )
    .map(([directory]) => directory.replace(/^node_modules\//, ''))
    .filter(name => name !== 'react-native');
}

/** Autolinking sees only direct dependencies. A missed one bundles, then crashes at launch. */
export function checkAutolinking(platform: string): void {
  const {dependencies} = JSON.parse(
    runReactNative('config'),
  ) as AutolinkingConfig;

  for (const name of listNativePackages()) {
    assert(
      dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`,
    );
  }
}
