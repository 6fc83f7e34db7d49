import {View} from 'react-native';

import {LotPlot} from '@/components/LotPlot';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollBody} from '@/components/ScrollBody';
import {SkeletonRows} from '@/components/SkeletonRows';
import {SplitView} from '@/components/SplitView';
import {formatLotName} from '@/domain/lot/traverse';
import {useIsTablet} from '@/hooks/useIsTablet';

import {explainClosedLot} from './closureText';
import {AppliedCorrections} from './components/AppliedCorrections';
import {ClosureAdvice} from './components/ClosureAdvice';
import {ClosureSummary} from './components/ClosureSummary';
import {ProposalList} from './components/ProposalList';
import {TooFewCourses} from './components/TooFewCourses';
import {useClosureCheck} from './useClosureCheck';

export function CheckClosureScreen() {
  const isTablet = useIsTablet();
  const {
    lot,
    computation,
    proposals,
    selectedProposal,
    selectProposal,
    applyProposal,
    undoCorrection,
  } = useClosureCheck();

  const plot = (
    <LotPlot
      computation={computation}
      tiePointName={lot.tiePoint?.name}
      proposedComputation={selectedProposal?.computation}
      selectedCourseIndex={
        selectedProposal?.kind === 'missingCourse'
          ? null
          : selectedProposal?.courseIndex
      }
    />
  );
  const searchResult = proposals ? (
    <ProposalList
      lot={lot}
      proposals={proposals}
      selectedProposal={selectedProposal}
      onSelect={selectProposal}
      onApply={applyProposal}
    />
  ) : (
    <View className="-mx-5">
      <SkeletonRows rowCount={2} />
    </View>
  );

  return (
    <ScreenLayout>
      <ScreenHeader title="Check closure" subtitle={formatLotName(lot)} />
      {computation.verdict === null ? (
        <TooFewCourses />
      ) : (
        <SplitView
          secondary={plot}
          primary={
            <>
              {!isTablet && <View className="h-1/3">{plot}</View>}
              {/* The key scrolls a new verdict into view. */}
              <ScrollBody key={computation.verdict} className="gap-2 pt-4">
                <ClosureSummary computation={computation} />
                <AppliedCorrections
                  courses={computation.courses}
                  onUndo={undoCorrection}
                />
                {computation.verdict === 'doesNotClose' ? (
                  searchResult
                ) : (
                  <ClosureAdvice {...explainClosedLot(computation)} />
                )}
              </ScrollBody>
            </>
          }
        />
      )}
    </ScreenLayout>
  );
}
