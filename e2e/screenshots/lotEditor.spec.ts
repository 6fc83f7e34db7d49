import {
  getButton,
  openTab,
  selectSegment,
  setDatabaseFault,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  TAGAYTAY_LOT,
  createLot,
  enterLot,
  getCourseRow,
  openNewLot,
  tapKeys,
} from '../support/lotEditor';
import {getPointRows} from '../support/search';
import {captureScreen} from './captureScreen';

test.beforeEach(({openApp}) => openApp());

test('lot editor: results and tabs', async ({page}) => {
  await createLot(page, {...TAGAYTAY_LOT, declaredArea: '3,400'});
  await captureScreen(page, 'lot-editor-courses');
  await selectSegment(page, 'Details');
  await captureScreen(page, 'lot-editor-details');
  await page.getByText('Closure ratio').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lot-editor-details-end');
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO courses',
    effect: 'fail',
  });
  await getButton(page, 'Save').click();
  await captureScreen(page, 'lot-editor-save-failed');
});

test('lot editor: a tied and corrected lot', async ({page}) => {
  await openTab(page, 'Search');
  await getPointRows(page).first().click();
  await getButton(page, 'Plot a lot').click();
  await enterLot(page, {
    ...TAGAYTAY_LOT,
    courses: TAGAYTAY_LOT.courses.map(course =>
      course.replace('24.83', '14.83'),
    ),
  });
  await getButton(page, /^Does not close/).click();
  await getButton(page, /^Use /).first().click();
  await getButton(page, 'Back').click();
  await getCourseRow(page, 'Course 3–4').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lot-editor-corrected');
  await getButton(page, 'Show map').click();
  await page.getByTestId('tie-point-row').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lot-editor-tie-point');
});

test('lot editor: keypad', async ({page}) => {
  await createLot(page, TAGAYTAY_LOT);
  await getCourseRow(page, 'Course 4–5').click();
  await page.getByTestId('entry:distance').click();
  await captureScreen(page, 'lot-editor-keypad');
  await selectSegment(page, 'Azimuth');
  await tapKeys(page, ['From south']);
  await captureScreen(page, 'lot-editor-keypad-azimuth');
  await selectSegment(page, 'Bearing');
  await tapKeys(page, ['Previous field', '7', '5', 'Due N, E, S, W']);
  await captureScreen(page, 'lot-editor-keypad-error');
  await tapKeys(page, ['Course actions']);
  await captureScreen(page, 'lot-editor-course-menu');
});

test('lot editor: unreliable and unchecked lots', async ({page}) => {
  await createLot(page, {
    name: 'Lot 1482-B-3-A of the consolidation and subdivision plan',
    courses: ['N 45 10 30 E 1414.215', 'Due South, 1000', 'N 45 00 W 1100'],
  });
  await captureScreen(page, 'lot-editor-unreliable');
  await getButton(page, 'Close the lot').click();
  await captureScreen(page, 'lot-editor-computed-course');
});

test('lot editor: loading, error and empty', async ({page}) => {
  const pattern = 'WHERE lots.id';
  await setDatabaseFault(page, {pattern, effect: 'block'});
  await openNewLot(page);
  await captureScreen(page, 'lot-editor-loading');
  await setDatabaseFault(page, {pattern, effect: 'fail'});
  await captureScreen(page, 'lot-editor-error');
  await setDatabaseFault(page, null);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'lot-editor-empty');
  await getButton(page, 'Add course').click();
  await captureScreen(page, 'lot-editor-keypad-empty');
  await tapKeys(page, ['NE', ...'430', 'Next field']);
  await captureScreen(page, 'lot-editor-keypad-ambiguous');
});
