import fc from 'fast-check';

import {
  computePixelsPerDegree,
  createPositionBounds,
  padBounds,
  selectCellRange,
} from '@/domain/map';
import {EMPTY_POINT_FILTER} from '@/domain/search';

import {generatePoints} from '../../dev/testing/generatePoints';
import {openConnectionWithPoints} from '../../dev/testing/pointDatabase';
import {createCellLoader} from './cellLoader';
import {findPointCells} from './mapRepository';

const POINTS = generatePoints(3000);
const VIEW_RADIUS_PX = 400;

const offsetArbitrary = fc.integer({min: -500, max: 500});
/** Views around one point. The few zooms make a pan as likely as a zoom. */
const rangeArbitrary = fc
  .record({
    center: fc.constantFrom(...POINTS.slice(0, 1)),
    zoom: fc.constantFrom(6, 8, 10, 10, 10, 13, 13, 13),
    northPx: offsetArbitrary,
    eastPx: offsetArbitrary,
  })
  .map(({center, zoom, northPx, eastPx}) => {
    const scale = computePixelsPerDegree(zoom);
    const bounds = createPositionBounds({
      latitude: center.latitude + northPx / scale,
      longitude: center.longitude + eastPx / scale,
    });
    return selectCellRange(padBounds(bounds, VIEW_RADIUS_PX / scale), zoom);
  });

test.each(['', 'bbm'])(
  'gives the cells of a full query after any pans and zooms, for the text "%s"',
  async text => {
    const connection = await openConnectionWithPoints(POINTS);
    const filter = {...EMPTY_POINT_FILTER, text};
    const loadRange = createCellLoader(connection, filter);

    for (const range of fc.sample(rangeArbitrary, {seed: 5, numRuns: 60})) {
      expect(new Set(await loadRange(range))).toEqual(
        new Set(await findPointCells(connection, filter, range)),
      );
    }
  },
);
