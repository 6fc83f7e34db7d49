import sampleDataset from '../data/sample-dataset.json';
import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  selectSegment,
} from './support/app';
import {expect, test} from './support/fixtures';
import {bundleSearchPoints, openPoint} from './support/search';
import {getUpdateButton} from './support/settings';

test('acceptance 1: offline, Settings shows the bundled version and point count', async ({
  page,
  openApp,
}) => {
  await openApp({network: 'offline'});

  await openTab(page, 'Settings');

  await expect(getRowValue(page, 'Version')).toHaveText(sampleDataset.version);
  await expect(getRowValue(page, 'Control points')).toHaveText(
    sampleDataset.points.length.toLocaleString('en'),
  );
  await expect(getRowValue(page, 'Installed')).toContainText('with the app');
  await expect(getUpdateButton(page)).toBeDisabled();
});

test('angle format and decimals change the example, persist, and apply to a point', async ({
  page,
  openApp,
}) => {
  await bundleSearchPoints(page);
  await openApp();
  await openTab(page, 'Settings');

  await selectSegment(page, 'Decimal');
  await selectSegment(page, '1');

  await expect(getRowValue(page, 'Latitude')).toHaveText('14.582638889° N');
  await expect(getRowValue(page, 'Easting')).toHaveText('497 822.5 m');

  await openApp();
  await openTab(page, 'Search');
  await openPoint(page, 'BLLM 1', 'Las Piñas');
  await expect(getRowValue(page, 'Easting')).toHaveText('497 495.9 m');
  await expect(getRowValue(page, 'Latitude').first()).toHaveText(
    /^14\.44755322\d° N$/,
  );
});

test('a build without a server says so', async ({page, openApp}) => {
  await openApp({update: 'none'});

  await openTab(page, 'Settings');

  await expect(getVisibleText(page, 'has no update server')).toBeVisible();
  await expect(getUpdateButton(page)).toBeHidden();
});

test('About has the privacy statement, the parameters and the credits', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Settings');

  await getButton(page, /^About Sukat/).click();

  await expect(getVisibleText(page, 'No data is collected')).toBeVisible();
  await expect(getRowValue(page, 'Translation X')).toHaveText('+127.62153 m');
  await expect(getVisibleText(page, 'Natural Earth')).toBeVisible();
});
