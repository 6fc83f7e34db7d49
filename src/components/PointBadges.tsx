import History from 'lucide-react-native/icons/history';
import {View} from 'react-native';

import type {ControlPoint} from '@/domain/dataset';
import {formatZone} from '@/domain/geodesy';

import {Badge} from './Badge';
import {PointOriginBadge} from './PointOriginBadge';

export function PointBadges({
  point,
}: {
  point: Pick<ControlPoint, 'zone' | 'datum' | 'origin'>;
}) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <Badge label={formatZone(point.zone)} tone="primary" />
      {point.datum === 'PRS92' ? (
        <Badge label={point.datum} tone="primary" />
      ) : (
        <Badge label={point.datum} tone="warning" icon={History} />
      )}
      <PointOriginBadge origin={point.origin} />
    </View>
  );
}
