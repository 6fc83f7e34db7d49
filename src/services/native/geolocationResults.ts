import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';

import type {LocationResult} from '../LocationProvider';

/** W3C geolocation error codes. Any other code means that no position is available. */
const STATUS_BY_ERROR_CODE: Record<number, 'denied' | 'timeout'> = {
  1: 'denied',
  3: 'timeout',
};

export function convertPosition({
  coords: {latitude, longitude, accuracy},
  timestamp,
}: GeolocationResponse): LocationResult {
  return {status: 'success', fix: {latitude, longitude, accuracy, timestamp}};
}

export function convertError({code}: GeolocationError): LocationResult {
  return {status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable'};
}
