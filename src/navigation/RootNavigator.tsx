import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {AboutScreen} from '@/screens/AboutScreen';
import {CheckClosureScreen} from '@/screens/CheckClosureScreen';
import {ImportPointsScreen} from '@/screens/ImportPointsScreen';
import {LotEditorScreen} from '@/screens/LotEditorScreen';
import {PasteTitleScreen} from '@/screens/PasteTitleScreen';
import {PointDetailScreen} from '@/screens/PointDetailScreen';
import {StakeOutScreen} from '@/screens/StakeOutScreen';
import {TiePointScreen} from '@/screens/TiePointScreen';

import {TabNavigator} from './TabNavigator';
import type {StackRoutes} from './routes';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PointDetail" component={PointDetailScreen} />
        <Stack.Screen name="LotEditor" component={LotEditorScreen} />
        <Stack.Screen name="TiePoint" component={TiePointScreen} />
        <Stack.Screen name="PasteTitle" component={PasteTitleScreen} />
        <Stack.Screen name="CheckClosure" component={CheckClosureScreen} />
        <Stack.Screen name="StakeOut" component={StakeOutScreen} />
        <Stack.Screen name="ImportPoints" component={ImportPointsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
