import Geolocation from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';

import type {LocationProvider} from '../LocationProvider';
import {androidLocation} from './androidLocation';
import {createIosLocation} from './iosLocation';

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    ...(Platform.OS === 'android' ? androidLocation : createIosLocation()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
