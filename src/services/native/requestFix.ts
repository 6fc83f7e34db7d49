import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type {FixOptions, LocationResult} from '../LocationProvider';

/** W3C geolocation error codes. Any other code means that no position is available. */
const STATUS_BY_ERROR_CODE: Record<number, 'denied' | 'timeout'> = {
  1: 'denied',
  3: 'timeout',
};

/** Metres. A coarser position is from cell towers, and a satellite fix may follow it. */
const SUFFICIENT_ACCURACY = 100;

/** A coarse position is reported this long before the caller's own timeout. */
const TIMEOUT_MARGIN_MS = 500;

function createResult({
  coords: {latitude, longitude, accuracy},
  timestamp,
}: GeolocationResponse): LocationResult {
  return {status: 'success', fix: {latitude, longitude, accuracy, timestamp}};
}

export function requestAndroidFix({
  isHighAccuracy,
  timeoutMs,
}: FixOptions): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(createResult(position)),
      ({code}) =>
        resolve({status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable'}),
      // The default maximumAge is infinite.
      {enableHighAccuracy: isHighAccuracy, timeout: timeoutMs, maximumAge: 0},
    ),
  );
}

/**
 * On iOS, getCurrentPosition returns Core Location's first update, which can be
 * cached or coarse. This watches until an update is new and accurate.
 */
export function requestIosFix({
  isHighAccuracy,
  timeoutMs,
}: FixOptions): Promise<LocationResult> {
  const startTime = Date.now();

  return new Promise(resolve => {
    let result: LocationResult = {status: 'timeout'};
    const timer = setTimeout(stopWatching, timeoutMs - TIMEOUT_MARGIN_MS);
    const watchId = Geolocation.watchPosition(
      position => {
        if (position.timestamp < startTime) {
          return;
        }
        result = createResult(position);
        if (position.coords.accuracy <= SUFFICIENT_ACCURACY) {
          stopWatching();
        }
      },
      ({code}) => {
        // Core Location keeps trying after any other error.
        if (STATUS_BY_ERROR_CODE[code] === 'denied') {
          result = {status: 'denied'};
          stopWatching();
        }
      },
      {enableHighAccuracy: isHighAccuracy, distanceFilter: 0},
    );

    function stopWatching() {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}
