import type {Locator, Page} from '@playwright/test';

import {getButton} from './app';
import {type LotInput, createLot, saveLot} from './lotEditor';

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
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('The row to swipe is not visible');
  }
  const {mouse} = row.page();
  const startX = box.x + box.width - 60;
  const y = box.y + box.height / 2;
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - SWIPE_DISTANCE, y, {steps: 12});
  await mouse.up();
}
