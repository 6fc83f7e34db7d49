import {MAX_ZOOM, computePixelsPerDegree} from '@/domain/map';

import {listGridLines, selectGridInterval} from './gridLines';

function listLabels(...parameters: Parameters<typeof listGridLines>): string[] {
  return listGridLines(...parameters).map(({label}) => label);
}

test('spaces the lines 96 to 240 pixels apart at every zoom', () => {
  for (let zoom = 5.25; zoom <= MAX_ZOOM; zoom += 0.25) {
    const pixelsPerDegree = computePixelsPerDegree(zoom);
    const spacing =
      (selectGridInterval(pixelsPerDegree) / 3600) * pixelsPerDegree;
    expect(spacing).toBeGreaterThanOrEqual(96);
    expect(spacing).toBeLessThanOrEqual(240);
  }
});

test('labels whole degrees with their hemisphere', () => {
  expect(listLabels(-5, 5, 4 * 3600, 'NS')).toEqual(['4°S', '0°N', '4°N']);
});

test('carries 60 minutes into the degrees', () => {
  expect(listLabels(120.8, 121.1, 600, 'EW')).toEqual(['120°50′E', '121°00′E']);
});

test('shows tenths of a second for an interval below one second', () => {
  expect(listLabels(14.5, 14.5002, 0.5, 'NS')).toEqual([
    '14°30′00.0″N',
    '14°30′00.5″N',
  ]);
});

test('returns no line for a range between two lines', () => {
  expect(listLabels(14.1, 14.9, 3600, 'NS')).toEqual([]);
});
