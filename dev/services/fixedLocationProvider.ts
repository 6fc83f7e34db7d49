import type {
  LocationPermission,
  LocationProvider,
} from '@/services/LocationProvider';

const LAS_PINAS = {latitude: 14.445, longitude: 120.9771};

function parsePosition(scenario: string | null) {
  const [latitude, longitude] = scenario?.split(',').map(Number) ?? [];
  return latitude === undefined || longitude === undefined
    ? LAS_PINAS
    : {latitude, longitude};
}

/** `scenario` is `denied`, `timeout`, `approximate`, a WGS84 `LATITUDE,LONGITUDE`, or null for Las Piñas. */
export function createFixedLocationProvider(
  scenario: string | null,
): LocationProvider {
  const permission: LocationPermission =
    scenario === 'denied' || scenario === 'approximate' ? scenario : 'precise';

  return {
    requestPermission: async () => permission,
    async requestFix({isHighAccuracy}) {
      if (scenario === 'denied' || scenario === 'timeout') {
        return {status: scenario};
      }
      // Android fails a high-accuracy request that has only approximate permission.
      if (permission === 'approximate' && isHighAccuracy) {
        return {status: 'unavailable'};
      }
      return {
        status: 'success',
        fix: {
          ...parsePosition(scenario),
          accuracy: permission === 'approximate' ? 2000 : 5,
          timestamp: Date.now(),
        },
      };
    },
    openSystemSettings: async () =>
      console.info('A phone opens the system settings here.'),
  };
}
