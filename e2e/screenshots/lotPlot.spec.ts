import {getButton} from '../support/app';
import {test} from '../support/fixtures';
import {TAGAYTAY_LOT, createLot} from '../support/lotEditor';
import {createTiedLot} from '../support/lotPlot';
import {captureScreen} from './captureScreen';

test.beforeEach(({openApp}) => openApp());

test('plot and share sheet of a tied lot', async ({page}) => {
  await createTiedLot(page, TAGAYTAY_LOT);
  await captureScreen(page, 'lot-plot-fitted');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'lot-plot-zoomed');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share-lot');
});

test('share sheet without a tie point, after a failure', async ({page}) => {
  await createLot(page, TAGAYTAY_LOT);
  await page.route('**/fonts/*', route => route.abort());
  await getButton(page, 'Share').click();
  await getButton(page, /PDF/).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'share-lot-failed');
});
