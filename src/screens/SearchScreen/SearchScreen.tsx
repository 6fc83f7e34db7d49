import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {PointDetail} from '@/components/PointDetail';
import {ScreenLayout} from '@/components/ScreenLayout';
import {SplitView} from '@/components/SplitView';
import type {ControlPoint} from '@/domain/dataset';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {TabScreenProps} from '@/navigation/routes';

import {SearchPane} from './components/SearchPane';

export function SearchScreen({navigation}: TabScreenProps<'Search'>) {
  const isTablet = useIsTablet();
  const [selectedPointId, setSelectedPointId] = useState<string>();

  function openPoint({id}: ControlPoint) {
    Keyboard.dismiss();
    if (isTablet) {
      setSelectedPointId(id);
    } else {
      navigation.navigate('PointDetail', {pointId: id});
    }
  }

  return (
    <ScreenLayout>
      <SplitView
        primary={
          <SearchPane
            selectedPointId={isTablet ? selectedPointId : undefined}
            onSelectPoint={openPoint}
          />
        }
        secondary={
          selectedPointId === undefined ? (
            <EmptyState
              icon={MapPin}
              title="Choose a control point"
              message="Its coordinates and record appear here."
            />
          ) : (
            <View className="flex-1 pt-2">
              <PointDetail
                pointId={selectedPointId}
                onSelectPoint={openPoint}
                onClose={() => setSelectedPointId(undefined)}
              />
            </View>
          )
        }
      />
    </ScreenLayout>
  );
}
