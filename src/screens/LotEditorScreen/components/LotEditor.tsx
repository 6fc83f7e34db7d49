import {useAtomValue} from 'jotai';
import {useCallback, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {ScreenLayout} from '@/components/ScreenLayout';
import {SplitView} from '@/components/SplitView';
import type {CourseTarget} from '@/domain/lot/editing';
import {useIsTablet} from '@/hooks/useIsTablet';

import {keypadTargetAtom} from '../atoms';
import {CourseMenuSheet} from '../modals/CourseMenuSheet';
import {useCourseActions} from '../useCourseActions';
import {CourseKeypad} from './CourseKeypad';
import {CourseList} from './CourseList';
import {EditorHeader} from './EditorHeader';
import {EditorTabs} from './EditorTabs';
import {LotResults} from './LotResults';
import {PlotPane} from './PlotPane';

const PHONE_PLOT_HEIGHT_RATIO = 0.3;

export function LotEditor() {
  const isTablet = useIsTablet();
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const keypadTarget = useAtomValue(keypadTargetAtom);
  const {actions, selectedTarget, rejectedEntry} = useCourseActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [menuTarget, setMenuTarget] = useState<CourseTarget>({kind: 'tieLine'});

  const openMenu = useCallback((target: CourseTarget) => {
    setMenuTarget(target);
    setIsMenuVisible(true);
  }, []);

  const listProps = {
    actions,
    selectedTarget: keypadTarget ?? selectedTarget,
    onOpenMenu: openMenu,
  };
  const plotPane = (
    <PlotPane actions={actions} selectedTarget={listProps.selectedTarget} />
  );
  // On a phone, the plot gives its space to a text field's keyboard.
  const plotHeight = isKeyboardVisible
    ? 0
    : Math.round(height * PHONE_PLOT_HEIGHT_RATIO);

  return (
    <ScreenLayout>
      <EditorHeader onInvalidEntry={actions.finishEntry} />
      <SplitView
        primary={
          <>
            {!isTablet && (
              <View style={keypadTarget ? {flex: 1} : {height: plotHeight}}>
                {plotPane}
              </View>
            )}
            {!keypadTarget && <EditorTabs {...listProps} />}
            {keypadTarget && isTablet && (
              <CourseList {...listProps} isKeypadOpen />
            )}
            {keypadTarget && (
              <CourseKeypad
                target={keypadTarget}
                actions={actions}
                rejectedEntry={rejectedEntry}
                onOpenMenu={openMenu}
              />
            )}
          </>
        }
        secondary={
          <>
            {plotPane}
            <LotResults />
          </>
        }
      />
      <CourseMenuSheet
        isVisible={isMenuVisible}
        target={menuTarget}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenLayout>
  );
}
