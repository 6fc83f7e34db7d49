import type {NetworkMonitor} from '@/services/NetworkMonitor';

export function createBrowserNetworkMonitor(
  isForcedOffline: boolean,
): NetworkMonitor {
  return {
    isOnline: () => !isForcedOffline && navigator.onLine,
    subscribe(onChange) {
      addEventListener('online', onChange);
      addEventListener('offline', onChange);
      return () => {
        removeEventListener('online', onChange);
        removeEventListener('offline', onChange);
      };
    },
  };
}
