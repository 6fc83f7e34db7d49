import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {View} from 'react-native';

import type {TiePoint} from '@/domain/lot/types';
import {usePoint} from '@/hooks/usePoint';

import {Badge} from './Badge';

export function TiePointBadges({tiePoint}: {tiePoint: TiePoint | null}) {
  // An ID derives from its record, so a point that an update moved is missing too.
  const isMissing = usePoint(tiePoint?.pointId ?? undefined).data === null;

  if (!tiePoint?.isSample && !isMissing) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tiePoint?.isSample && (
        <Badge label="Sample tie point" tone="warning" icon={FlaskConical} />
      )}
      {isMissing && (
        <Badge
          label="Tie point not in current dataset"
          tone="warning"
          icon={CircleAlert}
        />
      )}
    </View>
  );
}
