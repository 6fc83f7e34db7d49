import {
  getButton,
  getVisibleText,
  openTab,
  setDatabaseFault,
} from '../support/app';
import {test} from '../support/fixtures';
import {importControlList, removeControlList} from '../support/importPoints';
import {
  RECTANGLE_LOT,
  TAGAYTAY_LOT,
  createLot,
  enterLot,
  saveLot,
} from '../support/lotEditor';
import {createSavedLot, getLotRows, swipeRowLeft} from '../support/lotList';
import {openPoint} from '../support/search';
import {captureScreen} from './captureScreen';

test('lot list: loading, error and empty', async ({page, openApp}) => {
  await setDatabaseFault(page, {pattern: 'FROM lot_drafts', effect: 'block'});
  await openApp();
  await openTab(page, 'Lots');
  await captureScreen(page, 'lots-loading');
  await setDatabaseFault(page, {pattern: 'FROM lot_drafts', effect: 'fail'});
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'lots-error');
  await setDatabaseFault(page, null);
  await getButton(page, 'Retry').click();
  await getVisibleText(page, 'No lots yet').waitFor();
  await captureScreen(page, 'lots-empty');
});

test('lot list: rows and actions', async ({page, openApp}) => {
  test.slow();
  await openApp();
  await importControlList(page);
  await openTab(page, 'Search');
  await openPoint(page, 'GCP 1', 'Loon');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {
    ...RECTANGLE_LOT,
    name: 'Lot 1187-B-2-A of the subdivision plan Psd-07-000000, northern part',
  });
  await saveLot(page);

  await openApp();
  await removeControlList(page);
  await createSavedLot(page, {
    name: 'Relocation',
    courses: [...TAGAYTAY_LOT.courses.slice(0, 4), 'S 77 25 W 24.72'],
  });
  await openTab(page, 'Search');
  await openPoint(page, 'SAMPLE-MET-13', 'Las Piñas');
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {
    name: 'Lot 2',
    tieLine: 'S 40 15 W 850.25',
    courses: [
      'N 38 20 W 52.40',
      'N 21 05 W 30.15',
      'N 72 45 E 98.30',
      'S 11 10 E 86.75',
      'S 78 51 W 68.63',
    ],
  });
  await saveLot(page);

  await openApp();
  await createLot(page, {courses: ['N 20 00 E 40', 'S 70 00 E 25']});
  await getButton(page, 'Back').click();
  if (await page.getByTestId('lot-preview').isVisible()) {
    await getLotRows(page).nth(1).click();
  }
  await captureScreen(page, 'lots-list');
  await getButton(page, 'Actions for Lot 2').click();
  await captureScreen(page, 'lots-menu');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete lot').waitFor();
  await captureScreen(page, 'lots-delete');
  await getButton(page, 'Cancel').click();
  await swipeRowLeft(getLotRows(page).nth(1));
  await captureScreen(page, 'lots-swiped');
});
