import {getButton, getVisibleText, openTab} from './support/app';
import {expect, test} from './support/fixtures';
import {RECTANGLE_LOT, createLot, enterLot} from './support/lotEditor';
import {showLotBesideNeighbor} from './support/lotMap';
import {getMapFrame, waitForMapIdle} from './support/map';
import {bundleSearchPoints, openPoint} from './support/search';

test('the lot map draws the lot, its tie line, its monument and a neighbor named as text', async ({
  page,
  openApp,
}) => {
  const neighborName = '<b>Lot 2</b>';
  await bundleSearchPoints(page);
  await openApp();

  await showLotBesideNeighbor(page, neighborName);

  const frame = getMapFrame(page, 'Lot map');
  await expect(
    frame.getByRole('img', {name: 'Tie point BLLM 1'}),
  ).toBeInViewport();
  await expect(frame.locator('.tie-line')).toBeInViewport();
  await expect(frame.locator('.other-lot')).toHaveCount(1);
  await expect(frame.locator('.label.lot')).toHaveText(neighborName);
  await expect(getVisibleText(page, 'Approximate position')).toBeVisible();

  await getButton(page, 'Zoom to the lot').click();
  await expect(frame.locator('.corner')).toHaveCount(4);
});

test('on a small phone, a monument to the southwest stays above the scale bar', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await bundleSearchPoints(page);
  await openApp();
  await openTab(page, 'Search');
  await openPoint(page, 'BLLM 1', 'Las Piñas');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {...RECTANGLE_LOT, tieLine: 'N 65 00 E 500'});

  await getButton(page, 'Show map').click();
  await waitForMapIdle(page, 'Lot map');

  const frame = getMapFrame(page, 'Lot map');
  const monumentBottom = await frame
    .locator('.pin')
    .evaluate(element => element.getBoundingClientRect().bottom);
  const scaleBarTop = await frame
    .locator('.leaflet-control-scale')
    .evaluate(element => element.getBoundingClientRect().top);
  expect(monumentBottom).toBeLessThan(scaleBarTop);
});

test('the lot map offers to choose a missing tie point', async ({
  page,
  openApp,
}) => {
  await openApp();
  await createLot(page, RECTANGLE_LOT);

  await getButton(page, 'Show map').click();
  await getButton(page, 'Choose a tie point').first().click();

  await expect(page.getByRole('heading', {name: 'Tie point'})).toBeVisible();
});
