import {memo} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';

import {KeyButton} from './KeyButton';

interface SubmitButtonsProps {
  /** A column beside the digits, in place of a row under them. */
  isCompact: boolean;
  canSkipTieLine: boolean;
  onDone: () => void;
  onNext: () => void;
}

export const SubmitButtons = memo(function SubmitButtons({
  isCompact,
  canSkipTieLine,
  onDone,
  onNext,
}: SubmitButtonsProps) {
  const nextLabel = canSkipTieLine ? 'Skip tie line' : 'Next course';

  return isCompact ? (
    <View className="flex-[1.25]">
      <KeyButton
        label="Done"
        variant="tonal"
        textClassName="text-control"
        onPress={onDone}
      />
      <KeyButton
        label={nextLabel}
        text={canSkipTieLine ? 'Skip' : 'Next'}
        variant="filled"
        textClassName="text-control"
        onPress={onNext}
      />
    </View>
  ) : (
    <View className="flex-row gap-2 pt-1">
      <Button
        label="Done"
        variant="tonal"
        onPress={onDone}
        className="flex-1"
      />
      <Button label={nextLabel} onPress={onNext} className="flex-[2]" />
    </View>
  );
});
