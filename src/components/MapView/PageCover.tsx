import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {ErrorState} from '../ErrorState';

const READY_TIMEOUT_MS = 10_000;

/** Hides the web view until its page is ready. An outdated web view never gets that far. */
export function PageCover({onRetry}: {onRetry: () => void}) {
  const isFocused = useIsFocused();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    // A hidden page has no size, so it cannot report ready.
    if (!isFocused) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return (
    <View className="absolute inset-0 bg-map-sea">
      {hasTimedOut && (
        <ErrorState
          title="The map did not start"
          message="On Android, update Android System WebView in the Play Store. Everything else in Sukat works without the map."
          onRetry={onRetry}
        />
      )}
    </View>
  );
}
