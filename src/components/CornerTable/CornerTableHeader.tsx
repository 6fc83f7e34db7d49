import Copy from 'lucide-react-native/icons/copy';
import {View} from 'react-native';

import {
  BEARING_BASIS_LABELS,
  type BearingBasis,
  type TiePoint,
} from '@/domain/lot';

import {AdjustmentBadge} from '../AdjustmentBadge';
import {Badge} from '../Badge';
import {Button} from '../Button';
import {SectionHeader} from '../SectionHeader';
import {SwitchRow} from '../SwitchRow';
import {TiePointBadges} from '../TiePointBadges';

interface CornerTableHeaderProps {
  tiePoint: TiePoint;
  bearingBasis: BearingBasis;
  isAdjusted: boolean;
  includesWgs84: boolean;
  onToggleWgs84: (includesWgs84: boolean) => void;
  onCopyAll: () => void;
}

export function CornerTableHeader({
  tiePoint,
  bearingBasis,
  isAdjusted,
  includesWgs84,
  onToggleWgs84,
  onCopyAll,
}: CornerTableHeaderProps) {
  return (
    <View className="px-5 pt-1">
      <SectionHeader title="Coordinates">
        <Button
          variant="text"
          icon={Copy}
          label="Copy all"
          onPress={onCopyAll}
        />
      </SectionHeader>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={`${BEARING_BASIS_LABELS[bearingBasis]} bearings`} />
        {isAdjusted && <AdjustmentBadge />}
        <TiePointBadges tiePoint={tiePoint} isMissing={false} />
      </View>
      <SwitchRow
        title="Show WGS84"
        subtitle={
          tiePoint.datum === 'Luzon 1911'
            ? 'Approximate from Luzon 1911: typically 2–20 m off'
            : undefined
        }
        value={includesWgs84}
        onChange={onToggleWgs84}
      />
    </View>
  );
}
