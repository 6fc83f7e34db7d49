import {getButton, getRowValue, getVisibleText} from './support/app';
import {CLOSURE_LOTS, checkNewLot} from './support/checkClosure';
import {expect, test} from './support/fixtures';
import {getCourseRow} from './support/lotEditor';

test.beforeEach(({openApp}) => openApp());

test('a correction applies on a tap, and the editor can undo it', async ({
  page,
}) => {
  await checkNewLot(page, CLOSURE_LOTS.wrongDigit);
  await expect(page.getByTestId('proposal')).toContainText(
    'close within 0.004 m and measure 3,399.73 m²',
  );
  await expect(getVisibleText(page, /^Does not close/)).toBeVisible();

  await getButton(page, 'Use 24.83 m').click();

  await expect(getRowValue(page, 'Area as corrected')).toHaveText(
    '3,399.73 m²',
  );
  await expect(
    getVisibleText(page, 'As written: N 83°13′ E, 14.83 m'),
  ).toBeVisible();

  await getButton(page, 'Back to the lot').click();
  await expect(getCourseRow(page, 'Course 3–4')).toContainText('24.83 m');
  await getButton(page, 'Undo').click();
  await expect(getCourseRow(page, 'Course 3–4')).not.toContainText('24.83 m');
});

test('a removed repeat can be restored on the same screen', async ({page}) => {
  await checkNewLot(page, CLOSURE_LOTS.repeatedCourse);
  await getButton(page, 'Remove course 4–5').click();
  await expect(getVisibleText(page, 'No other mistake found')).toBeVisible();

  await getButton(page, 'Undo the correction of course 3–4').click();

  await expect(getButton(page, 'Remove course 4–5')).toBeVisible();
});

test('an added course is not presented as a passed check', async ({page}) => {
  await checkNewLot(page, CLOSURE_LOTS.missingCourse);

  await getButton(page, 'Add as course 3–4').click();

  await expect(
    getVisibleText(page, 'The added course is computed'),
  ).toBeVisible();
  await expect(getVisibleText(page, /^Closure not checked/)).toBeVisible();
});

test('less likely changes are behind a tap', async ({page}) => {
  await checkNewLot(page, CLOSURE_LOTS.smallError);
  const proposals = page.getByTestId('proposal');
  await expect(proposals).toHaveCount(1);

  await getButton(page, /other possibilit/).click();
  await getButton(page, 'Show on the plot').first().click();

  await expect(proposals.nth(1)).toContainText('Shown on the plot');
});

for (const [lot, heading, proposalCount] of [
  [CLOSURE_LOTS.sound, 'No mistake found', 0],
  [CLOSURE_LOTS.loose, 'The gap is too small to trace', 0],
  [CLOSURE_LOTS.wrongArea, 'The area does not match', 0],
  [CLOSURE_LOTS.twoErrors, 'No single change explains it', 0],
  [CLOSURE_LOTS.ambiguous, 'Several changes fit equally well', 2],
] as const) {
  test(`says "${heading}"`, async ({page}) => {
    await checkNewLot(page, lot);

    await expect(page.getByRole('heading', {name: heading})).toBeVisible();
    await expect(page.getByTestId('proposal')).toHaveCount(proposalCount);
  });
}
