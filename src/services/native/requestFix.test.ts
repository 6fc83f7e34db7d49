import Geolocation from '@react-native-community/geolocation';

import {requestAndroidFix, requestIosFix} from './requestFix';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const OPTIONS = {isHighAccuracy: true, timeoutMs: 15_000};
const START_TIME = 1_000_000;

function createPosition(accuracy, timestamp = START_TIME) {
  return {
    coords: {latitude: 14.4, longitude: 121, accuracy, altitude: 50},
    timestamp,
  };
}

function emitIosPositions(...positions) {
  positions.forEach(Geolocation.watchPosition.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: START_TIME});
});

describe('on Android', () => {
  test('a position becomes a fix with its accuracy and time', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess(createPosition(6)),
    );

    expect(await requestAndroidFix(OPTIONS)).toEqual({
      status: 'success',
      fix: {latitude: 14.4, longitude: 121, accuracy: 6, timestamp: START_TIME},
    });
  });

  test('a request accepts no cached position', () => {
    requestAndroidFix(OPTIONS);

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

    expect(await requestAndroidFix(OPTIONS)).toEqual({status: expectedStatus});
  });
});

describe('on iOS', () => {
  test('a cached position is ignored', async () => {
    const result = requestIosFix(OPTIONS);

    emitIosPositions(createPosition(5, START_TIME - 60_000));
    jest.advanceTimersByTime(OPTIONS.timeoutMs);

    expect(await result).toEqual({status: 'timeout'});
  });

  test('an accurate position replaces a coarse one', async () => {
    const result = requestIosFix(OPTIONS);

    emitIosPositions(createPosition(1400), createPosition(8));

    expect(await result).toMatchObject({fix: {accuracy: 8}});
  });

  test('a coarse position is reported before the timeout if no other follows', async () => {
    const result = requestIosFix(OPTIONS);

    emitIosPositions(createPosition(1400));
    jest.advanceTimersByTime(OPTIONS.timeoutMs - 1);

    expect(await result).toMatchObject({fix: {accuracy: 1400}});
  });

  test('a denial is reported at once', async () => {
    const result = requestIosFix(OPTIONS);

    Geolocation.watchPosition.mock.lastCall[1]({code: 1});

    expect(await result).toEqual({status: 'denied'});
  });

  test('the watch stops after the fix', () => {
    requestIosFix(OPTIONS);

    emitIosPositions(createPosition(8));

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});
