import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';

import {toastAtom} from '@/atoms/toastAtom';
import {SHADOWS} from '@/constants/tokens';
import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {Text} from './Text';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 88;

const TOAST_STYLES = {
  success: {
    icon: CircleCheck,
    backgroundClass: 'bg-foreground',
    durationMs: 2000,
  },
  danger: {icon: TriangleAlert, backgroundClass: 'bg-danger', durationMs: 6000},
};

// The library's own avoidance misses a keyboard that is already open.
function getKeyboardHeight(): number {
  return KeyboardController.isVisible() ? KeyboardController.state().height : 0;
}

/** Shows the latest message of `useToast`, in place of the one before. */
export function ToastHost() {
  const message = useAtomValue(toastAtom);

  useEffect(() => {
    if (!message) {
      return;
    }
    const {icon, backgroundClass, durationMs} = TOAST_STYLES[message.tone];
    const toast: unknown = Toast.show(
      <View
        style={SHADOWS.floating}
        className={mergeClasses(
          'max-w-[480px] flex-row items-center gap-2 rounded-control px-4 py-3',
          backgroundClass,
        )}>
        <Icon icon={icon} color="surface" />
        <Text variant="label" className="shrink text-surface">
          {message.text}
        </Text>
      </View>,
      {
        containerStyle: {padding: 0, backgroundColor: 'transparent'},
        duration: durationMs,
        keyboardAvoiding: false,
        opacity: 1,
        position: -(BOTTOM_OFFSET + getKeyboardHeight()),
        shadow: false,
      },
    );
    AccessibilityInfo.announceForAccessibility(message.text);
    return () => Toast.hide(toast);
  }, [message]);

  return null;
}
