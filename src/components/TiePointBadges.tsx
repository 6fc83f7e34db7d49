import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {View} from 'react-native';

import type {TiePoint} from '@/domain/lot/types';

import {Badge} from './Badge';

interface TiePointBadgesProps {
  tiePoint: TiePoint | null;
  isMissing: boolean;
}

export function TiePointBadges({tiePoint, isMissing}: TiePointBadgesProps) {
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
