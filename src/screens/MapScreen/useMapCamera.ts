import {useMutation} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useCallback, useState} from 'react';

import {mapCameraAtom} from '@/atoms/mapCameraAtom';
import type {Connection} from '@/database/connection';
import {findFilterBounds} from '@/database/mapRepository';
import {findNearestPoints} from '@/database/nearestPoints';
import {getPointById} from '@/database/pointRepository';
import {
  type Bounds,
  COUNTRY_BOUNDS,
  type CameraMove,
  createPositionBounds,
  mergeBounds,
  padBounds,
} from '@/domain/map';
import {type PointFilter, isFilterEmpty} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';
import type {LocationFix} from '@/services/LocationProvider';

/** About 2 m per pixel: a monument with its neighborhood. */
const STREET_ZOOM = 16;
/** Close enough along both axes to frame an accuracy circle. */
const METRES_PER_DEGREE = 110_000;

type CameraTarget =
  | {kind: 'matches'; filter: PointFilter}
  | {kind: 'point'; pointId: string}
  /** Frames the fix with `pointId`, or else with the nearest match of `filter`. */
  | {
      kind: 'fix';
      fix: LocationFix;
      filter: PointFilter;
      pointId: string | null;
    };

function createFitMove(bounds: Bounds): CameraMove {
  return {kind: 'fit', bounds, maxZoom: STREET_ZOOM};
}

/** Returns null where the map should stay as it is. */
async function resolveTarget(
  connection: Connection,
  target: CameraTarget,
): Promise<CameraMove | null> {
  switch (target.kind) {
    case 'matches': {
      // Clearing the filter shows the other points around the same place.
      const bounds = isFilterEmpty(target.filter)
        ? null
        : await findFilterBounds(connection, target.filter);
      return bounds && createFitMove(bounds);
    }
    case 'point': {
      const point = await getPointById(connection, target.pointId);
      return (
        point && {kind: 'center', position: point.wgs84, minZoom: STREET_ZOOM}
      );
    }
    case 'fix': {
      const {fix, filter, pointId} = target;
      const point = pointId
        ? await getPointById(connection, pointId)
        : (
            await findNearestPoints(connection, filter, fix, {
              offset: 0,
              limit: 1,
            })
          )[0];
      const accuracyBounds = padBounds(
        createPositionBounds(fix),
        fix.accuracy / METRES_PER_DEGREE,
      );
      return createFitMove(
        mergeBounds(accuracyBounds, createPositionBounds(point?.wgs84 ?? fix)),
      );
    }
  }
}

/** Starts at the stored view, or on the whole country. */
export function useMapCamera() {
  const connection = useConnection();
  const store = useStore();
  const [cameraMove, setCameraMove] = useState((): CameraMove => {
    const camera = store.get(mapCameraAtom);
    return camera ? {kind: 'restore', camera} : createFitMove(COUNTRY_BOUNDS);
  });
  const {mutate} = useMutation({
    mutationFn: (target: CameraTarget) => resolveTarget(connection, target),
  });

  // `mutate` runs this `onSuccess` for its latest call only, so a slow target cannot override a newer one.
  const frameTarget = useCallback(
    (target: CameraTarget) =>
      mutate(target, {onSuccess: move => move && setCameraMove(move)}),
    [mutate],
  );

  return {cameraMove, frameTarget};
}
