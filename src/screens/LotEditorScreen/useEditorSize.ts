import {useWindowDimensions} from 'react-native';

/** Points. */
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

/** Returns the directions in which the window is too small for the editor's regular layout. */
export function useEditorSize() {
  const {width, height} = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
