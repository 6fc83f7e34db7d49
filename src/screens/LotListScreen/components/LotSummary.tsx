import {useMemo} from 'react';
import {View} from 'react-native';

import {ClosureBadge} from '@/components/ClosureBadge';
import {LotThumbnail} from '@/components/LotThumbnail';
import {Text} from '@/components/Text';
import {TiePointBadges} from '@/components/TiePointBadges';
import {
  computeLot,
  formatArea,
  formatAreaQualifier,
  formatLotName,
} from '@/domain/lot';

import {type LotEntry, formatEntryCaption} from '../lotEntries';

export function LotSummary({entry}: {entry: LotEntry}) {
  const {lot} = entry;
  const computation = useMemo(() => computeLot(lot), [lot]);
  const {area} = computation;
  const areaQualifier = formatAreaQualifier(computation);

  return (
    <View className="flex-row items-start gap-3.5">
      <LotThumbnail computation={computation} />
      <View className="flex-1 gap-1.5 pt-0.5">
        <View>
          <Text variant="headline" numberOfLines={2} className="pr-8">
            {formatLotName(lot)}
          </Text>
          <Text variant="caption">{formatEntryCaption(entry)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          {area === null ? (
            <Text className="text-secondary">No area yet</Text>
          ) : (
            <Text variant="label" className="max-w-full">
              {formatArea(area)}
              {areaQualifier !== '' && (
                <Text variant="caption">{` ${areaQualifier}`}</Text>
              )}
            </Text>
          )}
          <ClosureBadge computation={computation} />
        </View>
        <TiePointBadges tiePoint={lot.tiePoint} />
      </View>
    </View>
  );
}
