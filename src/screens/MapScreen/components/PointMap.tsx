import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import {mapCameraAtom} from '@/atoms/mapCameraAtom';
import {MapView} from '@/components/MapView';
import type {
  CameraMove,
  MapFix,
  MapInsets,
  PageMessage,
  Viewport,
} from '@/domain/map';
import type {PointFilter} from '@/domain/search';
import {usePoint} from '@/hooks/usePoint';

import {useViewportCells} from '../useViewportCells';
import {ReadErrorNotice} from './ReadErrorNotice';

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
  const storeCamera = useSetAtom(mapCameraAtom);
  const {data: point} = usePoint(selectedPointId);
  const [viewport, setViewport] = useState<Viewport>();
  const {viewportCells, isError, refetch} = useViewportCells(filter, viewport);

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
        viewportCells={viewportCells}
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
