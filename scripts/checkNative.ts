// Checks what can be checked of both phone builds without Gradle or Xcode.
import {mkdirSync, rmSync} from 'node:fs';

import {checkAutolinking} from './release/checkAutolinking';
import {checkBundle} from './release/checkBundle';
import {checkCodegen} from './release/checkCodegen';

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/native/${platform}`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);
  checkBundle(platform, outputDirectory);
  console.log(`${platform}: autolinking, codegen and the release bundle pass`);
}
