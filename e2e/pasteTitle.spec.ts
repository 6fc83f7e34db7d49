import {readFile} from 'node:fs/promises';

import {createTitleText} from '../dev/testing/descriptionFixtures';
import {
  getButton,
  getRowValue,
  getVisibleText,
  selectSegment,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  RECTANGLE_LOT,
  createLot,
  getCourseRow,
  getLotResult,
  saveLot,
} from './support/lotEditor';
import {
  COORDINATE_TIE,
  DAMAGED_TITLE,
  SAMPLE_TIE,
  TWO_LOTS,
  confirmFlaggedRow,
  getTitleInput,
  openPasteTitle,
  pasteText,
  reviewTitle,
} from './support/pasteTitle';

test.beforeEach(({openApp}) => openApp({network: 'offline'}));

test('a title is pasted, reviewed, corrected, saved and shared', async ({
  page,
}) => {
  await reviewTitle(
    page,
    createTitleText({
      tie: SAMPLE_TIE,
      first: `thence N. 12 deg. 30' N., 20.00 m. to point 2;`,
      second: `thence N. 77 deg. 30' E., 30.50 m. to point 3;`,
      notes: 'Bearings true.',
    }),
  );
  await expect(page.getByTestId('doubtful-text')).toHaveText(
    `N. 12 deg. 30' N`,
  );
  await confirmFlaggedRow(page, 'n12-30e');
  await expect(getVisibleText(page, /^Does not close:/)).toBeVisible();

  await getButton(page, 'Next: tie point').click();
  await expect(getButton(page, /^SAMPLE-MET-24/)).toHaveCount(2);
  await expect(getVisibleText(page, 'No tie point chosen')).toBeVisible();
  await getButton(page, /^SAMPLE-MET-24/)
    .first()
    .click();
  await getButton(page, 'Use as tie point').click();
  await getButton(page, 'Use this lot').click();
  await expect(
    page.getByText(/moves the corners by up to \d+\.\d\d m/),
  ).toBeVisible();
  await getButton(page, 'Use True').click();

  await getButton(page, /^Does not close/).click();
  await getButton(page, /^Use S 77°30′ E/).click();
  await getButton(page, 'Back to the lot').click();
  await expect(getLotResult(page, 'Area')).toHaveText('610.00 m²');
  await saveLot(page);

  await getButton(page, 'Share').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Text report/).click();
  const report = await readFile(await (await download).path(), 'utf8');
  expect(report).toContain('Lot 7, Block 3, Psd-04-123456');
  expect(report).toContain('SAMPLE-MET-24');
  expect(report).toMatch(/Bearing basis: +True/);
  expect(report).toMatch(/as written: N 77°30′ E/i);
});

test('accepting replaces the courses in one undoable edit', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  await getButton(page, 'Paste title').click();
  await getTitleInput(page).fill(createTitleText({tie: ''}));
  await getButton(page, 'Review').click();
  await getButton(page, 'Replace the lot’s courses').click();
  await expect(getLotResult(page, 'Area')).toHaveText('610.00 m²');
  await getButton(page, 'Undo').click();
  await expect(getLotResult(page, 'Area')).toHaveText('600.00 m²');
  await expect(getCourseRow(page, 'Tie line')).toContainText('N 45°00′ E');
});

test('the text and its corrections survive a restart, and Clear asks first', async ({
  page,
  openApp,
}) => {
  await reviewTitle(page, DAMAGED_TITLE);
  await confirmFlaggedRow(page, 'S 77 30 E');
  await openApp();
  await openPasteTitle(page);
  await getButton(page, 'Clear').click();
  await getButton(page, 'Cancel').click();
  await expect(getTitleInput(page)).toHaveValue(DAMAGED_TITLE);
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Check 1 flagged row')).toBeVisible();
});

test('an invalid correction is refused, and kept when its sheet closes', async ({
  page,
}) => {
  const bearingInput = page.getByRole('textbox', {name: 'Bearing'});
  await reviewTitle(page, DAMAGED_TITLE);
  await getButton(page, 'Check 2 flagged rows').click();
  await bearingInput.fill('S 97 30 E');
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('A bearing must be at most 90°')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Check 2 flagged rows').click();
  await expect(bearingInput).toHaveValue('S 97 30 E');
});

test('unconfirmed typing survives leaving the review, and comes before accepting', async ({
  page,
}) => {
  const distanceInput = page.getByRole('textbox', {name: 'Distance'});
  await reviewTitle(page, createTitleText({tie: ''}));
  await getButton(page, /S 77°30′ E/).click();
  await distanceInput.fill('31.25');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Finish your correction').click();
  await expect(distanceInput).toHaveValue('31.25');
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Use this lot')).toBeVisible();
});

test('a missing course is added in the review', async ({page}) => {
  await reviewTitle(page, createTitleText({second: ''}));
  await getButton(page, 'Check 1 flagged row').click();
  await getButton(page, 'Add before').click();
  await page.getByRole('textbox', {name: 'Bearing'}).fill('S 77 30 E');
  await page.getByRole('textbox', {name: 'Distance'}).fill('30,50');
  await getButton(page, 'Add').click();
  await expect(
    getVisibleText(page, /^Closes.*area matches the title/),
  ).toBeVisible();
});

test('a closing course that the title omits is computed, and closure is not claimed', async ({
  page,
}) => {
  await reviewTitle(
    page,
    createTitleText({tie: '', last: 'thence to the point of beginning;'}),
  );
  await getButton(page, 'Check 1 flagged row').click();
  await getButton(page, 'Use as a computed course').click();
  await getButton(page, 'Use this lot').click();
  await expect(getLotResult(page, 'Area')).toHaveText('610.00 m²');
  await expect(getButton(page, /^Closure not checked/)).toBeVisible();
});

test('a text with two lots asks which one, and Back returns to the question', async ({
  page,
}) => {
  await reviewTitle(page, TWO_LOTS);
  await getButton(page, /Lot 7, Block 3/).click();
  await expect(getButton(page, 'Check 2 flagged rows')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Lot 8, Psd/).click();
  await expect(getVisibleText(page, /^Closes · Exact/)).toBeVisible();
});

test('coordinates in the text need a datum and a zone', async ({page}) => {
  await reviewTitle(page, createTitleText({tie: COORDINATE_TIE}));
  await getButton(page, 'Next: tie point').click();
  await getButton(page, /^Use the coordinates in the text/).click();
  await selectSegment(page, 'Luzon 1911');
  await expect(getButton(page, 'Use as tie point')).toBeDisabled();
  await selectSegment(page, 'III');
  await expect(getRowValue(page, 'Easting')).toHaveText(/497\s495\.895/);
  await getButton(page, 'Use as tie point').click();
  await expect(getVisibleText(page, 'Tied to MMA-1')).toBeVisible();
});

test('magnetic bearings and a doubtful area are reported', async ({page}) => {
  await reviewTitle(
    page,
    createTitleText({
      area: 'containing an area of SIX HUNDRED TEN (601) square meters.',
      notes: 'Bearings magnetic.',
    }),
  );
  await expect(getVisibleText(page, /The bearings are magnetic/)).toBeVisible();
  await getButton(page, 'Check the area').click();
  await page.getByRole('textbox', {name: 'Area on the title'}).fill('610');
  await getButton(page, 'Confirm').click();
  await expect(getVisibleText(page, /area matches the title/)).toBeVisible();
});

test('text that is too long or has no courses is refused with the cause', async ({
  page,
}) => {
  await openPasteTitle(page);
  await pasteText(page, 'x'.repeat(500_001));
  await expect(
    getVisibleText(page, /longer than 500,000 characters/),
  ).toBeVisible();
  await getTitleInput(page).fill('Deed of absolute sale');
  await getButton(page, 'Review').click();
  await expect(getVisibleText(page, /No courses were found/)).toBeVisible();
});

test('the plot follows the text as it is typed @tablet', async ({page}) => {
  await openPasteTitle(page);
  await getTitleInput(page).fill(RECTANGLE_LOT.courses.join('\n'));
  await expect(getVisibleText(page, /^Closes · Exact/)).toBeVisible();
});
