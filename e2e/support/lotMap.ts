import type {Page} from '@playwright/test';

import {getButton, openTab} from './app';
import {RECTANGLE_LOT, enterLot, saveLot} from './lotEditor';
import {waitForMapIdle} from './map';
import {openPoint} from './search';

/** Saves one lot, then shows a second on the map. Both are tied to BLLM 1 of `bundleSearchPoints`. */
export async function showLotBesideNeighbor(
  page: Page,
  neighborName: string,
): Promise<void> {
  await openTab(page, 'Search');
  await openPoint(page, 'BLLM 1', 'Las Piñas');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {
    ...RECTANGLE_LOT,
    name: neighborName,
    tieLine: 'N 75 00 E 140',
  });
  await saveLot(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Plot a lot').click();
  await enterLot(page, RECTANGLE_LOT);
  await getButton(page, 'Show map').click();
  await waitForMapIdle(page, 'Lot map');
}
