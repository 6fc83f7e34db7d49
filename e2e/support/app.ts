import {type Locator, type Page, expect} from '@playwright/test';

import type {TabRoutes} from '@/navigation/routes';

import type {DatabaseFault} from '../../dev/services/databaseFault';
import {createDatasetAssets} from '../../scripts/assets/writeDatasetAssets';

/** Inactive tabs and covered screens stay in the document, under `aria-hidden`. */
const ON_ACTIVE_SCREEN = ':not([aria-hidden="true"] *):visible';

export async function openTab(
  page: Page,
  name: keyof TabRoutes,
): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export async function selectSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', {name, exact: true}).click();
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(ON_ACTIVE_SCREEN));
}

/** Returns the value of the `ValueRow` that has `label`. */
export function getRowValue(page: Page, label: string): Locator {
  return page.getByTestId(`value:${label}`).and(page.locator(ON_ACTIVE_SCREEN));
}

/** Presses a Copy button and returns the text, once the asynchronous write has finished. */
export async function pressCopyButton(
  page: Page,
  name: string,
): Promise<string> {
  const readClipboard = () =>
    page.evaluate(() => navigator.clipboard.readText());

  await page.evaluate(() => navigator.clipboard.writeText(''));
  await getButton(page, name).click();
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

/** Applies `fault` now and at each later launch. Null clears it. */
export async function setDatabaseFault(
  page: Page,
  fault: DatabaseFault | null,
): Promise<void> {
  const script = `globalThis.databaseFault = ${JSON.stringify(fault)}`;
  await page.addInitScript(script);
  await page.evaluate(script);
}

/** Makes the dataset file `fileText` the bundled one, from the next launch. */
export async function bundleDataset(
  page: Page,
  fileText: string,
): Promise<void> {
  for (const [fileName, body] of Object.entries(
    createDatasetAssets(fileText),
  )) {
    await page.route(`**/assets/${fileName}`, route => route.fulfill({body}));
  }
}
