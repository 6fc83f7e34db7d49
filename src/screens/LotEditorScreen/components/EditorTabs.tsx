import {useState} from 'react';
import {View} from 'react-native';

import {CornerTable} from '@/components/CornerTable';
import {SegmentedControl} from '@/components/SegmentedControl';
import {getAppendTarget} from '@/domain/lot/editing';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useOpenLot} from '@/hooks/useOpenLot';

import {useEditorSize} from '../useEditorSize';
import {CourseList, type CourseListProps} from './CourseList';
import {EditorActionBar} from './EditorActionBar';
import {LotDetails} from './LotDetails';
import {LotResults} from './LotResults';

const TABS = [
  {value: 'courses', label: 'Courses'},
  {value: 'corners', label: 'Corners'},
  {value: 'details', label: 'Details'},
] as const;

type TabName = (typeof TABS)[number]['value'];

export function EditorTabs(listProps: CourseListProps) {
  const {lot, computation} = useOpenLot();
  const isTablet = useIsTablet();
  const [tabName, setTabName] = useState<TabName>('courses');
  const {isShort} = useEditorSize();
  // In a short window the results would fill the pane and hide the tab just chosen.
  const hasResults = !isTablet && (!isShort || tabName === 'courses');

  // The header scrolls with each tab, which leaves room for the rows on a small phone.
  const header = (
    <View>
      {hasResults && <LotResults />}
      <SegmentedControl
        label="Lot sections"
        segments={TABS}
        value={tabName}
        onChange={setTabName}
        className={hasResults ? 'mx-5' : 'mx-5 mt-2'}
      />
    </View>
  );

  return (
    <>
      <View className="flex-1">
        {tabName === 'courses' && <CourseList {...listProps} header={header} />}
        {tabName === 'corners' && (
          <CornerTable lot={lot} computation={computation} header={header} />
        )}
        {tabName === 'details' && <LotDetails header={header} />}
      </View>
      <EditorActionBar
        isCornersTab={tabName === 'corners'}
        onAddCourse={() => listProps.actions.editCourse(getAppendTarget(lot))}
      />
    </>
  );
}
