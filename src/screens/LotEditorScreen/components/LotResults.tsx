import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {ClosureBanner} from '@/components/ClosureBanner';
import {
  BEARING_BASIS_LABELS,
  formatArea,
  formatAreaQualifier,
  formatBearing,
  formatHectares,
  formatQuantity,
} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';

import {keypadTargetAtom, previewLotAtom} from '../atoms';
import {ResultFigure} from './ResultFigure';

function formatAreaDifference(difference: number): string {
  const text = formatArea(difference);
  return `${text.startsWith('-') ? text.replace('-', '−') : `+${text}`} vs title`;
}

export function LotResults() {
  const isKeypadOpen = useAtomValue(keypadTargetAtom) !== null;
  const navigation = useNavigation();
  const openLot = useOpenLot();
  const {lot, computation} = useAtomValue(previewLotAtom) ?? openLot;
  const {
    area,
    areaComparison,
    perimeter,
    misclosure,
    misclosureBearingDeg,
    verdict,
    isAreaUnreliable,
  } = computation;
  const isClosureChecked = verdict !== null && verdict !== 'notChecked';

  const areaNotes = [
    area !== null && formatHectares(area),
    areaComparison && formatAreaDifference(areaComparison.difference),
  ];

  return (
    <View className="gap-2.5 px-5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <ResultFigure
          label="Area"
          qualifier={formatAreaQualifier(computation)}
          isUnreliable={isAreaUnreliable}
          value={area === null ? null : formatQuantity(area, 2)}
          unit="m²"
          note={areaNotes.filter(Boolean).join('\n')}
        />
        <ResultFigure
          label="Perimeter"
          value={perimeter > 0 ? formatQuantity(perimeter, 2) : null}
          unit="m"
          note={
            perimeter > 0
              ? `${BEARING_BASIS_LABELS[lot.bearingBasis]} bearings`
              : null
          }
        />
        <ResultFigure
          label="Misclosure"
          value={isClosureChecked ? formatQuantity(misclosure, 3) : null}
          unit="m"
          note={
            isClosureChecked && misclosureBearingDeg !== null
              ? formatBearing(misclosureBearingDeg, 'minute')
              : null
          }
        />
      </View>
      {!isKeypadOpen && (
        <ClosureBanner
          computation={computation}
          isBrief
          onPress={() => navigation.navigate('CheckClosure')}
        />
      )}
    </View>
  );
}
