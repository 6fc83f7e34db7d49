import {defineConfig} from 'vitest/config';

export default defineConfig({
  // Without this, Vite loads the app's PostCSS configuration from the parent directory.
  css: {postcss: {}},
  test: {testTimeout: 60_000, hookTimeout: 60_000},
});
