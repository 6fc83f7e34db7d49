import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {useIsTablet} from '@/hooks/useIsTablet';
import {ConverterScreen} from '@/screens/ConverterScreen';
import {LotListScreen} from '@/screens/LotListScreen';
import {MapScreen} from '@/screens/MapScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';

import {TabBar} from './TabBar';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const isTablet = useIsTablet();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Converter" component={ConverterScreen} />
      <Tab.Screen name="Lots" component={LotListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
