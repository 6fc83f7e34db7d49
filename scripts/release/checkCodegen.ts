import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';

import {listNativePackages} from './checkAutolinking';
import {runReactNative} from './runReactNative';

function readSpecName(packageName: string): string | undefined {
  const manifest = JSON.parse(
    readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
  ) as {codegenConfig?: {name: string}};
  return manifest.codegenConfig?.name;
}

/** Checks that React Native's code generator accepts the native interface of every library. */
export function checkCodegen(platform: string, outputDirectory: string): void {
  const log = runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  );

  assert(
    readdirSync(outputDirectory).length > 0,
    `Codegen wrote nothing for ${platform}`,
  );
  for (const specName of listNativePackages().map(readSpecName)) {
    assert(
      !specName || log.includes(`Processing ${specName}`),
      `Codegen skipped ${specName} on ${platform}`,
    );
  }
}
