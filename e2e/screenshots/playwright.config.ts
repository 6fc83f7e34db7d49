import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';
import type {PreviewOptions} from '../support/fixtures';

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../build/e2e',
  projects: [
    {
      name: 'phone-320',
      use: {
        viewport: {width: 320, height: 568},
        deviceScaleFactor: 2,
        textScale: 1.3,
      },
    },
    {
      name: 'phone-390',
      use: {viewport: {width: 390, height: 844}, deviceScaleFactor: 2},
    },
    {name: 'phone-landscape', use: {viewport: {width: 844, height: 369}}},
    {name: 'tablet-portrait', use: {viewport: {width: 768, height: 1024}}},
    {name: 'tablet-landscape', use: {viewport: {width: 1180, height: 820}}},
  ],
});
