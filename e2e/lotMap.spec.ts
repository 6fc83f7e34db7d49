import {getButton, getVisibleText} from './support/app';
import {expect, test} from './support/fixtures';
import {RECTANGLE_LOT, createLot} from './support/lotEditor';
import {showLotBesideNeighbor} from './support/lotMap';
import {getMapFrame} from './support/map';
import {bundleSearchPoints} from './support/search';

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
