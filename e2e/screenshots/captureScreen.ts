import {type Page, test} from '@playwright/test';

/** Longer than the sheet, toast and map animations. */
const ANIMATION_DELAY_MS = 400;

/** Writes screenshots/PROJECT/NAME-light.png and NAME-dark.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A render during the switch can leave SVG colours on the previous scheme.
  await page.waitForTimeout(ANIMATION_DELAY_MS);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}-${colorScheme}.png`,
    });
  }
}
