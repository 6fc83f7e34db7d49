import type {Page} from '@playwright/test';

import {convertGridToWgs84} from '@/domain/geodesy';

import {
  getButton,
  getVisibleText,
  pressCopyButton,
  selectSegment,
} from './support/app';
import {getField} from './support/coordinateFields';
import {expect, test} from './support/fixtures';
import {TAGAYTAY_LOT, createLot} from './support/lotEditor';
import {typeTagaytayTiePoint} from './support/tiePoint';

async function openCorners(page: Page) {
  await createLot(page, TAGAYTAY_LOT);
  await typeTagaytayTiePoint(page);
  await selectSegment(page, 'Corners');
}

async function openStakeOut(page: Page) {
  await openCorners(page);
  await getButton(page, 'Stake-out').click();
}

test('corners show and copy their coordinates with the datum', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openCorners(page);
  const firstCorner = page.getByTestId('corner:1');
  await expect(firstCorner).toContainText('Luzon 1911 · Zone III');
  await expect(firstCorner).toContainText('497 089.237 m');
  await expect(firstCorner).toContainText('1 562 246.031 m');
  expect(await pressCopyButton(page, 'Copy corner 1')).toContain(
    'Datum: Luzon 1911\nZone: III\nEasting: 497089.237 m',
  );

  await page.getByRole('switch', {name: 'Show WGS84'}).click();
  await expect(firstCorner).toContainText('WGS84 (approximate)');
  expect(
    (await pressCopyButton(page, 'Copy all')).match(/^Corner 5: /gm),
  ).toHaveLength(2);
});

test('stake-out measures from the tie point or a corner', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openStakeOut(page);
  await expect(getVisibleText(page, 'Bearings from grid north')).toBeVisible();
  await expect(page.getByTestId('stake-out:1')).toHaveText(
    /S 89°22′ W.*269°22′00″.*859\.910 m/,
  );

  await selectSegment(page, 'Corner');
  await getButton(page, 'Next corner').click();
  await expect(page.getByTestId('stake-out:1')).toHaveText(
    /S 04°00′ W.*107\.000 m/,
  );
  await expect(page.getByTestId('stake-out:2')).toBeHidden();

  await getField(page, 'Station corner').fill('6');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a corner from 1 to 5',
  );
  await expect(page.getByTestId('stake-out:1')).toBeHidden();
});

test('stake-out from a GPS fix applies the datum shift and rounds to its accuracy', async ({
  page,
  openApp,
}) => {
  // 102 m south of corner 1.
  const fix = convertGridToWgs84(
    {easting: 497_089.237, northing: 1_562_144.031},
    3,
  );
  await openApp({location: `${fix.latitude},${fix.longitude}`});
  await openStakeOut(page);
  await selectSegment(page, 'From my position');

  await expect(page.getByTestId('stake-out:1')).toHaveText(/Due North.*100 m$/);
  await expect(getVisibleText(page, '±5 m · just now')).toBeVisible();
  await expect(getVisibleText(page, 'Bearings from true north')).toBeVisible();
});

for (const [location, message] of Object.entries({
  denied: 'Location permission is off',
  timeout: 'Location unavailable',
})) {
  test(`stake-out explains a location request that ends as ${location}`, async ({
    page,
    openApp,
  }) => {
    await openApp({location});
    await openStakeOut(page);
    await selectSegment(page, 'From my position');

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByTestId('stake-out:1')).toBeHidden();
  });
}
