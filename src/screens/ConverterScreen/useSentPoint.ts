import {useEffect, useEffectEvent, useState} from 'react';

import type {ControlPoint} from '@/domain/dataset';
import {usePoint} from '@/hooks/usePoint';
import {useToast} from '@/hooks/useToast';
import type {TabScreenProps} from '@/navigation/routes';

/** Passes each point from Send to Converter to `onReceive`, and returns the latest one. */
export function useSentPoint(
  {route, navigation}: TabScreenProps<'Converter'>,
  onReceive: (point: ControlPoint) => void,
): ControlPoint | null {
  const toast = useToast();
  const {data: point, isPending} = usePoint(route.params?.pointId);
  const [latestPoint, setLatestPoint] = useState<ControlPoint | null>(null);
  if (point && point !== latestPoint) {
    setLatestPoint(point);
  }

  const receivePoint = useEffectEvent(() => {
    if (point) {
      onReceive(point);
    } else {
      toast.showError('The control point could not be read. Send it again.');
    }
    // Lets the same point be sent again.
    navigation.setParams({pointId: undefined});
  });

  useEffect(() => {
    if (!isPending) {
      receivePoint();
    }
  }, [isPending, point]);

  return latestPoint;
}
