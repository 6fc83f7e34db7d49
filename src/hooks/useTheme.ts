import {useColorScheme} from 'react-native';

import {COLORS, type Colors, type ThemeName} from '@/constants/tokens';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns colour values for props that take no class, such as SVG fills. */
export function useColors(): Colors {
  return COLORS[useThemeName()];
}
