import {useEffect, useState} from 'react';

import {formatFixAccuracy, formatFixAge} from '@/domain/location';
import type {LocationFix} from '@/services/LocationProvider';

import {Text} from './Text';

const REFRESH_INTERVAL_MS = 10_000;

interface FixCaptionProps {
  fix: LocationFix;
  className?: string;
}

/** `GPS ±5 m · 2 min ago`, kept current. */
export function FixCaption({fix, className}: FixCaptionProps) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text variant="caption" className={className}>
      GPS {formatFixAccuracy(fix.accuracy)} ·{' '}
      {formatFixAge(nowMs - fix.timestamp)}
    </Text>
  );
}
