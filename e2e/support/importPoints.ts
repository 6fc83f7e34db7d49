import {type Page, expect} from '@playwright/test';

import {getButton, openTab} from './app';
import {RECTANGLE_LOT, enterLot} from './lotEditor';
import {openPoint} from './search';

export const CONTROL_LIST_NAME = 'bohol-control.csv';

/** Line 5 is invalid. */
export const CONTROL_LIST = `Project control;;;;;;;
Station;Northing;Easting;Zone;Datum;Province;Town;Observer
GCP 1;1083500,500;586964,730;IV;PRS92;BOHOL;LOON;
GCP 2;1083720,125;587101,250;IV;PRS92;BOHOL;LOON;
GCP 3;20000;20000;IV;PRS92;BOHOL;LOON;
`;

export const BARE_CONTROL_LIST = 'Point,N,E\nGCP 9,1083500.5,586964.73\n';

export async function openPointImport(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Import a CSV file/).click();
}

export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
  name = CONTROL_LIST_NAME,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a CSV file').click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}

/** Imports `CONTROL_LIST`, and ends in Settings. */
export async function importControlList(page: Page): Promise<void> {
  await openPointImport(page);
  await chooseCsvFile(page, CONTROL_LIST);
  await getButton(page, 'Import 2 points').click();
  await expect(getButton(page, `Remove ${CONTROL_LIST_NAME}`)).toBeVisible();
}

/** Imports `CONTROL_LIST` and ties a rectangle to GCP 1, without saving. */
export async function createLotOnImportedPoint(page: Page): Promise<void> {
  await importControlList(page);
  await openTab(page, 'Search');
  await openPoint(page, 'GCP 1', 'Loon');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, RECTANGLE_LOT);
}

export async function removeControlList(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, `Remove ${CONTROL_LIST_NAME}`).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Points removed')).toBeVisible();
}
