import {validateGeographicPosition} from '@/domain/geodesy';

import type {
  LocationFix,
  LocationProvider,
  LocationResult,
} from './LocationProvider';

const FIX_TIMEOUT_MS = 15_000;
/** Metres. iOS shows its Precise Location switch only through a radius this large. */
export const MIN_APPROXIMATE_ACCURACY = 1000;

export type LocationProblem =
  'denied' | 'timeout' | 'unavailable' | 'approximate' | 'outsidePhilippines';

/** Only an approximate fix has both a `fix` and a `problem`. */
export interface LocationOutcome {
  fix: LocationFix | null;
  problem: LocationProblem | null;
}

/** The native timeout does not fire on every device, so this sets its own. */
function requestFixUntil(
  provider: LocationProvider,
  isHighAccuracy: boolean,
  deadlineMs: number,
): Promise<LocationResult> {
  const timeoutMs = deadlineMs - Date.now();
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({status: 'timeout'}), timeoutMs);
    provider
      .requestFix({isHighAccuracy, timeoutMs})
      .finally(() => clearTimeout(timer))
      .then(resolve, () => resolve({status: 'unavailable'}));
  });
}

/**
 * Asks for permission, then for one new fix. The timeout starts after the
 * permission prompt and covers the retry.
 */
export async function acquireLocationFix(
  provider: LocationProvider,
): Promise<LocationOutcome> {
  const permission = await provider
    .requestPermission()
    .catch(() => 'unavailable' as const);
  if (permission === 'denied' || permission === 'unavailable') {
    return {fix: null, problem: permission};
  }

  const deadlineMs = Date.now() + FIX_TIMEOUT_MS;
  let result = await requestFixUntil(provider, true, deadlineMs);
  // With approximate permission only, Android refuses a high-accuracy request.
  if (result.status === 'denied' || result.status === 'unavailable') {
    result = await requestFixUntil(provider, false, deadlineMs);
  }
  if (result.status !== 'success') {
    return {fix: null, problem: result.status};
  }

  const {fix} = result;
  if (validateGeographicPosition(fix)) {
    return {fix: null, problem: 'outsidePhilippines'};
  }
  const isApproximate =
    permission === 'approximate' || fix.accuracy >= MIN_APPROXIMATE_ACCURACY;
  return {fix, problem: isApproximate ? 'approximate' : null};
}
