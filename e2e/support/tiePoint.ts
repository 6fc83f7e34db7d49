import type {Page} from '@playwright/test';

import {getButton, selectSegment} from './app';
import {getField} from './coordinateFields';

export async function openTiePointForm(page: Page): Promise<void> {
  await page.getByTestId('tie-point-row').click();
  await selectSegment(page, 'Type coordinates');
}

/** Fills everything but the datum. */
export async function fillTagaytayTiePoint(page: Page): Promise<void> {
  await getField(page, 'Name').fill('BLLM 5, CAD-355, Tagaytay');
  await getField(page, 'Easting').fill('497 949.094');
  await getField(page, 'Northing').fill('1 562 255.536');
  await selectSegment(page, 'III');
}

/** Ties the lot in the editor to the monument of `TAGAYTAY_LOT`. */
export async function typeTagaytayTiePoint(page: Page): Promise<void> {
  await openTiePointForm(page);
  await fillTagaytayTiePoint(page);
  await selectSegment(page, 'Luzon 1911');
  await getButton(page, 'Use as tie point').click();
}
