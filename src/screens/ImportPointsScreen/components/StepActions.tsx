import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';

interface StepActionsProps extends ComponentProps<typeof Button> {
  onPreviousStep?: () => void;
}

/** The main button of an import step, no wider than the step's content. */
export function StepActions({onPreviousStep, ...props}: StepActionsProps) {
  return (
    <ActionBar>
      <View className="mx-auto w-full max-w-[560px] flex-row gap-2">
        {onPreviousStep && (
          <Button label="Previous" variant="tonal" onPress={onPreviousStep} />
        )}
        <Button className="flex-1" {...props} />
      </View>
    </ActionBar>
  );
}
