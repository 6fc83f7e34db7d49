import type {Locator, Page} from '@playwright/test';

import {getButton} from './app';
import {type LotInput, createLot, saveLot} from './lotEditor';
import {dragFingers, getCenter} from './touch';

const SWIPE_DISTANCE = 200;

export function getLotRows(page: Page): Locator {
  return page.getByTestId('lot-row');
}

/** Ends on the Lots tab. */
export async function createSavedLot(page: Page, lot: LotInput): Promise<void> {
  await createLot(page, lot);
  await saveLot(page);
  await getButton(page, 'Back').click();
}

export async function swipeRowLeft(row: Locator): Promise<void> {
  const {x, y} = await getCenter(row);
  await dragFingers(row.page(), {
    from: {x: x + SWIPE_DISTANCE / 2, y},
    to: {x: x - SWIPE_DISTANCE / 2, y},
  });
}
