import type {Page} from '@playwright/test';

import {MAX_COURSE_COUNT, formatCourse} from '@/domain/lot/traverse';

import {generateBoundary} from '../dev/testing/generateBoundary';
import {
  getButton,
  getVisibleText,
  openTab,
  selectSegment,
  setDatabaseFault,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  RECTANGLE_LOT,
  TAGAYTAY_LOT,
  createLot,
  enterCourse,
  enterLot,
  getCourseRow,
  getLotResult,
  openNewLot,
  saveLot,
  tapKeys,
  waitForKeypadFocus,
} from './support/lotEditor';
import {reviewTitle} from './support/pasteTitle';
import {getPointRows} from './support/search';
import {dragFingers, getCenter} from './support/touch';

const RECTANGLE_DIRECTIONS = ['North', 'East', 'South', 'West'];

/** Asserts the boundary of a lot that has no tie line and only cardinal courses. */
async function expectDirections(page: Page, directions: string[]) {
  await expect(page.getByTestId('course-row')).toHaveText(
    directions.map(name => new RegExp(`Due ${name}`)),
  );
}

async function runCourseCommand(
  page: Page,
  courseTitle: string,
  command: string,
) {
  await getCourseRow(page, courseTitle).click();
  await tapKeys(page, ['Course actions', command]);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the statements that the preview has stored, which a reload keeps. */
function readDatabaseJournal(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('sukat'));
    const commits = await getResult(
      database.transaction('database').objectStore('database').getAll(),
    );
    return commits.filter(Array.isArray).join();
  });
}

test.use({hasTouch: true});

test.beforeEach(({openApp}) => openApp());

test('acceptance 9: a tied 20 m × 30 m rectangle has 600.00 m² and is listed after saving', async ({
  page,
}) => {
  await openNewLot(page);
  await page.getByTestId('tie-point-row').click();
  await getPointRows(page).first().click();
  await getButton(page, 'Use as tie point').click();
  await enterLot(page, RECTANGLE_LOT);

  await expect(getLotResult(page, 'Area')).toHaveText('600.00 m²');
  await expect(getLotResult(page, 'Misclosure')).toHaveText('0.000 m');
  await expect(page.getByTestId('tie-point-row')).toContainText(
    'Sample tie point',
  );
  await saveLot(page);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('lot-row')).toContainText(
    /Rectangle.*600\.00 m²/,
  );
  await expect(getButton(page, /^Resume/)).toBeHidden();
});

test('computes the reference figures of a lot tied to BLLM 5, Tagaytay', async ({
  page,
}) => {
  await createLot(page, {...TAGAYTAY_LOT, declaredArea: '3,400'});
  await expect(getLotResult(page, 'Area')).toHaveText('3,399.73 m²');
  await expect(getLotResult(page, 'Perimeter')).toHaveText('276.51 m');
  await expect(getLotResult(page, 'Misclosure')).toHaveText('0.004 m');
  await expect(getVisibleText(page, '−0.27 m² vs title')).toBeVisible();

  await page.getByTestId('tie-point-row').click();
  await selectSegment(page, 'Type coordinates');
  await page.getByRole('textbox', {name: 'Name'}).fill('BLLM 5');
  await selectSegment(page, 'Luzon 1911');
  await selectSegment(page, 'III');
  await page.getByRole('textbox', {name: 'Easting'}).fill('497949.094');
  await page.getByRole('textbox', {name: 'Northing'}).fill('1562255.536');
  await getButton(page, 'Use as tie point').click();
  await selectSegment(page, 'Corners');
  await expect(page.getByTestId('corner:1')).toContainText(/497\s089\.237/);
  await expect(page.getByTestId('corner:1')).toContainText(/1\s562\s246\.031/);
});

test('takes a course in 12 taps with the plot in view at 320 × 568', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'Skip tie line']);

  for (const keyName of ['NE', ...'7510106.65', 'Next course']) {
    await expect(page.getByTestId('course-keypad')).toBeInViewport({ratio: 1});
    await tapKeys(page, [keyName]);
    expect(
      (await page.getByTestId('lot-plot').boundingBox())?.height,
    ).toBeGreaterThan(160);
  }
  await expect(page.getByRole('heading', {name: 'Course 2–3'})).toBeVisible();
  await tapKeys(page, ['Done']);
  await expect(getCourseRow(page, 'Course 1–2')).toHaveAccessibleName(
    /N 75°10′ E, 106\.65 m/,
  );
});

test('asks what the digits 4 3 0 mean', async ({page}) => {
  await openNewLot(page);
  await tapKeys(page, [
    'Add course',
    'NE',
    ...'430',
    'Next field',
    '9',
    'Done',
  ]);
  await expect(getVisibleText(page, 'Is it 4°30′ or 43°00′?')).toBeVisible();

  await tapKeys(page, ['4°30′', 'Done']);
  await expect(getCourseRow(page, 'Tie line')).toHaveAccessibleName(
    /N 04°30′ E, 9\.00 m/,
  );
});

test('repeats the previous course above the keys', async ({page}) => {
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'NE', ...'43025', 'Next course']);
  await expect(
    getVisibleText(page, 'Previous: N 43°02′ E, 5.00 m'),
  ).toBeVisible();
});

test('takes hardware keys, also after a tap on the keypad', async ({page}) => {
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'SW']);
  await waitForKeypadFocus(page);
  await page.keyboard.type('8922859.99');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('1 m\nn 4 05 30 e 107\n\n');

  await expect(getCourseRow(page, 'Tie line')).toHaveAccessibleName(
    /S 89°22′ W, 859\.91 m/,
  );
  await expect(getCourseRow(page, 'Course 1–2')).toHaveAccessibleName(
    /N 04°05′30″ E, 107\.00 m/,
  );
});

test('echoes an azimuth as a quadrant bearing and rejects an incomplete course', async ({
  page,
}) => {
  await openNewLot(page);
  await getButton(page, 'Add course').click();
  await selectSegment(page, 'Azimuth');
  await tapKeys(page, [...'13530']);
  await expect(getVisibleText(page, 'From north = S 44°30′ E')).toBeVisible();
  await tapKeys(page, ['From south']);
  await expect(getVisibleText(page, 'From south = N 44°30′ W')).toBeVisible();
  await tapKeys(page, ['Done']);
  await expect(getVisibleText(page, 'Enter the distance')).toBeVisible();
});

test('reorders by drag, and undoes and redoes it', async ({page}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses});
  await getCourseRow(page, 'Course 4–1').scrollIntoViewIfNeeded();
  const handles = page.getByTestId('drag-handle');
  const to = await getCenter(handles.nth(2));
  await dragFingers(page, {from: await getCenter(handles.first()), to});

  await expectDirections(page, ['East', 'South', 'North', 'West']);
  await getButton(page, 'Undo').click();
  await expectDirections(page, RECTANGLE_DIRECTIONS);
  await getButton(page, 'Redo').click();
  await expectDirections(page, ['East', 'South', 'North', 'West']);
});

test('reverses, deletes and inserts a course', async ({page}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses});
  await runCourseCommand(page, 'Course 1–2', 'Reverse direction');
  await runCourseCommand(page, 'Course 2–3', 'Delete');
  await runCourseCommand(page, 'Course 1–2', 'Insert after');
  await enterCourse(page, 'Due North, 5');
  await tapKeys(page, ['Done']);
  await expectDirections(page, ['South', 'North', 'South', 'West']);
});

test('a computed closing course follows later edits', async ({page}) => {
  await createLot(page, {courses: ['Due North, 30', 'Due East, 10']});
  await getButton(page, 'Close the lot').click();
  await getCourseRow(page, 'Course 2–3').click();
  await page.getByTestId('entry:distance').click();
  await tapKeys(page, ['4', '0', 'Done']);

  await expect(getLotResult(page, 'Perimeter')).toHaveText('120.00 m');
  await expect(getButton(page, 'Closure not checked')).toBeVisible();
});

test('shows a chosen tab without scrolling at 320 × 568', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await createLot(page, TAGAYTAY_LOT);
  await selectSegment(page, 'Details');
  await expect(page.getByLabel('Lot name')).toBeInViewport({ratio: 1});
});

test('restores a half-typed course after a reload', async ({page, openApp}) => {
  await createLot(page, {courses: ['Due North, 20']});
  await tapKeys(page, ['Add course', 'NE', ...'751']);
  await expect(page.getByTestId('entry:minutes')).toContainText('1');
  await expect.poll(() => readDatabaseJournal(page)).toContain('"minutes":"1"');

  await openApp();
  await openTab(page, 'Lots');
  await getButton(page, /^Resume/).click();
  await tapKeys(page, [...'09', 'Done']);
  await expect(page.getByTestId('course-row')).toHaveText([
    /Due North20\.00 m/,
    /N 75°10′ E9\.00 m/,
  ]);
});

test('keeps a draft after Back, but none for an untouched lot', async ({
  page,
}) => {
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'Back']);
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'SE', '7', 'Back']);

  await expect(getButton(page, /^Resume/)).toHaveCount(1);
  await getButton(page, /^Resume/).click();
  await expect(page.getByTestId('entry:degrees')).toContainText('7');
});

test('a failed save keeps the editor and names the cause', async ({page}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses});
  await setDatabaseFault(page, {
    pattern: 'INSERT INTO courses',
    effect: 'fail',
  });
  await getButton(page, 'Save').click();
  await expect(
    getVisibleText(page, /Not saved.*storage is full/),
  ).toBeVisible();
  await expectDirections(page, RECTANGLE_DIRECTIONS);

  await setDatabaseFault(page, null);
  await saveLot(page);
});

test('refuses a course past the limit', async ({page}) => {
  await reviewTitle(
    page,
    generateBoundary(MAX_COURSE_COUNT)
      .map(course => `thence ${formatCourse(course)};`)
      .join('\n'),
  );
  await getButton(page, 'Use this lot').click();
  await getButton(page, 'Add course').click();
  await expect(
    getVisibleText(page, 'A lot can have at most 5,000 courses'),
  ).toBeVisible();
  await expect(page.getByTestId('course-keypad')).toBeHidden();
});

test('@tablet keeps the courses beside the plot while one is typed', async ({
  page,
}) => {
  await createLot(page, {courses: RECTANGLE_LOT.courses});
  await runCourseCommand(page, 'Course 1–2', 'Insert before');
  await tapKeys(page, ['Due N, E, S, W', 'Due West', '5']);
  await expect(getLotResult(page, 'Perimeter')).toHaveText('105.00 m');

  await getCourseRow(page, 'Course 2–3').click();
  await expectDirections(page, ['West', ...RECTANGLE_DIRECTIONS]);
  await expect(page.getByTestId('entry:distance')).toContainText('30.00');
});
