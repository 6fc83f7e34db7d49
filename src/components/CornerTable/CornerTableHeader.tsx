import Copy from 'lucide-react-native/icons/copy';
import {View} from 'react-native';

import type {LotComputation, TiePoint} from '@/domain/lot';

import {AdjustmentBadge} from '../AdjustmentBadge';
import {Button} from '../Button';
import {ClosureBadge} from '../ClosureBadge';
import {SwitchRow} from '../SwitchRow';
import {TiePointBadges} from '../TiePointBadges';

interface CornerTableHeaderProps {
  tiePoint: TiePoint;
  computation: LotComputation;
  includesWgs84: boolean;
  onToggleWgs84: (includesWgs84: boolean) => void;
  onCopyAll: () => void;
}

export function CornerTableHeader({
  tiePoint,
  computation,
  includesWgs84,
  onToggleWgs84,
  onCopyAll,
}: CornerTableHeaderProps) {
  const {isAdjusted, isAreaUnreliable} = computation;

  return (
    <View className="gap-1.5 px-5 pb-1.5">
      <View className="flex-row items-center justify-between gap-4">
        <View className="max-w-40 flex-1">
          <SwitchRow
            title="Show WGS84"
            value={includesWgs84}
            onChange={onToggleWgs84}
          />
        </View>
        <Button
          variant="text"
          icon={Copy}
          label="Copy all"
          onPress={onCopyAll}
        />
      </View>
      {(isAdjusted || isAreaUnreliable) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isAreaUnreliable && <ClosureBadge computation={computation} />}
          {isAdjusted && <AdjustmentBadge />}
        </View>
      )}
      <TiePointBadges tiePoint={tiePoint} />
    </View>
  );
}
