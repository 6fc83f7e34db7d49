import {readFileSync} from 'node:fs';

import {version} from '../../package.json';

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Sukat.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (filePath, versionPattern) => {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(versionPattern)];

  expect(new Set(matches.map(match => match[1]))).toEqual(new Set([version]));
});
