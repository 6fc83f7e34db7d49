import fc from 'fast-check';

import {getCellRangeBounds, selectCellRange} from './cellRange';
import {MAX_ZOOM, computePixelsPerDegree} from './zoom';

const PROPERTY_OPTIONS = {seed: 5};

const viewportArbitrary = fc
  .record({
    south: fc.double({min: 4, max: 22, noNaN: true}),
    west: fc.double({min: 116, max: 127, noNaN: true}),
    zoom: fc.double({min: 6, max: MAX_ZOOM, noNaN: true}),
    widthPx: fc.integer({min: 320, max: 1700}),
    heightPx: fc.integer({min: 320, max: 1700}),
  })
  .map(({south, west, zoom, widthPx, heightPx}) => {
    const scale = computePixelsPerDegree(zoom);
    return {
      zoom,
      bounds: {
        south,
        west,
        north: south + heightPx / scale,
        east: west + widthPx / scale,
      },
    };
  });

test('covers the viewport', () => {
  fc.assert(
    fc.property(viewportArbitrary, ({bounds, zoom}) => {
      const covered = getCellRangeBounds(selectCellRange(bounds, zoom));
      expect(covered.south).toBeLessThanOrEqual(bounds.south);
      expect(covered.west).toBeLessThanOrEqual(bounds.west);
      expect(covered.north).toBeGreaterThan(bounds.north);
      expect(covered.east).toBeGreaterThan(bounds.east);
    }),
    PROPERTY_OPTIONS,
  );
});

test('has at most 2,000 cells on any screen', () => {
  fc.assert(
    fc.property(viewportArbitrary, ({bounds, zoom}) => {
      const {minRow, maxRow, minColumn, maxColumn} = selectCellRange(
        bounds,
        zoom,
      );
      expect(
        (maxRow - minRow + 1) * (maxColumn - minColumn + 1),
      ).toBeLessThanOrEqual(2000);
    }),
    PROPERTY_OPTIONS,
  );
});
