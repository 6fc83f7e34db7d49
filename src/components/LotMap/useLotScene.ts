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
const SIDE_PADDING = 76;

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
  const located = useMemo(
    () => locateLot(lot, computation),
    [lot, computation],
  );
  const cameraMove = useMemo(
    (): CameraMove | null =>
      located && {
        kind: 'fit',
        bounds: computeBounds([
          ...located.corners,
          located.endPoint,
          ...(isMonumentFramed ? [located.monument.position] : []),
        ]),
        maxZoom: MAX_FIT_ZOOM,
        sidePadding: SIDE_PADDING,
      },
    [located, isMonumentFramed],
  );

  return (
    located &&
    cameraMove && {lotScene: createLotScene(located, outlines), cameraMove}
  );
}
