import {getButton} from '../support/app';
import {test} from '../support/fixtures';
import {RECTANGLE_LOT, createLot} from '../support/lotEditor';
import {showLotBesideNeighbor} from '../support/lotMap';
import {bundleSearchPoints} from '../support/search';
import {captureScreen} from './captureScreen';

test('lot map', async ({page, openApp}) => {
  await bundleSearchPoints(page);
  await openApp();
  await showLotBesideNeighbor(page, 'Lot 2');
  await captureScreen(page, 'lot-map-tie-line');

  await getButton(page, 'Zoom to the lot').click();
  await captureScreen(page, 'lot-map-lot');
});

test('lot map without a tie point', async ({page, openApp}) => {
  await openApp();
  await createLot(page, RECTANGLE_LOT);
  await getButton(page, 'Show map').click();
  await captureScreen(page, 'lot-map-untied');
});
