import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

/** Holds a status bar, a header, one field with its label and error, and a row of buttons. */
const MIN_REGULAR_HEIGHT = 280;

/** True while the keyboard leaves room for little more than the focused field, as on a phone in landscape. */
export function useIsKeyboardCompact(): boolean {
  const windowHeight = useWindowDimensions().height;
  const {isVisible, height} = useKeyboardState();
  return isVisible && windowHeight - height < MIN_REGULAR_HEIGHT;
}
