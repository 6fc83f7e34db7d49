import {useFocusEffect} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useCallback, useState} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import type {Bounds, PageMessage} from '@/domain/map';
import {useLocationFix} from '@/hooks/useLocationFix';
import type {TabScreenProps} from '@/navigation/routes';

import {useIsShortWindow} from './useIsShortWindow';
import {useMapCamera} from './useMapCamera';

const TYPING_DELAY_MS = 350;

export type PointListPanel =
  {kind: 'nearest'} | {kind: 'coincident'; bounds: Bounds};

type MapPanel = PointListPanel | {kind: 'summary'; pointId: string};

export function useMapScreen({navigation, route}: TabScreenProps<'Map'>) {
  const requestedPointId = route.params?.pointId;
  const sharedFilter = useAtomValue(pointFilterAtom);
  const {fix, problem, isLocating, requestFix} = useLocationFix();
  const {cameraMove, frameTarget} = useMapCamera();
  /** Follows `sharedFilter` only while the tab is in view, so that typing in Search runs no map query. */
  const [filter, setFilter] = useState(sharedFilter);
  /** A stack: closing a summary returns to the list that it was opened from. */
  const [panels, setPanels] = useState<MapPanel[]>([]);
  const isShortWindow = useIsShortWindow();
  // Another screen can clear the fix, and in a short window the list would cover the location notice.
  const canShowNearest = fix !== null && !(problem && isShortWindow);
  const panel = panels
    .filter(({kind}) => kind !== 'nearest' || canShowNearest)
    .at(-1);

  const closePanel = useCallback(
    () => setPanels(current => current.slice(0, -1)),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (requestedPointId) {
        setFilter(sharedFilter);
        setPanels([{kind: 'summary', pointId: requestedPointId}]);
        frameTarget({kind: 'point', pointId: requestedPointId});
        navigation.setParams({pointId: undefined});
        return undefined;
      }
      if (sharedFilter === filter) {
        return undefined;
      }
      const timer = setTimeout(
        () => {
          setFilter(sharedFilter);
          setPanels(current => current.filter(({kind}) => kind === 'nearest'));
          frameTarget({kind: 'matches', filter: sharedFilter});
        },
        sharedFilter.text === filter.text ? 0 : TYPING_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [requestedPointId, sharedFilter, filter, frameTarget, navigation]),
  );

  useFocusEffect(
    useCallback(() => {
      const subscription =
        panel &&
        BackHandler.addEventListener('hardwareBackPress', () => {
          closePanel();
          return true;
        });
      return () => subscription?.remove();
    }, [panel, closePanel]),
  );

  function selectPoint(pointId: string): void {
    setPanels(current => [
      ...current.filter(({kind}) => kind !== 'summary'),
      {kind: 'summary', pointId},
    ]);
  }

  function handlePageMessage(message: PageMessage): void {
    if (message.type === 'pointPressed') {
      setPanels([{kind: 'summary', pointId: message.pointId}]);
    } else if (message.type === 'coincidentPointsPressed') {
      setPanels([{kind: 'coincident', bounds: message.bounds}]);
    } else if (message.type === 'backgroundPressed') {
      setPanels([]);
    } else {
      return;
    }
    Keyboard.dismiss();
  }

  /** With a summary open, the user is walking to that point, so it stays. */
  async function locateUser(): Promise<void> {
    const pointId = panel?.kind === 'summary' ? panel.pointId : null;
    const newFix = await requestFix();
    if (!newFix) {
      setPanels([]);
      return;
    }
    frameTarget({kind: 'fix', fix: newFix, filter, pointId});
    setPanels(current =>
      current.at(-1)?.kind === 'summary' ? current : [{kind: 'nearest'}],
    );
  }

  return {
    filter,
    cameraMove,
    panel,
    fix,
    isLocating,
    closePanel,
    selectPoint,
    handlePageMessage,
    locateUser,
  };
}
