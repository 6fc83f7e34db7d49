import type {GeographicPosition} from '@/domain/geodesy';

export type LocationPermission = 'precise' | 'approximate' | 'denied';

/** A WGS84 position from the device. */
export interface LocationFix extends GeographicPosition {
  /** Radius in metres. */
  accuracy: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export type LocationResult =
  | {status: 'success'; fix: LocationFix}
  | {status: 'denied' | 'timeout' | 'unavailable'};

export interface FixOptions {
  isHighAccuracy: boolean;
  timeoutMs: number;
}

export interface LocationProvider {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<LocationPermission>;
  /** Requests one new fix, never a cached one. */
  requestFix(options: FixOptions): Promise<LocationResult>;
  openSystemSettings(): Promise<void>;
}
