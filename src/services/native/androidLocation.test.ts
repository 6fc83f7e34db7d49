import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createLocationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.replaceProperty(Platform, 'OS', 'android');

const OPTIONS = {isHighAccuracy: true, timeoutMs: 15_000};
const provider = createLocationProvider();

test.each([
  ['granted', 'granted', 'precise'],
  ['denied', 'granted', 'approximate'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])(
  'fine %s and coarse %s read as %s',
  async (fineResult, coarseResult, expected) => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
    });

    expect(await provider.requestPermission()).toBe(expected);
  },
);

test('a position becomes a fix with its accuracy and time', async () => {
  const coords = {latitude: 14.4, longitude: 121, accuracy: 6};
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {...coords, altitude: 50}, timestamp: 1_000_000}),
  );

  expect(await provider.requestFix(OPTIONS)).toEqual({
    status: 'success',
    fix: {...coords, timestamp: 1_000_000},
  });
});

test('a request accepts no cached position', () => {
  provider.requestFix(OPTIONS);

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    timeout: 15_000,
    maximumAge: 0,
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('error code %d reads as %s', async (code, expectedStatus) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code}),
  );

  expect(await provider.requestFix(OPTIONS)).toEqual({status: expectedStatus});
});
