import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';

import type {
  FixOptions,
  LocationPermission,
  LocationResult,
} from '../LocationProvider';
import {convertError, convertPosition} from './geolocationResults';

async function requestPermission(): Promise<LocationPermission> {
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

function requestFix({
  isHighAccuracy,
  timeoutMs,
}: FixOptions): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => resolve(convertError(error)),
      // The default maximumAge is infinite.
      {enableHighAccuracy: isHighAccuracy, timeout: timeoutMs, maximumAge: 0},
    ),
  );
}

export const androidLocation = {requestPermission, requestFix};
