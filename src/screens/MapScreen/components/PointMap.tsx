import {useSetAtom} from 'jotai';
import {View} from 'react-native';

import {mapCameraAtom} from '@/atoms/mapCameraAtom';
import {MapView} from '@/components/MapView';
import type {CameraMove, MapFix, MapInsets, PageMessage} from '@/domain/map';
import type {PointFilter} from '@/domain/search';
import {usePoint} from '@/hooks/usePoint';

import {useCellLoader} from '../useCellLoader';
import {ReadErrorNotice} from './ReadErrorNotice';

interface PointMapProps {
  filter: PointFilter;
  cameraMove: CameraMove;
  insets: MapInsets;
  selectedPointId: string | undefined;
  fix: MapFix | null;
  onMessage: (message: PageMessage) => void;
}

/** Shows the matches of `filter`, and stores each view for the next launch. */
export function PointMap({
  filter,
  selectedPointId,
  onMessage,
  ...mapProps
}: PointMapProps) {
  const storeCamera = useSetAtom(mapCameraAtom);
  const {data: point} = usePoint(selectedPointId);
  const {loadCells, isError, retryLoad} = useCellLoader(filter);

  function handleMessage(message: PageMessage): void {
    if (message.type === 'viewportChanged') {
      storeCamera(message.viewport.camera);
    }
    onMessage(message);
  }

  return (
    <View className="absolute inset-0">
      <MapView
        {...mapProps}
        accessibilityLabel="Control point map"
        loadCells={loadCells}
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
          <ReadErrorNotice onRetry={retryLoad} />
        </View>
      )}
    </View>
  );
}
