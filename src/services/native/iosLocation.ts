import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type {
  FixOptions,
  LocationPermission,
  LocationResult,
} from '../LocationProvider';
import {MIN_APPROXIMATE_ACCURACY} from '../acquireLocationFix';
import {convertError, convertPosition} from './geolocationResults';

/** Metres. A coarser position is from cell towers, and a satellite fix may follow it. */
const SUFFICIENT_ACCURACY = 100;

/** With Precise Location off, Core Location computes a position only this often. */
const MAX_APPROXIMATE_AGE_MS = 20 * 60_000;

/** A coarse position is reported this long before the caller's own timeout. */
const TIMEOUT_MARGIN_MS = 500;

/** A negative accuracy marks an invalid position. */
function isUsablePosition(
  {coords: {accuracy}, timestamp}: GeolocationResponse,
  startTime: number,
): boolean {
  const maxAgeMs =
    accuracy >= MIN_APPROXIMATE_ACCURACY ? MAX_APPROXIMATE_AGE_MS : 0;
  return accuracy >= 0 && timestamp >= startTime - maxAgeMs;
}

/**
 * getCurrentPosition returns Core Location's first update, which can be cached
 * or coarse. This watches until an update is new and accurate.
 */
function watchUntilFix({
  isHighAccuracy,
  timeoutMs,
}: FixOptions): Promise<LocationResult> {
  const startTime = Date.now();
  const options = {
    enableHighAccuracy: isHighAccuracy,
    distanceFilter: 0,
    timeout: timeoutMs,
  };

  return new Promise(resolve => {
    let result: LocationResult = {status: 'timeout'};
    const timer = setTimeout(stopWatching, timeoutMs - TIMEOUT_MARGIN_MS);
    // Only this call reports an earlier denial. It would pause a running watch, so it comes first.
    Geolocation.getCurrentPosition(() => undefined, handleError, options);
    const watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      options,
    );

    function handlePosition(position: GeolocationResponse) {
      if (isUsablePosition(position, startTime)) {
        result = convertPosition(position);
        if (position.coords.accuracy <= SUFFICIENT_ACCURACY) {
          stopWatching();
        }
      }
    }

    // Core Location keeps trying after any error but a denial.
    function handleError(error: GeolocationError) {
      if (convertError(error).status === 'denied') {
        result = {status: 'denied'};
        stopWatching();
      }
    }

    function stopWatching() {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}

export function createIosLocation() {
  let firstAuthorization: Promise<unknown> | undefined;
  let pendingFix: Promise<LocationResult> | undefined;

  return {
    // The library is certain to answer only the first request of a launch, so
    // requestFix reports a denial. Later requests prompt after Allow Once expires.
    async requestPermission(): Promise<LocationPermission> {
      const authorization = new Promise<unknown>(resolve =>
        Geolocation.requestAuthorization(() => resolve(null), resolve),
      );
      firstAuthorization ??= authorization;
      await firstAuthorization;
      return 'precise';
    },

    // The library has one location manager, so concurrent requests share a watch.
    requestFix(options: FixOptions): Promise<LocationResult> {
      pendingFix ??= watchUntilFix(options).finally(() => {
        pendingFix = undefined;
      });
      return pendingFix;
    },
  };
}
