import type {Page} from '@playwright/test';

import {
  getButton,
  getRowValue,
  getVisibleText,
  openTab,
  pressCopyButton,
  selectSegment,
} from './support/app';
import {fillDms, getField, pasteIntoField} from './support/coordinateFields';
import {expect, test} from './support/fixtures';
import {openPoint} from './support/search';

/** One second of arc is at most 31 m on the ground. */
const METRES_PER_SECOND = 31;

async function fillManilaPosition(page: Page) {
  await fillDms(page, 'Latitude', '14 35 00');
  await fillDms(page, 'Longitude', '121 00 00');
}

/** A Luzon 1911 point that has an elevation. */
async function openSamplePoint(page: Page) {
  await openTab(page, 'Search');
  await openPoint(page, 'SAMPLE-MET-16', 'Las Piñas');
}

async function sendPoint(page: Page) {
  await openSamplePoint(page);
  await getButton(page, 'Send to Converter').click();
}

async function copySamplePoint(page: Page) {
  await openSamplePoint(page);
  await pressCopyButton(page, 'Copy coordinates');
  await getButton(page, 'Back').click();
  await openTab(page, 'Converter');
}

test.beforeEach(async ({page, openApp}) => {
  await openApp({network: 'offline'});
  await openTab(page, 'Converter');
});

test('acceptance 5: converts a DMS position to the grid in the detected zone', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await getButton(page, 'Convert').click();

  await expect(page.getByTestId('conversion')).toContainText('Zone III');
  await expect(getRowValue(page, 'Easting')).toHaveText('500 000.000 m');
  await expect(getRowValue(page, 'Northing')).toHaveText('1 612 706.933 m');
  await expect(getRowValue(page, 'Convergence')).toHaveText('0°00′00.00″');
  await expect(getRowValue(page, 'Point scale')).toHaveText('0.99995000');
  await expect(getRowValue(page, 'Point scale')).toBeInViewport();
});

test('acceptance 6: a pasted WGS84 result converts back within 1 mm', async ({
  page,
}) => {
  await selectSegment(page, 'PRS92 ↔ WGS84');
  await fillDms(page, 'Latitude', '14 26 51.19161');
  await fillDms(page, 'Longitude', '120 58 36.38868');
  await getField(page, 'Ellipsoidal height').fill('12.345');
  await getButton(page, 'Change sign').click();
  await getButton(page, 'Convert').click();
  await expect(getRowValue(page, 'Latitude')).toContainText('14°26′45.');
  await pressCopyButton(page, 'Copy all');

  await pasteIntoField(page, 'Latitude degrees');
  await expect(page.getByRole('radio', {name: 'WGS84 → PRS92'})).toBeChecked();
  await getButton(page, 'Convert').click();
  const copiedText = await pressCopyButton(page, 'Copy all');

  const [, latitudeSeconds, longitudeSeconds, height] =
    /PRS92.*14°26′([\d.]+).*120°58′([\d.]+).*height: (\S+)/s.exec(copiedText) ??
    [];
  expect(
    Math.abs(Number(latitudeSeconds) - 51.19161) * METRES_PER_SECOND,
  ).toBeLessThan(0.001);
  expect(
    Math.abs(Number(longitudeSeconds) - 36.38868) * METRES_PER_SECOND,
  ).toBeLessThan(0.001);
  expect(Number(height)).toBeCloseTo(-12.345, 3);
});

test('acceptance 7: invalid fields show their errors and disable Convert', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await expect(getButton(page, 'Convert')).toBeEnabled();
  await fillDms(page, 'Latitude', '95 00 61');

  await expect(page.getByRole('alert')).toHaveText([
    'Outside the Philippines',
    'Seconds must be below 60',
  ]);
  await expect(getButton(page, 'Convert')).toBeDisabled();
});

test('acceptance 8: Reset empties the fields and clears the result', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await getButton(page, 'Convert').click();
  await expect(page.getByTestId('conversion')).toBeVisible();
  await getButton(page, 'Reset').click();

  await expect(page.getByRole('textbox')).toHaveCount(6);
  for (const field of await page.getByRole('textbox').all()) {
    await expect(field).toBeEmpty();
  }
  await expect(page.getByTestId('conversion')).toBeHidden();
  await expect(getButton(page, 'Convert')).toBeDisabled();
});

test('the return key moves through the fields and converts', async ({page}) => {
  await getButton(page, 'Reset').click();
  await getField(page, 'Latitude degrees').focus();
  await page.keyboard.type('14\n34\n57,5\n120\n58\n47.25\n');

  await expect(getRowValue(page, 'Easting')).toHaveText('497 822.506 m');
  await expect(getRowValue(page, 'Convergence')).toHaveText('-0°00′18.32″');
});

test('a result disappears when a field or the zone changes', async ({page}) => {
  await fillManilaPosition(page);
  for (const changeInput of [
    () => getField(page, 'Latitude seconds').fill('1'),
    () => selectSegment(page, 'IV'),
  ]) {
    await getButton(page, 'Convert').click();
    await expect(page.getByTestId('conversion')).toBeVisible();
    await changeInput();
    await expect(page.getByTestId('conversion')).toBeHidden();
  }
});

test('a zone forced more than 2° away converts with a warning', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await selectSegment(page, 'V');
  await getButton(page, 'Convert').click();

  await expect(
    getVisibleText(page, 'more than 2° from the central meridian of Zone V'),
  ).toBeVisible();
  await expect(getRowValue(page, 'Easting')).toHaveText(/^68\s\d{3}\./);
});

test('switching the entry format keeps the value', async ({page}) => {
  await pasteIntoField(page, 'Latitude degrees', '14°35’00” N');
  await selectSegment(page, 'Decimal');
  await expect(getField(page, 'Latitude')).toHaveValue('14.583333333');
  await selectSegment(page, 'DMS');
  await expect(getField(page, 'Latitude minutes')).toHaveValue('35');
  await expect(getField(page, 'Latitude seconds')).toHaveValue('00');
});

test('grid values convert to either angle format, and back with Use as input', async ({
  page,
}) => {
  await selectSegment(page, 'Grid → Geo');
  await getField(page, 'Easting').fill('497 495,895');
  await getField(page, 'Northing').pressSequentially('1,597,685.402');
  await expect(getVisibleText(page, 'Read as 497 495.895 m')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Choose the zone');
  await selectSegment(page, 'III');
  await getButton(page, 'Convert').click();
  await expect(getRowValue(page, 'Latitude')).toHaveText('14°26′51.19161″ N');
  await selectSegment(page, 'Decimal');
  await expect(getRowValue(page, 'Latitude')).toHaveText(/^14\.44755322\d° N$/);

  await getButton(page, 'Use as input').click();
  await getButton(page, 'Convert').click();
  await expect(getRowValue(page, 'Easting')).toHaveText('497 495.895 m');
  await expect(getRowValue(page, 'Northing')).toHaveText('1 597 685.402 m');
});

test('pasted WGS84 switches the mode and leaves the PRS92 entry as it was', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await page.evaluate(() => navigator.clipboard.writeText('geo:10.5,123.75'));
  await getButton(page, 'Paste').click();
  await expect(
    page.getByRole('heading', {name: 'WGS84 position'}),
  ).toBeVisible();
  await expect(getField(page, 'Longitude minutes')).toHaveValue('45');

  await selectSegment(page, 'Geo → Grid');
  await expect(getField(page, 'Latitude degrees')).toHaveValue('14');
});

test.describe('an unlabelled position that is read as WGS84', () => {
  test.beforeEach(async ({page}) => {
    await pasteIntoField(page, 'Latitude degrees', '10.5, 123.75');
    await getButton(page, 'Read it as WGS84').click();
  });

  test('moves to the datum transformation', async ({page}) => {
    await expect(
      page.getByRole('radio', {name: 'WGS84 → PRS92'}),
    ).toBeChecked();
    await expect(getField(page, 'Longitude minutes')).toHaveValue('45');
  });

  test('does not stay behind as a PRS92 position', async ({page}) => {
    await selectSegment(page, 'Geo → Grid');
    await expect(getField(page, 'Latitude degrees')).toBeEmpty();
  });
});

test('a pair pasted after a field’s value replaces the position', async ({
  page,
}) => {
  await fillManilaPosition(page);
  await pasteIntoField(page, 'Latitude degrees', '10.5, 123.75');

  await expect(getField(page, 'Latitude degrees')).toHaveValue('10');
  await expect(getField(page, 'Longitude degrees')).toHaveValue('123');
});

test('decimal minutes fit their field', async ({page}) => {
  const field = getField(page, 'Latitude minutes');
  await field.pressSequentially('35.97123');

  await expect
    .poll(() => field.evaluate(input => input.scrollWidth - input.clientWidth))
    .toBe(0);
});

test('the result format follows each change of the default', async ({page}) => {
  await pasteIntoField(
    page,
    'Latitude degrees',
    'Zone 3 E 500000 N 1612706.933',
  );
  await getButton(page, 'Convert').click();
  await selectSegment(page, 'Decimal');
  await openTab(page, 'Settings');
  await selectSegment(page, 'Decimal');
  await selectSegment(page, 'DMS');
  await openTab(page, 'Converter');

  await expect(getRowValue(page, 'Longitude')).toHaveText('121°00′00.00000″ E');
});

test('a refused paste names its cause and changes no field', async ({page}) => {
  await fillManilaPosition(page);
  await pasteIntoField(
    page,
    'Latitude degrees',
    'Zone I-A E 497495.895 N 1097685.402',
  );

  await expect(page.getByRole('alert')).toContainText('Palawan');
  await expect(getField(page, 'Latitude degrees')).toHaveValue('14');
});

test('a sent point keeps its zone, datum and Sample badge', async ({page}) => {
  await sendPoint(page);
  await expect(page.getByRole('radio', {name: 'III'})).toBeChecked();
  await expect(getVisibleText(page, 'Luzon 1911, not PRS92')).toBeVisible();
  await getButton(page, 'Convert').click();
  await expect(page.getByTestId('conversion')).toContainText('Luzon 1911 grid');
  expect(await pressCopyButton(page, 'Copy all')).toMatch(
    /^Sample point.*\nDatum: Luzon 1911\nZone: III\nEasting: 497791\.263/,
  );
});

test('a point can be sent again after Reset', async ({page}) => {
  await sendPoint(page);
  await getButton(page, 'Reset').click();
  await expect(
    page.getByRole('heading', {name: 'PRS92 position'}),
  ).toBeVisible();

  await sendPoint(page);
  await expect(getField(page, 'Latitude degrees')).toHaveValue('14');
});

test('text copied from Point Detail fills the whole group', async ({page}) => {
  await copySamplePoint(page);
  await selectSegment(page, 'Grid → Geo');
  await pasteIntoField(page, 'Easting');

  await expect(
    page.getByRole('heading', {name: 'Luzon 1911 grid'}),
  ).toBeVisible();
  await expect(getField(page, 'Northing')).toHaveValue('1597427.84');
  await expect(page.getByRole('radio', {name: 'III'})).toBeChecked();
});

test.describe('a pasted sample point', () => {
  test.beforeEach(async ({page}) => {
    await copySamplePoint(page);
    await getButton(page, 'Paste').click();
  });

  test('stays marked in the copied result', async ({page}) => {
    await getButton(page, 'Convert').click();
    expect(await pressCopyButton(page, 'Copy all')).toContain(
      'not a real monument',
    );
  });

  test('loses its mark when another position is typed', async ({page}) => {
    const warning = getVisibleText(page, 'not a real monument');
    await expect(warning).toBeVisible();
    await fillManilaPosition(page);
    await expect(warning).toBeHidden();
  });
});
