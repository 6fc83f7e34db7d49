import {skipToken, useQuery} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import {mapCameraAtom} from '@/atoms/mapCameraAtom';
import {MapView} from '@/components/MapView';
import {findPointCells} from '@/database/mapRepository';
import {
  type CameraMove,
  type MapFix,
  type MapInsets,
  type PageMessage,
  type Viewport,
  selectCellRange,
} from '@/domain/map';
import type {PointFilter} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';
import {usePoint} from '@/hooks/usePoint';

import {ReadErrorNotice} from './ReadErrorNotice';

/** Each pan caches a result, so unused ones are released early. */
const CACHE_TIME_MS = 30_000;

interface PointMapProps {
  filter: PointFilter;
  cameraMove: CameraMove;
  insets: MapInsets;
  selectedPointId: string | undefined;
  fix: MapFix | null;
  onMessage: (message: PageMessage) => void;
}

/** Answers each viewport with its cells. It holds the viewport, so that a pan renders nothing else. */
export function PointMap({
  filter,
  selectedPointId,
  onMessage,
  ...mapProps
}: PointMapProps) {
  const connection = useConnection();
  const storeCamera = useSetAtom(mapCameraAtom);
  const {data: point} = usePoint(selectedPointId);
  const [viewport, setViewport] = useState<Viewport>();
  const range =
    viewport && selectCellRange(viewport.bounds, viewport.camera.zoom);
  const {
    data: cells,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['points', 'cells', filter, range],
    queryFn: range
      ? () => findPointCells(connection, filter, range)
      : skipToken,
    gcTime: CACHE_TIME_MS,
  });

  function handleMessage(message: PageMessage): void {
    if (message.type === 'viewportChanged') {
      setViewport(message.viewport);
      storeCamera(message.viewport.camera);
    }
    onMessage(message);
  }

  return (
    <View className="absolute inset-0">
      <MapView
        {...mapProps}
        accessibilityLabel="Control point map"
        viewportCells={viewport && cells && {viewportId: viewport.id, cells}}
        selection={
          point && {
            pointId: point.id,
            monumentId: point.monumentId,
            position: point.wgs84,
          }
        }
        onMessage={handleMessage}
      />
      {isError && (
        <View
          className="absolute right-0 w-full max-w-[440px] px-5 pt-6"
          style={{top: mapProps.insets.top}}>
          <ReadErrorNotice onRetry={() => void refetch()} />
        </View>
      )}
    </View>
  );
}
