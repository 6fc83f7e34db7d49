import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapIcon from 'lucide-react-native/icons/map';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {Platform, Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useIsTablet} from '@/hooks/useIsTablet';
import {mergeClasses} from '@/utils/mergeClasses';

import type {TabRoutes} from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Map: MapIcon,
  Search,
  Converter: ArrowLeftRight,
  Lots: Pentagon,
  Settings,
};

/** iOS has no tab trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A bottom bar on a phone and a side rail on a tablet. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const isRail = useIsTablet();

  return (
    <View
      role="tablist"
      style={{
        paddingTop: isRail ? insets.top : 0,
        paddingRight: isRail ? 0 : insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
      className={mergeClasses(
        'border-border bg-surface',
        isRail ? 'justify-center border-r' : 'flex-row border-t',
      )}>
      {state.routes.map(({name}, index) => {
        const isSelected = state.index === index;
        return (
          <Pressable
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className={mergeClasses(
              'items-center justify-center gap-0.5 active:opacity-60',
              isRail ? 'h-20 w-[84px] shrink' : 'flex-1 py-2',
            )}>
            <View
              className={mergeClasses(
                'h-8 w-14 items-center justify-center rounded-card',
                isSelected ? 'bg-primary-tint' : 'bg-surface',
              )}>
              <Icon
                icon={TAB_ICONS[name as keyof TabRoutes]}
                size={22}
                color={isSelected ? 'primary' : 'secondary'}
              />
            </View>
            <Text
              variant="badge"
              allowFontScaling={false}
              className={mergeClasses(
                'text-[12px] leading-[16px]',
                isSelected ? 'text-primary' : 'text-secondary',
              )}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
