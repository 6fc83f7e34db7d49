import {type GridPosition, convertGridToWgs84} from '@/domain/geodesy';
import {
  type Lot,
  type LotComputation,
  computeLot,
  formatLotName,
  translatePosition,
} from '@/domain/lot';

import {computeBounds, isInBounds, padBounds} from './bounds';
import type {LotScene} from './messages';

/** About 11 km. */
const NEARBY_MARGIN_DEG = 0.1;

type LocatedLot = Omit<LotScene, 'otherLots'>;
type LotOutline = LotScene['otherLots'][number];

/** Returns the lot at WGS84 positions; null without a tie point or a tie line. */
export function locateLot(
  {tiePoint}: Lot,
  {tiePointOffset, corners, endPoint}: LotComputation,
): LocatedLot | null {
  if (!tiePoint || !tiePointOffset) {
    return null;
  }
  const firstCorner = {
    easting: tiePoint.easting - tiePointOffset.easting,
    northing: tiePoint.northing - tiePointOffset.northing,
  };
  const {name, zone} = tiePoint;
  const locateOffset = (offset: GridPosition) =>
    convertGridToWgs84(translatePosition(firstCorner, offset), zone);

  return {
    monument: {name, position: convertGridToWgs84(tiePoint, zone)},
    // Before the first boundary course, the tie line alone gives corner 1.
    corners: (corners.length > 0 ? corners : [endPoint]).map(locateOffset),
    endPoint: locateOffset(endPoint),
  };
}

/** Returns the outline of each of `lots` that is tied and has an area. */
export function listLotOutlines(lots: readonly Lot[]): LotOutline[] {
  return lots.flatMap(lot => {
    const computation = computeLot(lot);
    const locatedLot =
      computation.area === null ? null : locateLot(lot, computation);
    return locatedLot
      ? [{name: formatLotName(lot), corners: locatedLot.corners}]
      : [];
  });
}

/** Adds to `locatedLot` the `outlines` that are near the lot or its monument. */
export function createLotScene(
  locatedLot: LocatedLot,
  outlines: readonly LotOutline[],
): LotScene {
  const nearbyBounds = padBounds(
    computeBounds([locatedLot.monument.position, ...locatedLot.corners]),
    NEARBY_MARGIN_DEG,
  );
  return {
    ...locatedLot,
    otherLots: outlines.filter(({corners}) =>
      corners.some(corner => isInBounds(corner, nearbyBounds)),
    ),
  };
}
