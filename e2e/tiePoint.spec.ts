import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  selectSegment,
} from './support/app';
import {getField, pasteIntoField} from './support/coordinateFields';
import {expect, test} from './support/fixtures';
import {openNewLot} from './support/lotEditor';
import {
  bundleSearchPoints,
  getPointRows,
  openPoint,
  typeSearchText,
} from './support/search';
import {
  fillTagaytayTiePoint,
  openTiePointForm,
  typeTagaytayTiePoint,
} from './support/tiePoint';

test.beforeEach(async ({page, openApp}) => {
  await bundleSearchPoints(page);
  await openApp({network: 'offline'});
});

test('the search has its own text and shows remarks before a point is used', async ({
  page,
}) => {
  await openTab(page, 'Search');
  await typeSearchText(page, 'capas');
  await openNewLot(page);
  await page.getByTestId('tie-point-row').click();
  await expect(page.getByRole('searchbox')).toBeEmpty();

  await openPoint(page, 'BLLM 2', 'Las Pi');
  await expect(
    getVisibleText(page, 'These coordinates are superseded'),
  ).toBeVisible();
  await getButton(page, 'Use as tie point').click();
  await expect(page.getByTestId('tie-point-row')).toContainText('BLLM 2');
});

test('the other record of a monument can be compared before choosing', async ({
  page,
}) => {
  await openNewLot(page);
  await page.getByTestId('tie-point-row').click();
  await typeSearchText(page, 'bllm 1 capas');
  await expect(
    getPointRows(page).filter({hasText: 'Conflicting record'}),
  ).toHaveCount(2);
  await getPointRows(page).first().click();
  const firstEasting = await getRowValue(page, 'Easting').innerText();

  await getButton(page, /^Another record of this monument/).click();
  await expect(getRowValue(page, 'Easting')).not.toHaveText(firstEasting);
});

test('a typed tie point is refused until its datum is chosen', async ({
  page,
}) => {
  await openNewLot(page);
  await openTiePointForm(page);
  await fillTagaytayTiePoint(page);
  await getButton(page, 'Use as tie point').click();
  await expect(getVisibleText(page, 'Choose the datum').first()).toBeVisible();

  await selectSegment(page, 'Luzon 1911');
  await getButton(page, 'Use as tie point').click();
  await expect(page.getByTestId('tie-point-row')).toContainText('Luzon 1911');
});

test('a half-typed tie point survives Back', async ({page}) => {
  await openNewLot(page);
  await openTiePointForm(page);
  await getField(page, 'Easting').fill('4979');
  await getButton(page, 'Back').click();
  await page.getByTestId('tie-point-row').click();

  await expect(getField(page, 'Easting')).toHaveValue('4979');
});

test('a pasted latitude and longitude switch the form and keep their datum', async ({
  page,
}) => {
  await openNewLot(page);
  await openTiePointForm(page);
  await getField(page, 'Name').fill('BLLM 1');
  await pasteIntoField(
    page,
    'Easting',
    '14°26′51.19161″ N, 120°58′36.38868″ E, Luzon 1911',
  );

  await expect(page.getByRole('radio', {name: 'Luzon 1911'})).toBeChecked();
  await expect(getRowValue(page, 'Easting')).toHaveText('497 495.895 m');
});

test('a pasted list of positions is refused', async ({page}) => {
  await openNewLot(page);
  await openTiePointForm(page);
  await pasteIntoField(page, 'Easting', 'Lat 14 Lon 121; Lat 15 Lon 122');

  await expect(page.getByRole('alert')).toContainText('several positions');
});

test('marks restored values that the lot does not use', async ({page}) => {
  await openNewLot(page);
  await typeTagaytayTiePoint(page);
  await page.getByTestId('tie-point-row').click();
  await getField(page, 'Easting').fill('498 000');
  await expect(getVisibleText(page, 'Not used yet')).toBeHidden();
  await getButton(page, 'Back').click();

  await page.getByTestId('tie-point-row').click();
  await expect(getVisibleText(page, 'Not used yet')).toBeVisible();
});
