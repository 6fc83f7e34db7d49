import {getButton} from '../support/app';
import {
  CLOSURE_LOTS,
  checkNewLot,
  openClosureCheck,
} from '../support/checkClosure';
import {test} from '../support/fixtures';
import {createLot} from '../support/lotEditor';
import {captureScreen} from './captureScreen';

const {wrongDigit, smallError, ...otherLots} = CLOSURE_LOTS;

test.beforeEach(({openApp}) => openApp());

test('a correction', async ({page}) => {
  await checkNewLot(page, wrongDigit);
  await captureScreen(page, 'closure-wrongDigit');
  await getButton(page, 'Use 24.83 m').click();
  await captureScreen(page, 'closure-corrected');
});

test('other possibilities', async ({page}) => {
  await checkNewLot(page, smallError);
  await getButton(page, /other possibilit/).click();
  await getButton(page, 'Show on the plot').first().click();
  await captureScreen(page, 'closure-otherPossibilities');
});

test('notChecked', async ({page}) => {
  await createLot(page, {courses: ['Due North, 30', 'Due East, 40']});
  await getButton(page, 'Close the lot').click();
  await openClosureCheck(page);
  await captureScreen(page, 'closure-notChecked');
});

for (const [name, lot] of Object.entries(otherLots)) {
  test(name, async ({page}) => {
    await checkNewLot(page, lot);
    await captureScreen(page, `closure-${name}`);
  });
}
