import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createLocationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FIX_OPTIONS = {isHighAccuracy: true, timeoutMs: 15_000};
const POSITION = {
  coords: {latitude: 14.4, longitude: 121, accuracy: 6, altitude: 50},
  timestamp: 1000,
};

test.each([
  ['granted', 'granted', 'precise'],
  ['denied', 'granted', 'approximate'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])(
  'on Android, fine %s and coarse %s read as %s',
  async (fineResult, coarseResult, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
    });

    expect(await createLocationProvider().requestPermission()).toBe(expected);
  },
);

test('on iOS, a second permission request settles although the library answers only once', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockImplementationOnce(onSuccess =>
    onSuccess(),
  );
  const provider = createLocationProvider();
  await provider.requestPermission();

  expect(await provider.requestPermission()).toBe('precise');
});

test('a position becomes a fix with its accuracy and time', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(POSITION),
  );

  expect(await createLocationProvider().requestFix(FIX_OPTIONS)).toEqual({
    status: 'success',
    fix: {latitude: 14.4, longitude: 121, accuracy: 6, timestamp: 1000},
  });
});

test('a request accepts no cached position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(POSITION),
  );

  await createLocationProvider().requestFix(FIX_OPTIONS);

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

  expect(await createLocationProvider().requestFix(FIX_OPTIONS)).toEqual({
    status: expectedStatus,
  });
});
