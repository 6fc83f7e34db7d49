import {useAtomValue} from 'jotai';
import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {ScreenLayout} from '@/components/ScreenLayout';
import type {CourseTarget} from '@/domain/lot/editing';
import {useIsTablet} from '@/hooks/useIsTablet';

import {keypadTargetAtom} from '../atoms';
import {CourseMenuSheet} from '../modals/CourseMenuSheet';
import {useCourseActions} from '../useCourseActions';
import {CourseKeypad} from './CourseKeypad';
import {CourseList} from './CourseList';
import {EditorHeader} from './EditorHeader';
import {EditorPanes} from './EditorPanes';
import {EditorTabs} from './EditorTabs';
import {PlotPane} from './PlotPane';

const MIN_HEIGHT_FOR_HEADER_AND_KEYPAD = 440;

export function LotEditor() {
  const isTablet = useIsTablet();
  const {height} = useWindowDimensions();
  const keypadTarget = useAtomValue(keypadTargetAtom);
  const {actions, selectedTarget, rejectedEntry} = useCourseActions();
  const [isMapChosen, setIsMapChosen] = useState(false);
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

  return (
    <ScreenLayout>
      {(!keypadTarget || height >= MIN_HEIGHT_FOR_HEADER_AND_KEYPAD) && (
        <EditorHeader actions={actions} isKeypadOpen={keypadTarget !== null} />
      )}
      <EditorPanes
        isKeypadOpen={keypadTarget !== null}
        plot={
          <PlotPane
            actions={actions}
            selectedTarget={listProps.selectedTarget}
            isMapChosen={isMapChosen}
            onToggleMap={() => setIsMapChosen(!isMapChosen)}
          />
        }>
        {keypadTarget ? (
          <>
            {isTablet && <CourseList {...listProps} isKeypadOpen />}
            <CourseKeypad
              target={keypadTarget}
              actions={actions}
              rejectedEntry={rejectedEntry}
              onOpenMenu={openMenu}
            />
          </>
        ) : (
          <EditorTabs {...listProps} />
        )}
      </EditorPanes>
      <CourseMenuSheet
        isVisible={isMenuVisible}
        target={menuTarget}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenLayout>
  );
}
