import {getButton, getVisibleText, setDatabaseFault} from '../support/app';
import {test} from '../support/fixtures';
import {
  bundleCoincidentPoints,
  getClusters,
  getLargestCluster,
  getPin,
  waitForMapIdle,
} from '../support/map';
import {
  bundleSearchPoints,
  getPointRows,
  typeSearchText,
} from '../support/search';
import {captureScreen} from './captureScreen';

test('map from the country to a street', async ({page, openApp}) => {
  await openApp({network: 'offline'});
  await waitForMapIdle(page);
  await captureScreen(page, 'map-country');
  for (const zoomName of ['region', 'province', 'town', 'barangay', 'street']) {
    await (await getLargestCluster(page)).click();
    await waitForMapIdle(page);
    await captureScreen(page, `map-${zoomName}`);
  }
});

test('map cards', async ({page, openApp}) => {
  await bundleSearchPoints(page);
  await openApp();
  await getButton(page, 'Locate me').click();
  await waitForMapIdle(page);
  await captureScreen(page, 'map-nearest');

  await getPointRows(page).first().click();
  await waitForMapIdle(page);
  await captureScreen(page, 'map-summary');

  await getButton(page, 'Close').click();
  await typeSearchText(page, 'bell tower');
  await getPin(page, 'Bell Tower (Old)').click();
  await waitForMapIdle(page);
  await captureScreen(page, 'map-summary-long-name');
});

test('map with points that share a position', async ({page, openApp}) => {
  await bundleCoincidentPoints(page);
  await openApp();
  await getClusters(page).click();
  await waitForMapIdle(page);
  await captureScreen(page, 'map-coincident');
});

test('map without a match', async ({page, openApp}) => {
  await openApp();
  await typeSearchText(page, 'zzz');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'map-no-match');
});

test('map that cannot read its points', async ({page, openApp}) => {
  await setDatabaseFault(page, {
    pattern: 'AS pointCount, south',
    effect: 'fail',
  });
  await openApp();
  await getVisibleText(page, 'could not be read').waitFor();
  await captureScreen(page, 'map-error');
});

for (const [name, location] of Object.entries({
  denied: 'denied',
  timeout: 'timeout',
  approximate: 'approximate',
  outside: '25.2,55.3',
})) {
  test(`map with location ${name}`, async ({page, openApp}) => {
    await openApp({location});
    await getButton(page, 'Locate me').click();
    await waitForMapIdle(page);
    await captureScreen(page, `map-location-${name}`);
  });
}
