import {getButton, getVisibleText, selectSegment} from '../support/app';
import {getField, pasteIntoField} from '../support/coordinateFields';
import {test} from '../support/fixtures';
import {openNewLot} from '../support/lotEditor';
import {bundleSearchPoints, openPoint, typeSearchText} from '../support/search';
import {captureScreen} from './captureScreen';

test('tie point', async ({page, openApp}) => {
  await bundleSearchPoints(page);
  await openApp();
  await openNewLot(page);
  await page.getByTestId('tie-point-row').click();
  await typeSearchText(page, 'capas');
  await captureScreen(page, 'tie-point-search');

  await typeSearchText(page, 'no such monument');
  await getButton(page, 'Type its coordinates').waitFor();
  await captureScreen(page, 'tie-point-no-match');

  await getButton(page, 'Type its coordinates').click();
  await getButton(page, 'Use as tie point').click();
  await getVisibleText(page, 'Enter a number').first().waitFor();
  await captureScreen(page, 'tie-point-errors');

  await getField(page, 'Name').fill('GPS 2, Tagaytay');
  await pasteIntoField(page, 'Easting', 'WGS84 14.1258, 120.9824');
  await captureScreen(page, 'tie-point-typed');

  await selectSegment(page, 'Search');
  await openPoint(page, 'BLLM 1', 'Capas');
  await captureScreen(page, 'tie-point-candidate');
});
