import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  pressCopyButton,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {bundleSearchPoints, getPointRows, openPoint} from './support/search';

test.beforeEach(async ({page, openApp}) => {
  await bundleSearchPoints(page);
  await openApp({network: 'offline'});
  await openTab(page, 'Search');
});

test('shows the coordinates of a Luzon 1911 point, and calls its WGS84 position approximate', async ({
  page,
}) => {
  await openPoint(page, 'BLLM 1', 'Las Piñas');

  await expect(
    page
      .getByRole('group', {name: 'Luzon 1911 coordinates'})
      .getByTestId(/^value:/),
  ).toHaveText([
    '497 495.895 m',
    '1 597 685.402 m',
    '14°26′51.19161″ N',
    '120°58′36.38868″ E',
  ]);
  await expect(
    page.getByRole('group', {name: 'WGS84 coordinates'}),
  ).toContainText(/Approximate.*14°26′45\..*120°58′41\./);
});

test('shows the optional fields and the dataset version of a PRS92 point', async ({
  page,
}) => {
  await openPoint(page, 'MMA-39', 'Makati');

  await expect(getRowValue(page, 'Elevation')).toHaveText('14.250 m');
  await expect(getRowValue(page, 'Order / class')).toHaveText('2nd order');
  await expect(getRowValue(page, 'Barangay')).toHaveText('Poblacion');
  await expect(getRowValue(page, 'Dataset version')).toHaveText('1.0.0');
  await expect(getVisibleText(page, 'Approximate')).toHaveCount(0);
});

test('warns of superseded coordinates', async ({page}) => {
  await openPoint(page, 'BLLM 2', 'Las Pinas');

  await expect(
    getVisibleText(page, 'These coordinates are superseded'),
  ).toBeInViewport();
});

test('copies the coordinates with their datum and remarks', async ({page}) => {
  await openPoint(page, 'BLLM 2', 'Las Pinas');
  const copiedText = await pressCopyButton(page, 'Copy coordinates');

  await expect(getVisibleText(page, 'Coordinates copied')).toBeVisible();
  expect(copiedText).toMatch(
    /Luzon 1911.*Northing: 1599500\.000 m.*For new data see Cad No\. 900/s,
  );
});

test('opens the other record of a monument', async ({page}) => {
  await openPoint(page, 'BLLM 1', 'Capas');
  const firstEasting = await getRowValue(page, 'Easting').innerText();
  await getButton(page, /^Another record of this monument.*1\.8 km/).click();

  await expect(getRowValue(page, 'Easting')).toHaveText(
    firstEasting.startsWith('455') ? '456 800.000 m' : '455 000.000 m',
  );
});

test('a failed check for other records can be retried', async ({page}) => {
  await setDatabaseFault(page, {pattern: 'other.rowid', effect: 'fail'});
  await openPoint(page, 'BLLM 1', 'Capas');
  const retryButton = getButton(page, /^Not checked for other records/);
  await retryButton.waitFor();
  await setDatabaseFault(page, null);
  await retryButton.click();

  await expect(
    getButton(page, /^Another record of this monument/),
  ).toBeVisible();
});

test('@tablet shows the detail beside the list', async ({page}) => {
  await openPoint(page, 'MMA-39', 'Makati');

  await expect(getRowValue(page, 'Easting')).toHaveText('503 000.000 m');
  await expect(getPointRows(page)).toBeVisible();
});

test('has its four actions in one row on a 360-point phone', async ({page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openPoint(page, 'BLLM 1', 'Las Piñas');

  const plotBox = await getButton(page, 'Plot a lot').boundingBox();
  const copyBox = await getButton(page, 'Copy coordinates').boundingBox();

  expect(copyBox).toMatchObject({y: plotBox?.y});
});

test('starts a lot that is tied to the point', async ({page}) => {
  await openPoint(page, 'MMA-39', 'Makati');
  await getButton(page, 'Plot a lot').click();

  await expect(page.getByTestId('tie-point-row')).toContainText('MMA-39');
});
