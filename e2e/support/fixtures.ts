import {test as baseTest, expect} from '@playwright/test';

export interface PreviewOptions {
  /** The system text size, where 1 is the default. */
  textScale: number;
}

interface PreviewFixtures {
  /** Launches the preview with URL `parameters`, such as `{network: 'offline'}`, and waits for its tabs. */
  openApp: (parameters?: Record<string, string>) => Promise<void>;
}

const LAUNCH_TIMEOUT_MS = 90_000;

/** Each test starts from a fresh install, and fails on an uncaught error in the page. */
export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  textScale: [1, {option: true}],

  page: async ({page}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: async ({page, textScale}, provide) => {
    await provide(async parameters => {
      const query = new URLSearchParams({
        textScale: String(textScale),
        ...parameters,
      });
      await page.goto(`/?${query}`);
      await page.getByRole('tablist').waitFor({timeout: LAUNCH_TIMEOUT_MS});
    });
  },
});

export {expect};
