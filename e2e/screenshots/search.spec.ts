import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  setDatabaseFault,
} from '../support/app';
import {test} from '../support/fixtures';
import {importControlList, removeControlList} from '../support/importPoints';
import {waitForMapIdle} from '../support/map';
import {
  bundleSearchPoints,
  getPointRows,
  openPoint,
  selectPlace,
  sortByDistance,
  typeSearchText,
} from '../support/search';
import {captureScreen} from './captureScreen';

test.beforeEach(({page}) => bundleSearchPoints(page));

test('first launch', async ({page, textScale}) => {
  const pattern = 'INSERT INTO dataset_meta';
  await setDatabaseFault(page, {pattern, effect: 'block'});
  await page.goto(`/?textScale=${textScale}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'launch-progress');
  await setDatabaseFault(page, {pattern, effect: 'fail'});
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'launch-error');
});

test('failed upgrade', async ({page, openApp}) => {
  await openApp();
  await bundleSearchPoints(page, '2.0.0');
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO dataset_meta',
    effect: 'fail',
  });
  await openApp();
  await page.getByText('Control points not updated').waitFor();
  await captureScreen(page, 'launch-upgrade-failed');
});

test('imported point', async ({page, openApp}) => {
  await openApp();
  await importControlList(page);
  await openTab(page, 'Search');
  await openPoint(page, 'GCP 1', 'Loon');
  await getRowValue(page, 'Easting').waitFor();
  await captureScreen(page, 'point-imported');
  await getButton(page, 'Centre on map').click();
  await waitForMapIdle(page);
  await captureScreen(page, 'point-imported-summary');
  await getButton(page, 'Plot a lot').click();
  await page.getByTestId('tie-point-row').click();
  await openPoint(page, 'GCP 1', 'Loon');
  await captureScreen(page, 'point-imported-tie-point');
});

test('removed point', async ({page, openApp}) => {
  test.skip(
    !test.info().project.name.startsWith('tablet'),
    'Only a tablet keeps the detail open while Settings is used',
  );
  await openApp();
  await importControlList(page);
  await openTab(page, 'Search');
  await openPoint(page, 'GCP 1', 'Loon');
  await removeControlList(page);
  await openTab(page, 'Search');
  await getVisibleText(page, 'This point is no longer listed').waitFor();
  await captureScreen(page, 'point-removed');
});

test('search states', async ({page, openApp}) => {
  const pattern = 'AS match_rank';
  await setDatabaseFault(page, {pattern, effect: 'block'});
  await openApp({location: 'denied'});
  await openTab(page, 'Search');
  await captureScreen(page, 'search-loading');
  await setDatabaseFault(page, {pattern, effect: 'fail'});
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'search-error');

  await setDatabaseFault(page, null);
  await getButton(page, 'Retry').click();
  await getPointRows(page).first().waitFor();
  await captureScreen(page, 'search-list');
  await typeSearchText(page, 'atlantis');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'search-empty');
  await typeSearchText(page, 'tarlac');
  await captureScreen(page, 'search-warnings');
  await sortByDistance(page);
  await getVisibleText(page, 'Location permission is off').waitFor();
  await captureScreen(page, 'search-location-denied');
});

test('filters and sorting', async ({page, openApp}) => {
  await openApp();
  await openTab(page, 'Search');
  await getButton(page, 'Province').click();
  await captureScreen(page, 'filter-provinces');
  await getButton(page, 'Back to filters').click();
  await getButton(page, 'Municipality, All municipalities').click();
  await captureScreen(page, 'filter-municipalities');
  await page
    .getByRole('searchbox', {name: 'Search municipalities'})
    .fill('atlantis');
  await captureScreen(page, 'filter-no-match');
  await selectPlace(page, 'Las Piñas');
  await captureScreen(page, 'filter-form');
  await getButton(page, 'Apply').click();

  await getButton(page, 'Sort: Best match').click();
  await captureScreen(page, 'search-sort');
  await getButton(page, /^Nearest first/).click();
  await getButton(page, 'Sort: Nearest first').waitFor();
  await captureScreen(page, 'search-nearest');
});

for (const [state, monumentId, municipality] of [
  ['luzon-1911', 'BLLM 1', 'Las Piñas'],
  ['prs92', 'MMA-39', 'Makati'],
  ['superseded', 'BLLM 2', 'Las Pinas'],
  ['conflict', 'BLLM 1', 'Capas'],
  ['long-names', 'Triangulation', 'Santa Ignacia'],
] as const) {
  test(`point detail: ${state}`, async ({page, openApp}) => {
    await openApp();
    await openTab(page, 'Search');
    await openPoint(page, monumentId, municipality);
    await getRowValue(page, 'Easting').waitFor();
    await captureScreen(page, `point-${state}`);
    await getRowValue(page, 'Dataset version').scrollIntoViewIfNeeded();
    await captureScreen(page, `point-${state}-record`);
  });
}
