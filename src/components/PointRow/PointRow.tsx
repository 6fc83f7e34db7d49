import {Pressable, View} from 'react-native';

import type {ControlPoint} from '@/domain/dataset';
import {formatZone} from '@/domain/geodesy';
import {formatPointPlace} from '@/domain/search';
import type {LocationFix} from '@/services/LocationProvider';
import {mergeClasses} from '@/utils/mergeClasses';

import {ControlSymbol} from '../ControlSymbol';
import {PointOriginBadge} from '../PointOriginBadge';
import {Text} from '../Text';
import {PointRowConflict} from './PointRowConflict';
import {PointRowDistance} from './PointRowDistance';
import {PointRowWarning} from './PointRowWarning';

interface PointRowProps {
  point: ControlPoint;
  onPress: (point: ControlPoint) => void;
  /** Adds the distance and direction from this fix. */
  fix?: LocationFix | null;
  /** Another record of the monument has other coordinates. */
  hasConflict?: boolean;
  isSelected?: boolean;
  className?: string;
}

export function PointRow({
  point,
  onPress,
  fix,
  hasConflict = false,
  isSelected = false,
  className,
}: PointRowProps) {
  return (
    <Pressable
      role="button"
      testID="point-row"
      aria-selected={isSelected}
      onPress={() => onPress(point)}
      className={mergeClasses(
        'min-h-[68px] flex-row items-center gap-3 py-3 active:bg-muted',
        isSelected ? 'bg-primary-tint' : 'bg-surface',
        className,
      )}>
      <View
        aria-hidden
        className={mergeClasses(
          'h-10 w-10 items-center justify-center rounded-segment',
          isSelected ? 'bg-primary' : 'bg-primary-tint',
        )}>
        <ControlSymbol color={isSelected ? 'on-primary' : 'primary'} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-0.5">
          <Text variant="headline" className="max-w-full">
            {point.monumentId}{' '}
          </Text>
          {point.surveyNumber ? (
            <Text variant="caption" className="max-w-full pr-1.5">
              {point.surveyNumber}
            </Text>
          ) : null}
          {/* The ID of a sample point already starts with SAMPLE. */}
          {point.origin === 'imported' && (
            <PointOriginBadge origin={point.origin} />
          )}
        </View>
        <Text variant="caption">
          {formatPointPlace(point)} ·{' '}
          {formatZone(point.zone).replace(' ', '\u00A0')}
        </Text>
        {point.remarks ? <PointRowWarning text={point.remarks} /> : null}
        {hasConflict && <PointRowConflict point={point} />}
      </View>
      {fix && <PointRowDistance fix={fix} position={point.wgs84} />}
    </Pressable>
  );
}
