import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';

import {InsetSeparator} from '@/components/InsetSeparator';
import {ScreenHeader} from '@/components/ScreenHeader';
import type {ParsedLot} from '@/domain/lot';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import {LotChoiceRow} from './LotChoiceRow';

interface LotChoiceStepProps {
  lots: readonly ParsedLot[];
  /** Index of the lot whose review has corrections. */
  correctedIndex: number | null;
  onChoose: (parsedLot: ParsedLot) => void;
}

export function LotChoiceStep({
  lots,
  correctedIndex,
  onChoose,
}: LotChoiceStepProps) {
  const [pendingLot, setPendingLot] = useState<ParsedLot | null>(null);
  return (
    <>
      <ScreenHeader
        title="Which lot?"
        subtitle={`The text describes ${lots.length} lots`}
      />
      <View className="w-full max-w-[640px] flex-1 self-center">
        <FlashList
          data={lots}
          ItemSeparatorComponent={InsetSeparator}
          renderItem={({item, index}) => (
            <LotChoiceRow
              parsedLot={item}
              index={index}
              onPress={() =>
                (correctedIndex ?? index) === index
                  ? onChoose(item)
                  : setPendingLot(item)
              }
            />
          )}
        />
      </View>
      <ConfirmSheet
        isVisible={pendingLot !== null}
        title="Review another lot?"
        message="This discards your corrections to the lot you were reviewing."
        confirmLabel="Discard"
        onConfirm={() => pendingLot && onChoose(pendingLot)}
        onClose={() => setPendingLot(null)}
      />
    </>
  );
}
