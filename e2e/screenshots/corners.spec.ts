import {getButton, selectSegment} from '../support/app';
import {test} from '../support/fixtures';
import {TAGAYTAY_LOT, createLot} from '../support/lotEditor';
import {typeTagaytayTiePoint} from '../support/tiePoint';
import {captureScreen} from './captureScreen';

test('corners and stake-out', async ({page, openApp}) => {
  await openApp({location: '14.1256,120.9746'});
  await createLot(page, TAGAYTAY_LOT);
  await selectSegment(page, 'Corners');
  await captureScreen(page, 'corners-no-tie-point');

  await selectSegment(page, 'Courses');
  await typeTagaytayTiePoint(page);
  await selectSegment(page, 'Corners');
  await captureScreen(page, 'corners');
  await page.getByRole('switch', {name: 'Show WGS84'}).click();
  await page.getByTestId('corner:1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'corners-wgs84');

  await getButton(page, 'Stake-out').click();
  await captureScreen(page, 'stake-out-tie-point');
  await selectSegment(page, 'Corner');
  await captureScreen(page, 'stake-out-corner');
  await selectSegment(page, 'From my position');
  await captureScreen(page, 'stake-out-position');
});
