import {getButton, getRowValue, openTab} from './support/app';
import {fillDms} from './support/coordinateFields';
import {expect, test} from './support/fixtures';
import {getCourseRow, openNewLot, tapKeys} from './support/lotEditor';

/** Wide enough for two panes. */
const LANDSCAPE_VIEWPORT = {width: 844, height: 390};

test.beforeEach(({openApp}) => openApp());

test('rotation keeps a conversion', async ({page}) => {
  await openTab(page, 'Converter');
  await fillDms(page, 'Latitude', '14 35 00');
  await fillDms(page, 'Longitude', '121 00 00');
  await getButton(page, 'Convert').click();

  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect(getRowValue(page, 'Easting')).toHaveText('500 000.000 m');
});

test('rotation keeps an incomplete course', async ({page}) => {
  await openNewLot(page);
  await tapKeys(page, ['Add course', 'NE', '7', '5']);

  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await tapKeys(page, ['1', '0', '2', '5', 'Done']);

  await expect(getCourseRow(page, 'Tie line')).toContainText('N 75°10′ E');
});
