import {useMemo, useState} from 'react';

import type {Lot, LotComputation} from '@/domain/lot';
import {
  computeStakeOutFromFix,
  computeStakeOutFromStation,
} from '@/domain/lot/stakeOut';
import {useLocationFix} from '@/hooks/useLocationFix';

export type StationKind = 'tiePoint' | 'corner' | 'fix';

export function useStakeOut({tiePoint}: Lot, computation: LotComputation) {
  const {fix, requestFix} = useLocationFix();
  const [stationKind, setStationKind] = useState<StationKind>(
    computation.tieLine ? 'tiePoint' : 'corner',
  );
  const [cornerText, setCornerText] = useState('1');

  const lines = useMemo(() => {
    switch (stationKind) {
      case 'tiePoint':
        return computeStakeOutFromStation(computation, 'tiePoint');
      case 'corner':
        return computeStakeOutFromStation(computation, Number(cornerText));
      case 'fix':
        return tiePoint && fix
          ? computeStakeOutFromFix(tiePoint, computation, fix)
          : [];
    }
  }, [stationKind, cornerText, computation, tiePoint, fix]);

  function selectStationKind(kind: StationKind) {
    setStationKind(kind);
    if (kind === 'fix' && tiePoint) {
      void requestFix();
    }
  }

  return {
    stationKind,
    selectStationKind,
    cornerText,
    setCornerText,
    lines,
    fixAccuracy: stationKind === 'fix' ? fix?.accuracy : undefined,
  };
}
