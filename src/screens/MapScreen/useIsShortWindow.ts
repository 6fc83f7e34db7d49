import {useWindowDimensions} from 'react-native';

/** Below this, the search field, a pin and a whole summary do not fit above each other. */
const MIN_REGULAR_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
