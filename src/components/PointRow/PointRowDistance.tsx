import {View} from 'react-native';

import {
  type GeographicPosition,
  computeDistanceAndAzimuth,
} from '@/domain/geodesy';
import {formatCompassDirection, formatFixDistance} from '@/domain/location';
import type {LocationFix} from '@/services/LocationProvider';

import {Text} from '../Text';

interface PointRowDistanceProps {
  fix: LocationFix;
  /** WGS84. */
  position: GeographicPosition;
}

export function PointRowDistance({fix, position}: PointRowDistanceProps) {
  const {distance, azimuthDeg} = computeDistanceAndAzimuth(fix, position);
  // Inside the accuracy circle, the point may lie in any direction.
  const hasDirection = distance > fix.accuracy;

  return (
    <View className="items-end gap-0.5">
      <Text variant="label" testID="point-distance">
        {formatFixDistance(distance, fix.accuracy)}
      </Text>
      {hasDirection && (
        <Text variant="caption">{formatCompassDirection(azimuthDeg)}</Text>
      )}
    </View>
  );
}
