import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {COLORS} from '@/constants/tokens';
import {useThemeName} from '@/hooks/useTheme';

export function useNavigationTheme(): Theme {
  const themeName = useThemeName();

  return useMemo(() => {
    const colors = COLORS[themeName];
    return {
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    };
  }, [themeName]);
}
