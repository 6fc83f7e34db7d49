import type {Page} from '@playwright/test';

import {convertGridToWgs84} from '@/domain/geodesy';

import {
  getButton,
  getVisibleText,
  openTab,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  TOTAL_COUNT_TEXT,
  bundleSearchPoints,
  getPointRows,
  readPointRows,
  selectPlace,
  sortByDistance,
  typeSearchText,
} from './support/search';

function expectRows(page: Page, expectedTexts: string[]): Promise<void> {
  return expect
    .poll(() => readPointRows(page))
    .toEqual(expectedTexts.map(text => expect.stringContaining(text)));
}

test.beforeEach(({page}) => bundleSearchPoints(page));

test.describe('Search', () => {
  test.beforeEach(async ({page, openApp}) => {
    await openApp({network: 'offline'});
    await openTab(page, 'Search');
  });

  test('acceptance 2: a province and a municipality narrow the list', async ({
    page,
  }) => {
    await getButton(page, 'Province').click();
    await selectPlace(page, 'Metro Manila');
    await getButton(page, 'Municipality, All municipalities').click();
    await expect(page.getByRole('radio')).toHaveText([
      /^All of Metro Manila\s*4$/,
      /^Las Piñas\s*3$/,
      /^Makati\s*1$/,
    ]);
    await selectPlace(page, 'Las Piñas');
    await getButton(page, 'Apply').click();

    await expect(page.getByTestId('point-count')).toHaveText(
      '3 control points',
    );
    await expectRows(page, ['BLLM 1 ', 'BLLM 2 ', 'BLLM 10 ']);
  });

  test('acceptance 3: "pinas" finds Las Piñas in the municipality filter', async ({
    page,
  }) => {
    await getButton(page, 'Municipality').click();
    await page
      .getByRole('searchbox', {name: 'Search municipalities'})
      .fill('pinas');
    await page.getByRole('radio', {name: 'Las Piñas, Metro Manila'}).click();
    await getButton(page, 'Apply').click();

    await expectRows(page, [
      'Las Piñas, Metro Manila · Zone III',
      'Las Pinas',
      'Las Piñas',
    ]);
    await expect(getButton(page, 'Province: Metro Manila')).toBeVisible();
  });

  test('acceptance 3: "pinas" finds Las Piñas in the search box', async ({
    page,
  }) => {
    await typeSearchText(page, 'bllm no. 1 pinas');
    await expectRows(page, ['BLLM 1 MCadm 592-DLas Piñas']);
  });

  test('Reset clears an applied filter', async ({page}) => {
    const monumentField = page.getByRole('textbox', {name: 'Monument ID'});
    await getButton(page, 'Monument').click();
    await monumentField.fill('ma 3');
    await getButton(page, 'Apply').click();
    await expectRows(page, ['MMA-39']);

    await getButton(page, 'Monument: ma 3').click();
    await getButton(page, 'Reset').click();
    await expect(monumentField).toBeEmpty();
    await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
  });

  test('closing the sheet discards a draft', async ({page}) => {
    await getButton(page, 'Monument').click();
    await page.getByRole('textbox', {name: 'Monument ID'}).fill('bbm');
    await getButton(page, 'Close').click();

    await expect(getButton(page, 'Monument')).toBeVisible();
    await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
  });

  test('clearing the province chip clears the municipality too', async ({
    page,
  }) => {
    await getButton(page, 'Municipality').click();
    await selectPlace(page, 'Capas');
    await getButton(page, 'Apply').click();
    await expectRows(page, ['Conflicting record', 'Conflicting record']);
    await getButton(page, 'Clear province filter').click();
    await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
  });

  test('the empty state clears the filters', async ({page}) => {
    await typeSearchText(page, 'atlantis');
    await expect(
      getVisibleText(page, 'No control points match these filters'),
    ).toBeVisible();
    await getButton(page, 'Clear filters').click();
    await expect(page.getByTestId('point-count')).toHaveText(TOTAL_COUNT_TEXT);
  });

  test('scrolling loads later pages and renders only nearby rows', async ({
    page,
  }) => {
    await getPointRows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      expect((await readPointRows(page)).join()).toContain('BBM 5 ');
    }).toPass({intervals: [100]});
    expect(await getPointRows(page).count()).toBeLessThan(50);
  });

  test('a failed search can be retried', async ({page}) => {
    await setDatabaseFault(page, {pattern: 'GLOB', effect: 'fail'});
    await typeSearchText(page, 'makati');
    await expect(
      getVisibleText(page, 'The control points could not be read'),
    ).toBeVisible();
    await setDatabaseFault(page, null);
    await getButton(page, 'Retry').click();
    await expectRows(page, ['MMA-39']);
  });
});

test.describe('Nearest first', () => {
  test('orders the filtered rows by distance, from 0 m on a PRS92 monument', async ({
    page,
    openApp,
  }) => {
    const {latitude, longitude} = convertGridToWgs84(
      {easting: 503_000, northing: 1_610_000},
      3,
    );
    await openApp({location: `${latitude},${longitude}`});
    await openTab(page, 'Search');
    await typeSearchText(page, 'metro manila');
    await sortByDistance(page);

    await expectRows(page, ['Zone III0 m', 'BLLM 2 ', 'BLLM 10 ', '13.5 kmSW']);
    await expect(getVisibleText(page, /±5 m.*just now/)).toBeVisible();
  });

  test('explains a denied permission and keeps the list', async ({
    page,
    openApp,
  }) => {
    await openApp({location: 'denied'});
    await openTab(page, 'Search');
    await sortByDistance(page);

    await expect(
      getVisibleText(page, 'Location permission is off'),
    ).toBeVisible();
    await expect(getButton(page, 'Sort: Best match')).toBeVisible();
    await expect(getPointRows(page).first()).toBeVisible();
  });
});
