import Geolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import type {LocationPermission, LocationProvider} from '../LocationProvider';
import {requestAndroidFix, requestIosFix} from './requestFix';

async function requestAndroidPermission(): Promise<LocationPermission> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (results[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  return results[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'denied';
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  // On iOS the library answers only the first authorization request of a
  // launch, and the user may change the answer in Settings afterwards. So the
  // prompt is awaited once, and requestFix() reports a denial.
  let iosPrompt: Promise<unknown> | undefined;
  async function requestIosPermission(): Promise<LocationPermission> {
    iosPrompt ??= new Promise<unknown>(resolve =>
      Geolocation.requestAuthorization(() => resolve(null), resolve),
    );
    await iosPrompt;
    return 'precise';
  }

  return {
    requestPermission:
      Platform.OS === 'android'
        ? requestAndroidPermission
        : requestIosPermission,

    requestFix: Platform.OS === 'android' ? requestAndroidFix : requestIosFix,

    openSystemSettings: () => Linking.openSettings(),
  };
}
