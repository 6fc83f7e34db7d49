import type {Locator, Page} from '@playwright/test';

import {createTitleText} from '../../dev/testing/descriptionFixtures';
import {getButton} from './app';
import {openNewLot} from './lotEditor';

/** A tie to a monument that the sample dataset has twice, with different coordinates. */
export const SAMPLE_TIE = `Beginning at a point marked "1" on plan, being S. 40 deg. 15' W., 1,250.75 m. from SAMPLE-MET-24, Las Piñas;`;

export const COORDINATE_TIE = `Beginning at point 1, being S. 40 deg. 15' W., 1,250.75 m. from MMA-1 with coordinates 1597685.402 N and 497495.895 E;`;

/** Has one unreadable bearing and one doubtful distance. */
export const DAMAGED_TITLE = createTitleText({
  tie: SAMPLE_TIE,
  second: `thence S. 77 deg. 30' N., 30.50 m. to point 3;`,
  third: `thence S. 12 deg. 30' W., 2O.00 m. to point 4;`,
  notes: 'Bearings true.',
});

export const TWO_LOTS = `${DAMAGED_TITLE}\n\n${createTitleText({heading: 'A parcel of land (Lot 8, Psd-04-123456).'})}`;

export async function openPasteTitle(page: Page): Promise<void> {
  await openNewLot(page);
  await getButton(page, 'Paste title').first().click();
}

export function getTitleInput(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Technical description'});
}

export async function pasteText(page: Page, text: string): Promise<void> {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
}

/** Starts a new lot and pastes `text`, up to its review or the choice of a lot. */
export async function reviewTitle(page: Page, text: string): Promise<void> {
  await openPasteTitle(page);
  await pasteText(page, text);
  await getButton(page, 'Review').click();
}

/** Confirms the first flagged row, with `bearing` if one is given. */
export async function confirmFlaggedRow(
  page: Page,
  bearing?: string,
): Promise<void> {
  await getButton(page, /^Check \d+ flagged/).click();
  if (bearing) {
    await page.getByRole('textbox', {name: 'Bearing'}).fill(bearing);
  }
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Confirm').waitFor({state: 'hidden'});
}
