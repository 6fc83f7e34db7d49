import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createLocationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
}));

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
