import BootSplash from 'react-native-bootsplash';

import type {SplashScreen} from '../SplashScreen';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({fade: true}),
};
