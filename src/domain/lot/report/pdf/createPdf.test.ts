import fontkit from '@pdf-lib/fontkit';

import {generateBoundary} from '../../../../../dev/testing/generateBoundary';
import {
  RECTANGLE_COURSES,
  TAGAYTAY_TIE_POINT,
  createTagaytayLot,
  createTestLot,
} from '../../../../../dev/testing/lotFixtures';
import {readPdf} from '../../../../../dev/testing/readPdf';
import {readPdfAssets} from '../../../../../dev/testing/readPdfAssets';
import type {Lot} from '../../types';
import {createReport} from '../createReport';
import {createPdf} from './createPdf';
import {roundScaleDenominator} from './planScale';

const assets = readPdfAssets();

async function renderLot(lot: Lot) {
  return readPdf(await createPdf(createReport(lot, new Date(0)), assets));
}

it('puts a small lot on one A4 page', async () => {
  const {pages} = await renderLot(createTagaytayLot());
  expect(pages.map(({size}) => size)).toEqual([
    {width: 595.28, height: 841.89},
  ]);
});

it('states the name, datum, zone, bearing basis, verdict and a sample tie point', async () => {
  const name = 'Lot 5/A: Piñas & Sons <1>';
  const {pages} = await renderLot(
    createTagaytayLot({
      name,
      tiePoint: {...TAGAYTAY_TIE_POINT, isSample: true},
    }),
  );
  expect(pages[0]?.texts).toEqual(
    expect.arrayContaining([
      name,
      'Luzon 1911, PTM Zone III',
      'Grid',
      expect.stringMatching(/^Closes 1 : /),
      expect.stringContaining('tie point is a sample'),
      '497,089.237',
    ]),
  );
});

it.each([
  ['omits an emoji', 'Lot 7🏠\uFE0F', 'Lot 7'],
  ['marks a letter that the font lacks', 'Lot 7 陳', 'Lot 7 ?'],
])('%s', async (_description, name, expectedText) => {
  const {pages} = await renderLot(createTagaytayLot({name}));
  expect(pages[0]?.texts).toContain(expectedText);
});

it('draws the boundary at the scale that it states', async () => {
  const {pages} = await renderLot(createTestLot(RECTANGLE_COURSES));
  const [, unitSize, southY, northY] =
    /(\S+) 0 0 -\1 0 0 cm\n[^Q]*?\n\S+ (\S+) m\n\S+ (\S+) l\n(?:.* l\n){3}S/.exec(
      pages[0]?.operators ?? '',
    ) ?? [];
  const millimetres =
    ((Number(southY) - Number(northY)) * Number(unitSize) * 25.4) / 72;
  expect(pages[0]?.texts).toContain('1 : 200');
  expect(millimetres).toBeCloseTo(20_000 / 200);
});

it('continues the course table over pages, with each course once', async () => {
  const {pages} = await renderLot(
    createTagaytayLot({courses: generateBoundary(120)}),
  );
  const expectedLines = Array.from(
    {length: 120},
    (_, index) => `${index + 1}–${((index + 1) % 120) + 1}`,
  );
  expect(
    pages.flatMap(({texts}) => texts.filter(text => /^\d+–\d+$/.test(text))),
  ).toEqual(expectedLines);
  expect(pages.map(({texts}) => texts.includes('Bearing'))).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

// Fails without patches/@pdf-lib+fontkit.
it('embeds each glyph with its outline intact', async () => {
  const {readFont} = await renderLot(createTagaytayLot());
  for (const [name, bytes] of Object.entries(assets.fonts)) {
    const {file, characters} = readFont(name);
    const subset = fontkit.create(file);
    const original = fontkit.create(bytes);
    expect(
      [...characters.keys()].map(id => subset.getGlyph(id).path.toSVG()),
    ).toEqual(
      original
        .glyphsForString([...characters.values()].join(''))
        .map(({path}) => path.toSVG()),
    );
  }
});

it.each([
  [0.2, 1],
  [11, 15],
  [100, 100],
  [101, 125],
  [760, 1000],
  [16_300, 20_000],
])('rounds the scale 1:%d to 1:%d', (denominator, expected) => {
  expect(roundScaleDenominator(denominator)).toBe(expected);
});
