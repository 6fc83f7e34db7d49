import {View} from 'react-native';

import type {ControlPoint} from '@/domain/dataset';
import {formatPointPlace} from '@/domain/search';

import {PointBadges} from './PointBadges';
import {Text} from './Text';

/** The monument ID with what makes it unique, and its badges. */
export function PointHeading({point}: {point: ControlPoint}) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="display" role="heading" className="max-w-full">
          {point.monumentId}
        </Text>
        <PointBadges point={point} />
      </View>
      <Text className="text-secondary">
        {point.surveyNumber && `${point.surveyNumber} · `}
        {formatPointPlace(point)}
      </Text>
    </View>
  );
}
