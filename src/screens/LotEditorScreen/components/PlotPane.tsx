import {useAtomValue} from 'jotai';
import MapIcon from 'lucide-react-native/icons/map';
import Pentagon from 'lucide-react-native/icons/pentagon';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {LotMap} from '@/components/LotMap';
import {LotPlot} from '@/components/LotPlot';
import {type CourseTarget, getTargetCourse} from '@/domain/lot/editing';
import {useOpenLot} from '@/hooks/useOpenLot';

import {keypadTargetAtom, previewLotAtom} from '../atoms';
import type {CourseActions} from '../useCourseActions';

interface PlotPaneProps {
  actions: CourseActions;
  selectedTarget: CourseTarget | null;
  isMapChosen: boolean;
  onToggleMap: () => void;
}

/** A new course has a line only while the preview includes it. */
function getLineIndex(
  target: CourseTarget | null,
  hasPreview: boolean,
): number | null {
  return target?.kind === 'existing' || (target?.kind === 'new' && hasPreview)
    ? target.index
    : null;
}

/** The plot, which follows the keypad, or the map. */
export function PlotPane({
  actions,
  selectedTarget,
  isMapChosen,
  onToggleMap,
}: PlotPaneProps) {
  const openLot = useOpenLot();
  const preview = useAtomValue(previewLotAtom);
  const isKeypadOpen = useAtomValue(keypadTargetAtom) !== null;
  const {lot, computation} = preview ?? openLot;

  const selectLine = (target: CourseTarget) => {
    if (!isKeypadOpen) {
      actions.selectCourse(target);
    } else if (getTargetCourse(lot, target)) {
      actions.editCourse(target);
    }
  };

  return (
    <View className="flex-1 overflow-hidden">
      {isMapChosen && !isKeypadOpen ? (
        <LotMap lot={lot} computation={computation} />
      ) : (
        <LotPlot
          computation={computation}
          tiePointName={lot.tiePoint?.name}
          hasTopLeftButton={!isKeypadOpen}
          selectedCourseIndex={getLineIndex(selectedTarget, preview !== null)}
          onSelectCourse={index => selectLine({kind: 'existing', index})}
          isTieLineSelected={selectedTarget?.kind === 'tieLine'}
          onSelectTieLine={() => selectLine({kind: 'tieLine'})}
        />
      )}
      {!isKeypadOpen && (
        <IconButton
          variant="floating"
          icon={isMapChosen ? Pentagon : MapIcon}
          label={isMapChosen ? 'Show plot' : 'Show map'}
          onPress={onToggleMap}
          className="absolute left-3 top-3"
        />
      )}
    </View>
  );
}
