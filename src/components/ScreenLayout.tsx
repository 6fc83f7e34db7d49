import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, use} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsTablet} from '@/hooks/useIsTablet';

/** The root of a screen. Pads each safe-area edge that the tab bar does not cover. */
export function ScreenLayout({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-surface"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isTab && !isTablet ? 0 : insets.bottom,
        paddingLeft: isTab && isTablet ? 0 : insets.left,
      }}>
      {children}
    </View>
  );
}
