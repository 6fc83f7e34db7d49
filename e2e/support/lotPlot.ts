import type {Locator, Page} from '@playwright/test';

import {getButton, openTab} from './app';
import {type LotInput, enterLot} from './lotEditor';
import {openPoint} from './search';

export function getPlot(page: Page): Locator {
  return page.getByRole('img', {name: /^Plot of the lot/});
}

/** Starts a lot from a point of the sample dataset and fills it, without saving. */
export async function createTiedLot(page: Page, lot: LotInput): Promise<void> {
  await openTab(page, 'Search');
  await openPoint(page, 'SAMPLE-MET-13', 'Las Piñas');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, lot);
}
