import {convertGridToWgs84} from '@/domain/geodesy';

import {getButton, openTab} from './support/app';
import {expect, test} from './support/fixtures';
import {getMapCard, getMapFrame, getPin, waitForMapIdle} from './support/map';
import {bundleSearchPoints, getPointRows} from './support/search';

test.beforeEach(({page}) => bundleSearchPoints(page));

test('acceptance 12: a denied permission is explained, and the app keeps working', async ({
  page,
  openApp,
}) => {
  await openApp({location: 'denied'});

  await getButton(page, 'Locate me').click();

  await expect(page.getByRole('alert')).toContainText(
    'Location permission is off',
  );
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await openTab(page, 'Search');
  await expect(getPointRows(page).first()).toBeVisible();
});

for (const [location, expected] of Object.entries({
  timeout: 'Location unavailable',
  approximate: 'Your position is only approximate',
  '25.2,55.3': 'You are outside the Philippines',
})) {
  test(`the location "${location}" reads "${expected}"`, async ({
    page,
    openApp,
  }) => {
    await openApp({location});

    await getButton(page, 'Locate me').click();

    await expect(page.getByRole('alert')).toContainText(expected);
  });
}

test('a fix is drawn with its accuracy and lists the nearest points', async ({
  page,
  openApp,
}) => {
  await openApp();

  await getButton(page, 'Locate me').click();

  await expect(
    getMapFrame(page).getByRole('img', {name: 'Your position'}),
  ).toBeInViewport();
  await expect(getMapFrame(page).locator('.accuracy-circle')).toBeInViewport();
  await expect(getMapCard(page)).toContainText('GPS ±5 m · just now');
  await expect(getPointRows(page)).toContainText([
    /BLLM 1 .*160 mNE/,
    /BLLM 10 .*545 mN/,
    /BLLM 2 .*1\.9 kmN/,
  ]);

  await getPointRows(page).first().click();
  await expect(getMapCard(page)).toContainText('160 m NE from you');
});

test('the fix marker stays at the centre of its accuracy circle after a zoom', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getButton(page, 'Locate me').click();
  await getPin(page, 'BLLM 1').waitFor();
  await waitForMapIdle(page);

  await page.mouse.dblclick(140, 260);
  await waitForMapIdle(page);

  const [circleCenter = [], markerCenter] = await getMapFrame(page)
    .locator('.accuracy-circle, .fix')
    .evaluateAll(elements =>
      elements
        .map(element => element.getBoundingClientRect())
        .map(({x, y, width, height}) => [x + width / 2, y + height / 2]),
    );
  expect(markerCenter).toEqual(
    circleCenter.map(pixels => expect.closeTo(pixels, -0.5)),
  );
});

test('the map frames the fix while the side card opens @tablet', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({width: 820, height: 1180});
  await openApp();
  await waitForMapIdle(page);

  await getButton(page, 'Locate me').click();
  await waitForMapIdle(page);

  await expect(getPin(page, 'BLLM 1')).toBeInViewport();
});

test('a fix on a PRS92 monument reads 0 m', async ({page, openApp}) => {
  const {latitude, longitude} = convertGridToWgs84(
    {easting: 503_000, northing: 1_610_000},
    3,
  );
  await openApp({location: `${latitude},${longitude}`});

  await getButton(page, 'Locate me').click();
  await getPointRows(page).first().click();

  await expect(getMapCard(page)).toContainText('MMA-39');
  await expect(
    getMapCard(page).getByText('0 m from you', {exact: true}),
  ).toBeVisible();
});
