import {
  getButton,
  getVisibleText,
  openTab,
  selectSegment,
} from '../support/app';
import {fillDms, getField, pasteIntoField} from '../support/coordinateFields';
import {test} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('converter', async ({page, openApp}) => {
  await openApp();
  await openTab(page, 'Converter');
  await captureScreen(page, 'converter-empty');

  await fillDms(page, 'Latitude', '95 00 61');
  await getVisibleText(page, 'Seconds must be below 60').waitFor();
  await captureScreen(page, 'converter-errors');

  await fillDms(page, 'Latitude', '14 34.9583');
  await fillDms(page, 'Longitude', '120 58 47.250001');
  await captureScreen(page, 'converter-long-values');

  await fillDms(page, 'Latitude', '14 34 57.5');
  await fillDms(page, 'Longitude', '120 58 47.25');
  await getButton(page, 'Convert').click();
  await captureScreen(page, 'converter-grid-result');

  await selectSegment(page, 'V');
  await getButton(page, 'Convert').click();
  await captureScreen(page, 'converter-zone-warning');

  await selectSegment(page, 'Grid → Geo');
  await getField(page, 'Easting').fill('20,412.50');
  await getField(page, 'Northing').fill('19870.25');
  await getVisibleText(page, 'local plane').waitFor();
  await captureScreen(page, 'converter-local-plane');

  await getButton(page, 'Reset').click();
  await pasteIntoField(page, 'Easting', '51 P 282054 1597977');
  await captureScreen(page, 'converter-paste-refused');
  await pasteIntoField(page, 'Easting', '14.447553225, 120.976774633');
  await captureScreen(page, 'converter-pasted');

  await selectSegment(page, 'PRS92 ↔ WGS84');
  await pasteIntoField(
    page,
    'Latitude degrees',
    'Luzon 1911 Lat 14 26 51.19161 Lon 120 58 36.38868 Height 45',
  );
  await captureScreen(page, 'converter-luzon-1911');
  await getButton(page, 'Convert').click();
  await captureScreen(page, 'converter-datum-result');
});
