import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import {View, useWindowDimensions} from 'react-native';

import type {ControlPoint} from '@/domain/dataset';
import {usePointActions} from '@/hooks/usePointActions';

import {ActionBar} from '../ActionBar';
import {Button} from '../Button';
import {ActionTile} from './ActionTile';

/** The three tiles at the default text size. With the button, they fit a 360-point phone. */
const TILE_ROW_WIDTH = 188;

export function PointActionBar({point}: {point: ControlPoint}) {
  const actions = usePointActions(point);
  const {fontScale} = useWindowDimensions();

  return (
    <ActionBar>
      <View className="mx-auto max-w-[640px] flex-1 flex-row flex-wrap-reverse gap-2">
        <Button
          label="Plot a lot"
          icon={Pentagon}
          onPress={actions.plotLot}
          className="grow px-2"
        />
        <View
          style={{flexBasis: TILE_ROW_WIDTH * Math.max(fontScale, 1)}}
          className="grow flex-row gap-2">
          <ActionTile
            label="Convert"
            accessibilityLabel="Send to Converter"
            icon={ArrowLeftRight}
            onPress={actions.sendToConverter}
          />
          <ActionTile
            label="Centre"
            accessibilityLabel="Centre on map"
            icon={MapPin}
            onPress={actions.centreOnMap}
          />
          <ActionTile
            label="Copy"
            accessibilityLabel="Copy coordinates"
            icon={Copy}
            onPress={actions.copyCoordinates}
          />
        </View>
      </View>
    </ActionBar>
  );
}
