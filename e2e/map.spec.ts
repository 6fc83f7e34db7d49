import type {Locator, Page} from '@playwright/test';

import type {AppMessage} from '@/domain/map';

import sampleDataset from '../data/sample-dataset.json';
import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  pressCopyButton,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  bundleCoincidentPoints,
  countMapPoints,
  dragMap,
  getClusters,
  getLargestCluster,
  getMapCard,
  getMapFrame,
  getPin,
  getSelectedPin,
  waitForMapIdle,
} from './support/map';
import {
  bundleSearchPoints,
  getPointRows,
  openPoint,
  selectPlace,
  typeSearchText,
} from './support/search';

function readRects(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect()),
  );
}

/** The grid labels and their pixel positions identify a view. */
async function readView(page: Page): Promise<string> {
  await waitForMapIdle(page);
  return getMapFrame(page).locator('.grid-labels').innerHTML();
}

test('acceptance 1: the first launch offline shows every bundled point on the map', async ({
  page,
  openApp,
}) => {
  await openApp({network: 'offline'});

  await expect
    .poll(() => countMapPoints(page))
    .toBe(sampleDataset.points.length);
  await expect(
    getVisibleText(page, 'Offline. Using the built-in map'),
  ).toBeVisible();
});

test('the offline app makes no request', async ({page, openApp, baseURL}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await openApp({network: 'offline'});
  await getButton(page, 'Locate me').click();
  await waitForMapIdle(page);
  await expect(getMapFrame(page).locator('img')).toHaveCount(0);
  for (const name of ['Search', 'Converter', 'Lots', 'Settings'] as const) {
    await openTab(page, name);
  }

  // The preview's own files stand for the installed app.
  const isAppFile = (url: string) =>
    url.startsWith(`${baseURL}/`) && !url.startsWith(`${baseURL}/dataset/`);
  expect(requestUrls.filter(url => !isAppFile(url))).toEqual([]);
});

test('online, tiles load and the page policy refuses any other request', async ({
  page,
  openApp,
  baseURL,
}) => {
  await openApp();

  const frame = getMapFrame(page);
  await expect(frame.locator('.leaflet-tile-loaded').first()).toBeAttached();
  const outcome = await frame.locator('body').evaluate(
    (_body, url) =>
      fetch(url).then(
        () => 'allowed',
        () => 'refused',
      ),
    `${baseURL}/`,
  );
  expect(outcome).toBe('refused');
});

test('names appear with zoom, and none overlaps another or a pin', async ({
  page,
  openApp,
}) => {
  await openApp();
  const frame = getMapFrame(page);
  await waitForMapIdle(page);
  await expect(frame.locator('.province, .city, .town')).toHaveCount(0);

  for (const nameSelector of ['.province', '.city', '.town']) {
    await (await getLargestCluster(page)).click();
    await waitForMapIdle(page);

    await expect(frame.locator(nameSelector).first()).toBeAttached();
    const labels = await readRects(frame.locator('.label'));
    const symbols = await readRects(frame.locator('.pin, .cluster'));
    const overlapping = labels.filter(label =>
      [...labels, ...symbols].some(
        other =>
          other !== label &&
          label.left + 1 < other.right &&
          other.left + 1 < label.right &&
          label.top + 1 < other.bottom &&
          other.top + 1 < label.bottom,
      ),
    );
    expect(overlapping).toEqual([]);
  }
});

test('points that share a position open a list, and each can be selected', async ({
  page,
  openApp,
}) => {
  await bundleCoincidentPoints(page);
  await openApp();

  await getClusters(page).click();
  await expect(getPointRows(page)).toHaveCount(5);
  await getPointRows(page).last().click();
  await expect(getSelectedPin(page)).toHaveAccessibleName('BBM 5, selected');

  await getButton(page, 'Close').click();
  await expect(getPointRows(page)).toHaveCount(5);
});

test('the page drops cells for a viewport that has since changed', async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForMapIdle(page);
  await dragMap(page, 40, 0);
  await waitForMapIdle(page);
  const frame = getMapFrame(page);
  const messages: AppMessage[] = [
    {type: 'setCells', viewportId: 1, cells: []},
    // Messages arrive in order, so the fix marker shows that the cells were handled.
    {type: 'setFix', fix: {latitude: 12, longitude: 122, accuracy: 5}},
  ];

  for (const message of messages) {
    await frame
      .locator('body')
      .evaluate(
        (_body, text) => postMessage(text, '*'),
        JSON.stringify(message),
      );
  }

  await expect(frame.getByRole('img', {name: 'Your position'})).toBeVisible();
  expect(await countMapPoints(page)).toBe(sampleDataset.points.length);
});

test('a failed read is shown and can be retried', async ({page, openApp}) => {
  await setDatabaseFault(page, {
    pattern: 'AS pointCount, south',
    effect: 'fail',
  });
  await openApp();
  const notice = getButton(page, /The control points could not be read/);
  await notice.waitFor();

  await setDatabaseFault(page, null);
  await notice.click();

  await expect
    .poll(() => countMapPoints(page))
    .toBe(sampleDataset.points.length);
});

test.describe('with known points', () => {
  test.beforeEach(async ({page, openApp}) => {
    await bundleSearchPoints(page);
    await openApp();
  });

  test('acceptance 2: a province and a municipality narrow the pins and the list', async ({
    page,
  }) => {
    await getButton(page, 'Province').click();
    await selectPlace(page, 'Metro Manila');
    await getButton(page, 'Municipality, All municipalities').click();
    await expect(page.getByRole('radio')).toHaveText([
      /^All/,
      /^Las Piñas/,
      /^Makati/,
    ]);
    await selectPlace(page, 'Las Piñas');
    await getButton(page, 'Apply').click();

    await expect.poll(() => countMapPoints(page)).toBe(3);
    for (const monumentId of ['BLLM 1', 'BLLM 2', 'BLLM 10']) {
      await expect(getPin(page, monumentId)).toBeInViewport();
    }
    await openTab(page, 'Search');
    await expect(getPointRows(page)).toHaveCount(3);
  });

  test('acceptance 4: a pin opens its summary and stays in view', async ({
    page,
  }) => {
    await typeSearchText(page, 'pinas');
    await getPin(page, 'BLLM 1').click();

    await expect(getMapCard(page)).toContainText('Las Piñas, Metro Manila');
    await expect(getMapCard(page)).toContainText('Zone III');
    await expect(getRowValue(page, 'Easting')).toHaveText(/^497\s495\.895 m$/);
    await expect(getRowValue(page, 'Northing')).toHaveText(
      /^1\s597\s685\.402 m$/,
    );
    await expect(getRowValue(page, 'Latitude')).toHaveText('14°26′51.19161″ N');
    await expect(getRowValue(page, 'Longitude')).toHaveText(
      '120°58′36.38868″ E',
    );
    await expect(async () => {
      const pin = await getSelectedPin(page).boundingBox();
      const card = await getMapCard(page).boundingBox();
      const isUncovered =
        pin &&
        card &&
        (pin.y + pin.height < card.y || pin.x > card.x + card.width);
      expect(isUncovered).toBe(true);
    }).toPass({timeout: 15_000});
  });

  test('the summary copies the coordinates and leads to the details', async ({
    page,
  }) => {
    await typeSearchText(page, 'MMA-39');
    await getPin(page, 'MMA-39').press('Enter');

    expect(await pressCopyButton(page, 'Copy coordinates')).toContain(
      '503000.000',
    );

    await getButton(page, 'Details').click();
    await expect(getVisibleText(page, '2nd order')).toBeVisible();
  });

  test('a tap on the map closes the summary', async ({page}) => {
    await typeSearchText(page, 'MMA-39');
    await getPin(page, 'MMA-39').click();
    await getSelectedPin(page).waitFor();

    await page.mouse.click(40, 200);

    await expect(getMapCard(page)).toBeHidden();
  });

  test('a drag that starts on a pin does not select it', async ({page}) => {
    await typeSearchText(page, 'MMA-39');
    await getPin(page, 'MMA-39').waitFor();
    await waitForMapIdle(page);

    await getPin(page, 'MMA-39').hover();
    await page.mouse.down();
    await page.mouse.move(150, 350, {steps: 5});
    await page.mouse.up();

    await waitForMapIdle(page);
    await expect(getMapCard(page)).toBeHidden();
  });

  test('tapping a cluster zooms until it splits into labelled pins', async ({
    page,
  }) => {
    await typeSearchText(page, 'tarlac');
    await expect.poll(() => countMapPoints(page)).toBe(3);
    await waitForMapIdle(page);

    await getClusters(page).click();

    await expect(getPin(page, 'BLLM 1')).toHaveCount(2);
    await expect(getMapFrame(page).getByText('BLLM 1')).toHaveCount(2);
  });

  test('a search without a match says so on the map', async ({page}) => {
    await typeSearchText(page, 'zzz');

    await expect(
      getVisibleText(page, 'No control points match these filters'),
    ).toBeVisible();
    await expect.poll(() => countMapPoints(page)).toBe(0);

    await getButton(page, 'Clear filters').click();
    await expect(getClusters(page).first()).toBeVisible();
  });

  test('Centre on map selects the point and wins over the fit to the search', async ({
    page,
  }) => {
    await openTab(page, 'Search');
    await openPoint(page, 'BLLM 1', 'Capas');

    await getButton(page, 'Centre on map').click();
    await waitForMapIdle(page);

    await expect(getMapCard(page)).toContainText(
      'Another record of this monument',
    );
    const [pin] = await readRects(getSelectedPin(page));
    expect(pin && pin.left + pin.width / 2).toBeCloseTo(195, -1);
  });

  test('the view is restored at the next launch', async ({page, openApp}) => {
    await waitForMapIdle(page);
    await (await getLargestCluster(page)).click();
    await waitForMapIdle(page);
    await dragMap(page, 60, 40);
    const expected = await readView(page);

    await openApp();

    expect(await readView(page)).toBe(expected);
  });

  test('the view and the selection return after the page process ends', async ({
    page,
  }) => {
    await typeSearchText(page, 'pinas');
    await getPin(page, 'BLLM 1').click();
    const expected = await readView(page);

    await Promise.all([
      page.waitForEvent('framedetached'),
      page.evaluate(() => dispatchEvent(new Event('terminate-map-process'))),
    ]);

    expect(await readView(page)).toBe(expected);
    await expect(getSelectedPin(page)).toHaveAccessibleName('BLLM 1, selected');
    await expect(getPin(page, 'BLLM 10')).toBeVisible();
  });
});
