import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useIsKeyboardCompact} from '@/hooks/useIsKeyboardCompact';
import {mergeClasses} from '@/utils/mergeClasses';

/** Space between the caret and the keyboard: the rest of the field and three lines of error text. */
const KEYBOARD_CLEARANCE = 96;
/** One line of error text. More would scroll the field under the header. */
const COMPACT_KEYBOARD_CLEARANCE = 40;

/** Scrolling content with the screen margins. Keeps the focused field and its error above the keyboard. */
export function ScrollBody({
  className,
  children,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const isKeyboardCompact = useIsKeyboardCompact();

  return (
    <KeyboardAwareScrollView
      bottomOffset={
        isKeyboardCompact ? COMPACT_KEYBOARD_CLEARANCE : KEYBOARD_CLEARANCE
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1}}
      {...props}>
      <View className={mergeClasses('grow gap-4 px-5 pb-6', className)}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
