import Compass from 'lucide-react-native/icons/compass';
import {View} from 'react-native';

import {AdjustmentBadge} from '@/components/AdjustmentBadge';
import {Badge} from '@/components/Badge';
import {ClosureBadge} from '@/components/ClosureBadge';
import {TiePointBadges} from '@/components/TiePointBadges';
import type {Lot, LotComputation} from '@/domain/lot';

interface StakeOutNotesProps {
  lot: Lot;
  computation: LotComputation;
  isFromFix: boolean;
}

/** Which north the bearings refer to, and how far the corners can be trusted. */
export function StakeOutNotes({
  lot,
  computation,
  isFromFix,
}: StakeOutNotesProps) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={`Bearings from ${isFromFix ? 'true' : lot.bearingBasis} north`}
        tone="primary"
        icon={Compass}
      />
      <ClosureBadge computation={computation} />
      {computation.isAdjusted && <AdjustmentBadge />}
      <TiePointBadges tiePoint={lot.tiePoint} />
    </View>
  );
}
