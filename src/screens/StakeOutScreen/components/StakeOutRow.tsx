import {useAtomValue} from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {View} from 'react-native';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import {Figure} from '@/components/Figure';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {formatDms, formatLength} from '@/domain/geodesy';
import {formatFixDistance} from '@/domain/location';
import {formatBearing, roundBearing} from '@/domain/lot';
import type {StakeOutLine} from '@/domain/lot/stakeOut';

interface StakeOutRowProps {
  line: StakeOutLine;
  /** Metres. Set for a line from a GPS fix, whose values are rounded to match. */
  fixAccuracy?: number;
}

function formatAzimuth(
  bearingDeg: number,
  precision: 'degree' | 'second',
): string {
  const roundedDeg = roundBearing(bearingDeg, precision);
  return precision === 'degree' ? `${roundedDeg}°` : formatDms(roundedDeg, 0);
}

export function StakeOutRow({
  line: {target, bearingDeg, distance},
  fixAccuracy,
}: StakeOutRowProps) {
  const decimals = useAtomValue(decimalsAtom);
  const isFromFix = fixAccuracy !== undefined;
  const precision = isFromFix ? 'degree' : 'second';

  return (
    <View
      accessible
      testID={`stake-out:${target}`}
      className="mx-5 flex-row items-center gap-3 border-t border-border py-3">
      <View
        style={{transform: [{rotate: `${Math.round(bearingDeg ?? 0)}deg`}]}}
        className="h-10 w-10 items-center justify-center rounded-full bg-muted">
        <Icon
          icon={bearingDeg === null ? CircleDot : ArrowUp}
          color={target === 'tiePoint' ? 'primary' : 'accent'}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="label">
            {target === 'tiePoint' ? 'Tie point' : `Corner ${target}`}
          </Text>
          {bearingDeg !== null && (
            <Figure className="ml-auto">
              {formatBearing(bearingDeg, precision)}
            </Figure>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="caption">
            {bearingDeg === null
              ? 'Too near for a bearing'
              : `Azimuth ${formatAzimuth(bearingDeg, precision)}`}
          </Text>
          <Figure className="ml-auto">
            {isFromFix
              ? formatFixDistance(distance, fixAccuracy)
              : formatLength(distance, decimals)}
          </Figure>
        </View>
      </View>
    </View>
  );
}
