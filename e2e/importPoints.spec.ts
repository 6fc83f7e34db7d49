import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  selectSegment,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  BARE_CONTROL_LIST,
  CONTROL_LIST,
  chooseCsvFile,
  createLotOnImportedPoint,
  importControlList,
  openPointImport,
  removeControlList,
} from './support/importPoints';
import {saveLot} from './support/lotEditor';
import {getLotRows} from './support/lotList';
import {getPointRows} from './support/search';

test.beforeEach(({openApp}) => openApp({network: 'offline'}));

test('the review lists refused rows and stores nothing', async ({page}) => {
  await openPointImport(page);
  await chooseCsvFile(page, CONTROL_LIST);
  await expect(getVisibleText(page, '3 rows read, 1 refused')).toBeVisible();
  await expect(getVisibleText(page, 'Line 5 · GCP 3')).toBeVisible();
  await expect(getVisibleText(page, 'local plane')).toBeVisible();
  await expect(getRowValue(page, 'Easting')).toHaveText('586 964.730 m');

  await getButton(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(getPointRows(page).first()).toContainText('SAMPLE');
});

test('a file imported twice replaces the sample with one row per point', async ({
  page,
}) => {
  await importControlList(page);
  await importControlList(page);
  await openTab(page, 'Search');
  await expect(getPointRows(page)).toHaveText([
    /GCP 1.*My point/,
    /GCP 2.*My point/,
  ]);
});

test('removing the imported file restores the sample', async ({page}) => {
  await importControlList(page);
  await openTab(page, 'Search');
  await expect(getPointRows(page)).toHaveCount(2);

  await removeControlList(page);
  await openTab(page, 'Search');
  await expect(getPointRows(page).first()).toContainText('SAMPLE');
});

test('a lot gets the badge when the file of its tie point is removed', async ({
  page,
  openApp,
}) => {
  await createLotOnImportedPoint(page);
  await saveLot(page);

  await openApp();
  await openTab(page, 'Lots');
  await expect(getLotRows(page)).toHaveText(/GCP 1, Loon.*Closes$/);
  await removeControlList(page);
  await openTab(page, 'Lots');
  await expect(getLotRows(page)).toContainText(
    'Tie point not in current dataset',
  );
});

test('asks for everything that the file does not state', async ({page}) => {
  await openPointImport(page);
  await chooseCsvFile(page, BARE_CONTROL_LIST);
  await page.getByRole('textbox', {name: 'Municipality'}).fill('loon');
  await page.getByRole('textbox', {name: 'Province'}).fill('boh');
  await getButton(page, 'Bohol').click();
  await selectSegment(page, 'IV');
  await expect(getButton(page, 'Check rows')).toBeDisabled();

  await selectSegment(page, 'Luzon 1911');
  await getButton(page, 'Check rows').click();
  await expect(getRowValue(page, 'Datum and zone')).toHaveText(
    'Luzon 1911 · Zone IV',
  );
  await expect(getVisibleText(page, 'Loon, Bohol')).toBeVisible();
});

test('says how to save a file that is not UTF-8', async ({page}) => {
  await openPointImport(page);
  await chooseCsvFile(
    page,
    Buffer.from(`Las Piñas\n${CONTROL_LIST}`, 'latin1'),
  );
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('a failed import can be retried', async ({page}) => {
  await openPointImport(page);
  await chooseCsvFile(page, CONTROL_LIST);
  await setDatabaseFault(page, {
    pattern: '^INSERT INTO imported_file_points',
    effect: 'fail',
  });
  await getButton(page, 'Import 2 points').click();
  await expect(page.getByRole('alert')).toContainText('not stored');

  await setDatabaseFault(page, null);
  await getButton(page, 'Import 2 points').click();
  await expect(getVisibleText(page, '2 control points imported')).toBeVisible();
});

test('a cancelled import stores nothing', async ({page}) => {
  await openPointImport(page);
  await chooseCsvFile(page, CONTROL_LIST);
  await setDatabaseFault(page, {
    pattern: '^INSERT INTO imported_file_points',
    effect: 'block',
  });
  await getButton(page, 'Import 2 points').click();
  await getButton(page, 'Cancel').click();
  await setDatabaseFault(page, null);
  await expect(getVisibleText(page, 'Import cancelled')).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(getPointRows(page).first()).toContainText('SAMPLE');
});
