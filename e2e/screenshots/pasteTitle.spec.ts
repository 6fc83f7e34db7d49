import {createTitleText} from '../../dev/testing/descriptionFixtures';
import {getButton, selectSegment, setDatabaseFault} from '../support/app';
import {test} from '../support/fixtures';
import {
  COORDINATE_TIE,
  TWO_LOTS,
  confirmFlaggedRow,
  getTitleInput,
  openPasteTitle,
  reviewTitle,
} from '../support/pasteTitle';
import {captureScreen} from './captureScreen';

test.beforeEach(({openApp}) => openApp());

test('paste title: text, lots and corrections', async ({page}) => {
  await openPasteTitle(page);
  await captureScreen(page, 'paste-empty');
  await getTitleInput(page).fill('Deed of absolute sale');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'paste-error');
  await getTitleInput(page).fill(createTitleText());
  await captureScreen(page, 'paste-text');
  await getTitleInput(page).fill(TWO_LOTS);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'paste-lots');
  await getButton(page, /Lot 7, Block 3/).click();
  await captureScreen(page, 'paste-flagged');
  await getButton(page, /^Check 2/).click();
  await captureScreen(page, 'paste-course');
  await getButton(page, 'Close').click();
  await confirmFlaggedRow(page, 'S 77 30 E');
  await confirmFlaggedRow(page);
  await captureScreen(page, 'paste-corrected');
  await getButton(page, 'Next: tie point').click();
  await captureScreen(page, 'paste-suggestions');
  await getButton(page, /^SAMPLE-MET-24/)
    .first()
    .click();
  await captureScreen(page, 'paste-monument');
  await getButton(page, 'Use as tie point').click();
  await getButton(page, 'Use this lot').click();
  await captureScreen(page, 'paste-true-bearings');
});

test('paste title: tie legs and a computed course', async ({page}) => {
  await reviewTitle(
    page,
    createTitleText({
      tie: 'Beginning at BBM 4; thence due South, 400.00 m. to station A; thence due West, 300.00 m. to point 1;',
      last: 'thence to the point of beginning;',
    }),
  );
  await captureScreen(page, 'paste-tie-legs');
  await confirmFlaggedRow(page);
  await getButton(page, 'Check 1 flagged row').click();
  await getButton(page, 'Use as a computed course').click();
  await captureScreen(page, 'paste-computed');
});

test('paste title: notices and coordinates', async ({page}) => {
  await reviewTitle(
    page,
    createTitleText({
      tie: `${COORDINATE_TIE} and N. 10 deg. 00' E., 90.00 m. from Fire Hydrant No. 12, City of Las Piñas;`,
      area: 'containing an area of SIX HUNDRED TEN (601) square meters.',
      notes: 'Bearings magnetic.',
    }),
  );
  await captureScreen(page, 'paste-notices');
  await getButton(page, 'Check the area').click();
  await captureScreen(page, 'paste-area');
  await getButton(page, 'Confirm').click();
  await setDatabaseFault(page, {pattern: 'monument_key IN', effect: 'fail'});
  await getButton(page, 'Next: tie point').click();
  await captureScreen(page, 'paste-ties');
  await getButton(page, /^Use the coordinates/).click();
  await selectSegment(page, 'PRS92');
  await selectSegment(page, 'III');
  await captureScreen(page, 'paste-coordinates');
});
