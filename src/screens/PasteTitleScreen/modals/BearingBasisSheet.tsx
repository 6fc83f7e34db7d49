import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import type {BearingBasis, Lot} from '@/domain/lot';
import {BottomSheet, useSheetAction} from '@/modals/BottomSheet';

import {describeTrueBearingShift} from '../reviewText';

interface BearingBasisSheetProps {
  lot: Lot;
  isVisible: boolean;
  onChoose: (bearingBasis: BearingBasis) => void;
  onClose: () => void;
}

/** Asked last, when the tie point is settled and the shift is known. Neither answer is the default. */
export function BearingBasisSheet({
  lot,
  isVisible,
  onChoose,
  onClose,
}: BearingBasisSheetProps) {
  const {runAfterClose, onClosed} = useSheetAction(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title="The title says “bearings true”"
      onClose={onClose}
      onClosed={onClosed}
      footer={
        <>
          <Button
            variant="tonal"
            label="Use Grid"
            onPress={() => runAfterClose(() => onChoose('grid'))}
            className="flex-1"
          />
          <Button
            variant="tonal"
            label="Use True"
            onPress={() => runAfterClose(() => onChoose('true'))}
            className="flex-1"
          />
        </>
      }>
      <Text>{describeTrueBearingShift(lot)}</Text>
      <Text variant="caption">
        Shape, area and closure are the same either way. You can change this
        later in the lot’s Details.
      </Text>
    </BottomSheet>
  );
}
