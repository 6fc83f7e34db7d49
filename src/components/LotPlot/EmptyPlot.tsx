import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {View} from 'react-native';

import type {Size} from '@/domain/lot/plot';

import {Illustration} from '../Illustration';
import {Text} from '../Text';

const MIN_ILLUSTRATED_HEIGHT = 180;

export function EmptyPlot({size}: {size: Size}) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 px-16">
      {size.height >= MIN_ILLUSTRATED_HEIGHT && (
        <Illustration icon={PencilRuler} tone="primary" />
      )}
      <Text className="text-center text-secondary">
        The lot is drawn as you enter it
      </Text>
    </View>
  );
}
