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
  createLotOnImportedPoint,
  removeControlList,
} from './support/importPoints';
import {
  RECTANGLE_LOT,
  TAGAYTAY_LOT,
  createLot,
  getLotResult,
} from './support/lotEditor';
import {createSavedLot, getLotRows, swipeRowLeft} from './support/lotList';

const EMPTY_STATE = 'No lots yet – create one';

test.use({hasTouch: true});

test.beforeEach(({openApp}) => openApp());

test('acceptance 10: a swipe and a confirmation delete the lot', async ({
  page,
  openApp,
}) => {
  await createSavedLot(page, RECTANGLE_LOT);
  await swipeRowLeft(getLotRows(page));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete lot').click();
  await expect(getVisibleText(page, EMPTY_STATE)).toBeVisible();

  await openApp();
  await openTab(page, 'Lots');
  await expect(getVisibleText(page, EMPTY_STATE)).toBeVisible();
});

test('a lot still opens after its deletion is cancelled', async ({page}) => {
  await createSavedLot(page, RECTANGLE_LOT);
  await swipeRowLeft(getLotRows(page));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').click();
  await getLotRows(page).click();
  await expect(getLotResult(page, 'Area')).toContainText('600.00');
});

test('a failed deletion keeps the lot and says so', async ({page}) => {
  await createSavedLot(page, RECTANGLE_LOT);
  await setDatabaseFault(page, {pattern: '^DELETE FROM lots', effect: 'fail'});
  await getButton(page, 'Actions for Rectangle').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete lot').click();
  await expect(getVisibleText(page, 'The lot was not deleted')).toBeVisible();
  await expect(getLotRows(page)).toContainText('600.00 m²');
});

test('Duplicate adds a copy of the lot', async ({page}) => {
  await createSavedLot(page, RECTANGLE_LOT);
  await swipeRowLeft(getLotRows(page));
  await getButton(page, 'Duplicate').click();
  await expect(getLotRows(page)).toHaveText([
    /copy.*600\.00 m²/i,
    /^RectangleNo tie point · Today600\.00 m²Closes$/,
  ]);
});

test('a draft can be resumed, and discarded after a confirmation', async ({
  page,
}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses.slice(0, 3)});
  await getButton(page, 'Back').click();
  await expect(getLotRows(page)).toContainText('300.00 m² unreliable');
  await getButton(page, 'Resume').click();
  await expect(getLotResult(page, 'Perimeter')).toContainText('70.00');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard draft').click();
  await expect(getVisibleText(page, EMPTY_STATE)).toBeVisible();
});

test('a draft and its corners show that the tie point is gone', async ({
  page,
  openApp,
}) => {
  await createLotOnImportedPoint(page);
  await openApp();
  await removeControlList(page);
  const badge = getVisibleText(page, 'Tie point not in current dataset');

  await openTab(page, 'Lots');
  await expect(badge).toBeVisible();
  await getButton(page, 'Resume').click();
  await selectSegment(page, 'Corners');
  await expect(badge).toBeVisible();
});

test('@tablet the selected lot is previewed beside the list', async ({
  page,
}) => {
  await createSavedLot(page, RECTANGLE_LOT);
  await createSavedLot(page, TAGAYTAY_LOT);
  await expect(getRowValue(page, 'Area')).toHaveText('3,399.73 m²');
  await getLotRows(page).filter({hasText: 'Rectangle'}).click();
  await expect(getRowValue(page, 'Area')).toHaveText('600.00 m²');
  await getButton(page, 'Open lot').click();
  await expect(getLotResult(page, 'Area')).toContainText('600.00');
});
