import {View} from 'react-native';

import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {formatConvergence} from '@/domain/geodesy';
import {BEARING_BASIS_LABELS} from '@/domain/lot/traverse';
import type {Lot} from '@/domain/lot/types';
import {useOpenLot} from '@/hooks/useOpenLot';

const SEGMENTS = (['grid', 'true'] as const).map(value => ({
  value,
  label: BEARING_BASIS_LABELS[value],
}));

function describeBasis(
  {bearingBasis, tiePoint}: Lot,
  rotationDeg: number,
): string {
  if (bearingBasis === 'grid') {
    return 'Courses plot as written. Choose True if the title says “bearings true”.';
  }
  return tiePoint
    ? `Courses are turned to the grid by the convergence at the tie point, ${formatConvergence(-rotationDeg)}.`
    : 'The convergence applies once the lot has a tie point.';
}

export function BearingBasisField() {
  const {lot, computation, editLot} = useOpenLot();

  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        Bearing basis
      </Text>
      <SegmentedControl
        label="Bearing basis"
        segments={SEGMENTS}
        value={lot.bearingBasis}
        onChange={bearingBasis =>
          editLot(current => ({...current, bearingBasis}))
        }
      />
      <Text variant="caption">
        {describeBasis(lot, computation.rotationDeg)}
      </Text>
    </View>
  );
}
