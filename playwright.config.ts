import {defineConfig} from '@playwright/test';

import {CHROMIUM_LAUNCH_OPTIONS} from './e2e/support/chromium';

// Not the port of `npm run dev`, whose preview may bundle another dataset.
const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    locale: 'en-PH',
    timezoneId: 'Asia/Manila',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@tablet/,
      use: {viewport: {width: 390, height: 844}},
    },
    {
      name: 'tablet',
      grep: /acceptance \d+:|@tablet/,
      use: {viewport: {width: 1180, height: 820}},
    },
  ],
  webServer: {
    command: 'npm run preview',
    cwd: __dirname,
    env: {NODE_ENV: 'production', PREVIEW_PORT: port, DATASET_FILE: ''},
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
