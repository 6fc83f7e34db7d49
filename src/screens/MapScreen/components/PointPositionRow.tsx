import {useNavigation} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FixCaption} from '@/components/FixCaption';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {ControlPoint} from '@/domain/dataset';
import {computeDistanceAndAzimuth} from '@/domain/geodesy';
import {formatDistanceFromFix} from '@/domain/location';
import {useLocationFix} from '@/hooks/useLocationFix';

/** How far away the point is and how far to trust its pin, beside the way to its details. */
export function PointPositionRow({point}: {point: ControlPoint}) {
  const navigation = useNavigation();
  const {fix} = useLocationFix();

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {fix && (
          <>
            <View className="flex-row items-center gap-1.5">
              <Icon icon={Navigation} color="primary" size={16} />
              <Text variant="label" className="shrink text-primary">
                {formatDistanceFromFix(
                  computeDistanceAndAzimuth(fix, point.wgs84),
                  fix.accuracy,
                )}{' '}
                from you
              </Text>
            </View>
            <FixCaption fix={fix} />
          </>
        )}
        <Text variant="caption">
          {point.datum} coordinates
          {point.datum === 'Luzon 1911' && ', pin approximate'}
        </Text>
      </View>
      <Button
        variant="text"
        label="Details"
        onPress={() => navigation.navigate('PointDetail', {pointId: point.id})}
      />
    </View>
  );
}
