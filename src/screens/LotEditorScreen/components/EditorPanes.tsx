import type {ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {SplitView} from '@/components/SplitView';
import {useIsTablet} from '@/hooks/useIsTablet';
import {mergeClasses} from '@/utils/mergeClasses';

import {LotResults} from './LotResults';

const PHONE_PLOT_HEIGHT_RATIO = 0.3;

interface EditorPanesProps {
  plot: ReactNode;
  isKeypadOpen: boolean;
  children: ReactNode;
}

/** Puts `plot` above `children` on an upright phone, and beside them in a wider window. */
export function EditorPanes({plot, isKeypadOpen, children}: EditorPanesProps) {
  const isTablet = useIsTablet();
  const {width, height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isLandscapePhone = !isTablet && width > height;
  const isPlotFlexible = !isTablet && (isKeypadOpen || isLandscapePhone);
  // The plot gives its space to a text field's keyboard.
  const plotHeight = isKeyboardVisible
    ? 0
    : Math.round(height * PHONE_PLOT_HEIGHT_RATIO);

  return (
    <SplitView
      primary={
        <View
          className={mergeClasses(
            'flex-1',
            isLandscapePhone && 'flex-row-reverse',
          )}>
          {!isTablet && (
            <View style={isPlotFlexible ? {flex: 1} : {height: plotHeight}}>
              {plot}
            </View>
          )}
          <View
            className={mergeClasses(
              !isPlotFlexible && 'flex-1',
              isLandscapePhone && 'w-[360px]',
            )}>
            {children}
          </View>
        </View>
      }
      secondary={
        <>
          {plot}
          <LotResults />
        </>
      }
    />
  );
}
