import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {readPdf} from '../dev/testing/readPdf';
import {getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {
  RECTANGLE_LOT,
  createLot,
  getCourseRow,
  tapKeys,
} from './support/lotEditor';
import {createTiedLot} from './support/lotPlot';

const LOT_NAME = 'Lot 5/A: Piñas & Sons <1>';
const BASE_NAME = 'Lot 5-A Piñas & Sons 1';
const FONT_URL_PATTERN = '**/fonts/*';

/** Chooses a format in the open sheet, and checks that the sheet has closed before the file is shared. */
async function downloadExport(page: Page, formatName: RegExp) {
  // A click is lost if the sheet slides between the press and the release.
  await expect(getButton(page, /DXF/)).toBeInViewport({ratio: 0.99});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, formatName).click(),
  ]);
  // The preview unmounts a sheet one render after it has left the screen.
  const isSheetOnScreen = await getButton(page, /PDF/).evaluateAll(rows =>
    rows.some(
      row => row.isConnected && row.getBoundingClientRect().top < innerHeight,
    ),
  );
  expect(isSheetOnScreen).toBe(false);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test.beforeEach(({openApp}) => openApp());

test('shares a tied lot in each format, as a named file', async ({page}) => {
  await createTiedLot(page, {...RECTANGLE_LOT, name: LOT_NAME});

  for (const [extension, formatName] of Object.entries({
    pdf: /PDF/,
    txt: /^Text report/,
    csv: /CSV/,
    kml: /KML/,
    dxf: /DXF/,
  })) {
    await getButton(page, 'Share').click();
    const {fileName, content} = await downloadExport(page, formatName);
    const text =
      extension === 'pdf'
        ? (await readPdf(content)).pages[0]?.texts.join()
        : content.toString();

    expect(fileName).toBe(`${BASE_NAME}.${extension}`);
    expect(text).toContain('600.00');
    expect(text).toContain('The tie point is a sample');
  }
});

test('shares the course that is still on the keypad', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  await getCourseRow(page, 'Tie line').click();
  await tapKeys(page, ['SW', 'Share']);

  const {content} = await downloadExport(page, /CSV/);
  expect(content.toString()).toContain('TP,1,S 45°00′ W');
});

test('says which formats need a tie point', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  await getButton(page, 'Share').click();

  await expect(getButton(page, /KML.*Needs a tie point/)).toBeDisabled();
  await expect(getButton(page, /DXF.*Needs a tie point/)).toBeDisabled();
  await expect(getButton(page, /PDF/)).toBeEnabled();
});

test('shows a failed export in the sheet, and can retry it', async ({page}) => {
  await createLot(page, RECTANGLE_LOT);
  await page.route(FONT_URL_PATTERN, route => route.abort());
  await getButton(page, 'Share').click();

  await getButton(page, /PDF/).press('Enter');
  await expect(page.getByRole('alert')).toContainText(
    'Could not create the file',
  );

  await page.unroute(FONT_URL_PATTERN);
  expect((await downloadExport(page, /PDF/)).fileName).toBe('Rectangle.pdf');
});
