import {useMemo} from 'react';

import type {Lot, LotComputation} from '@/domain/lot';
import {type CameraMove, type LotScene, computeBounds} from '@/domain/map';
import {
  createLotScene,
  listLotOutlines,
  locateLot,
} from '@/domain/map/lotScene';
import {useLots} from '@/hooks/useLots';

/** About 15 cm per pixel, at which a house lot fills a phone's map. */
const MAX_FIT_ZOOM = 20;
/** Clears the buttons in the top corners. */
const SIDE_PADDING_PX = 76;

/** Returns null while the lot has no position on the ground. */
export function useLotScene(
  lot: Lot,
  computation: LotComputation,
  isMonumentFramed: boolean,
): {lotScene: LotScene; cameraMove: CameraMove} | null {
  const {data: savedLots} = useLots();
  const outlines = useMemo(
    () =>
      listLotOutlines(
        (savedLots ?? [])
          .map(saved => saved.lot)
          .filter(({id}) => id !== lot.id),
      ),
    [savedLots, lot.id],
  );
  const locatedLot = useMemo(
    () => locateLot(lot, computation),
    [lot, computation],
  );
  const cameraMove = useMemo(
    (): CameraMove | null =>
      locatedLot && {
        kind: 'fit',
        bounds: computeBounds([
          ...locatedLot.corners,
          locatedLot.endPoint,
          ...(isMonumentFramed ? [locatedLot.monument.position] : []),
        ]),
        maxZoom: MAX_FIT_ZOOM,
        sidePadding: SIDE_PADDING_PX,
      },
    [locatedLot, isMonumentFramed],
  );

  return (
    locatedLot &&
    cameraMove && {lotScene: createLotScene(locatedLot, outlines), cameraMove}
  );
}
