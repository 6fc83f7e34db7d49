import type {Page} from '@playwright/test';
import getPort from 'get-port';
import {writeFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';

import {serializeDataset} from '@/domain/dataset';

import {createDataset, createPointRecord} from '../dev/testing/generatePoints';
import {
  bundleDataset,
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  selectSegment,
  setDatabaseFault,
} from './support/app';
import {routeDatasetRequests, test} from './support/datasetServer';
import {expect} from './support/fixtures';
import {RECTANGLE_LOT, enterLot, saveLot} from './support/lotEditor';
import {countMapPoints} from './support/map';
import {getPointRows, openPoint, typeSearchText} from './support/search';
import {startUpdate} from './support/settings';

const OLD_FILE = serializeDataset(createDataset([createPointRecord()]));

/** BLLM 1 has moved, and BLLM 2 is new. */
const NEW_FILE = serializeDataset(
  createDataset(
    [
      createPointRecord({easting: 497_500}),
      createPointRecord({monumentId: 'BLLM 2', northing: 1_598_000}),
    ],
    {version: '1.1.0'},
  ),
);

function writeNewFile(): string {
  const filePath = test.info().outputPath('dataset.json');
  writeFileSync(filePath, NEW_FILE);
  return filePath;
}

async function expectOldDataset(page: Page) {
  await openTab(page, 'Settings');
  await expect(getRowValue(page, 'Version')).toHaveText('1.0.0');
  await openTab(page, 'Search');
  await expect(getVisibleText(page, /^1 control point$/)).toBeVisible();
}

async function expectFailedUpdate(page: Page, reason: string) {
  await expect(page.getByText('The update failed.')).toBeVisible({
    timeout: 30_000,
  });
  await expect(getVisibleText(page, reason)).toBeVisible();
  await expectOldDataset(page);
}

test.beforeEach(({page}) => bundleDataset(page, OLD_FILE));

test('acceptance 11: a corrupt file gives a toast and keeps the version', async ({
  page,
  openApp,
}) => {
  await openApp({update: 'corrupt'});

  await startUpdate(page);

  await expectFailedUpdate(page, 'The downloaded file was damaged');
});

test('acceptance 11: a corrupt file over HTTP gives a toast and keeps the version', async ({
  page,
  openApp,
  datasetServer,
}) => {
  datasetServer.publishFile(writeNewFile());
  await datasetServer.executeSql('UPDATE datasets SET gzip_content = $1', [
    gzipSync(NEW_FILE.replace('BLLM 2', 'BLLM 3')),
  ]);
  await openApp();

  await startUpdate(page);

  await expectFailedUpdate(page, 'The downloaded file was damaged');
});

test('a published dataset reaches the open screens, and a lot keeps its moved tie point', async ({
  page,
  openApp,
  datasetServer,
}) => {
  await openApp();
  await openTab(page, 'Search');
  await openPoint(page, 'BLLM 1', 'Las Piñas');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {...RECTANGLE_LOT, tieLine: 'Due East, 100'});
  await saveLot(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await typeSearchText(page, '');
  await openTab(page, 'Lots');
  await startUpdate(page);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();

  datasetServer.publishFile(writeNewFile());
  await startUpdate(page);

  await expect(getRowValue(page, 'Version')).toHaveText('1.1.0');
  await openTab(page, 'Map');
  await expect.poll(() => countMapPoints(page)).toBe(2);
  await openTab(page, 'Search');
  await expect(getPointRows(page)).toHaveCount(2);
  await openTab(page, 'Lots');
  await expect(
    getVisibleText(page, 'Tie point not in current dataset'),
  ).toBeVisible();
  await page.getByTestId('lot-row').click();
  await selectSegment(page, 'Corners');
  await expect(getVisibleText(page, /497\s595\.895/).first()).toBeVisible();
});

test('an update and the time of its check survive a relaunch', async ({
  page,
  openApp,
}) => {
  await openApp({update: 'good'});
  await startUpdate(page);
  await expect(
    page.getByText('Database updated to version 9.0.0'),
  ).toBeVisible();

  await openApp({update: 'good'});
  await openTab(page, 'Settings');

  await expect(getRowValue(page, 'Version')).toHaveText('9.0.0');
  await expect(getVisibleText(page, /^Last checked/)).toBeVisible();
});

test('a stalled download times out', async ({page, openApp}) => {
  await openApp({update: 'slow'});

  await startUpdate(page);

  await expectFailedUpdate(page, 'Nothing arrived for 20 seconds');
});

test('a refused connection keeps the version', async ({page, openApp}) => {
  await routeDatasetRequests(page, await getPort());
  await openApp();

  await startUpdate(page);

  await expectFailedUpdate(page, 'could not be reached');
});

test('a full disk keeps the version', async ({page, openApp}) => {
  await openApp({update: 'good'});
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO dataset_meta',
    effect: 'fail',
  });

  await startUpdate(page);

  await expectFailedUpdate(page, 'Free some storage');
});

test('Cancel stops a download', async ({page, openApp}) => {
  await openApp({update: 'slow'});
  await startUpdate(page);
  await expect(getVisibleText(page, /MB of .* MB/)).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getVisibleText(page, 'Update cancelled')).toBeVisible();
  await expectOldDataset(page);
});

test('a kill during the import keeps the version', async ({page, openApp}) => {
  await openApp({update: 'good'});
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO dataset_meta',
    effect: 'block',
  });
  await startUpdate(page);
  await expect(getVisibleText(page, '3,600 of 3,600')).toBeVisible();

  await openApp({update: 'good'});

  await expectOldDataset(page);
});
