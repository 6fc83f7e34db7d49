import Crosshair from 'lucide-react-native/icons/crosshair';
import {type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';

import {Button} from '@/components/Button';
import {CandidateDetails} from '@/components/CandidateDetails';
import {EmptyState} from '@/components/EmptyState';
import {PointList} from '@/components/PointList';
import {ScrollBody} from '@/components/ScrollBody';
import {SearchField} from '@/components/SearchField';
import {SplitView} from '@/components/SplitView';
import type {ControlPoint} from '@/domain/dataset';
import {type TiePoint, createTiePoint} from '@/domain/lot';
import {EMPTY_POINT_FILTER, MAX_QUERY_LENGTH} from '@/domain/search';
import {useIsTablet} from '@/hooks/useIsTablet';
import {BottomSheet, useSheetAction} from '@/modals/BottomSheet';

interface TiePointSearchProps {
  header: ReactNode;
  onChoose: (tiePoint: TiePoint) => void;
  onTypeInstead: () => void;
}

/** Has a search text of its own, so that the filters of the Map and Search tabs hide no monument. */
export function TiePointSearch({
  header,
  onChoose,
  onTypeInstead,
}: TiePointSearchProps) {
  const isTablet = useIsTablet();
  const [text, setText] = useState('');
  const [candidate, setCandidate] = useState<ControlPoint | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const {runAfterClose, onClosed} = useSheetAction(closeSheet);

  function showCandidate(point: ControlPoint) {
    Keyboard.dismiss();
    setCandidate(point);
    setIsSheetOpen(!isTablet);
  }

  function chooseCandidate() {
    if (candidate) {
      onChoose(createTiePoint(candidate));
    }
  }

  const details = candidate && (
    <CandidateDetails point={candidate} onSelectPoint={setCandidate} />
  );

  return (
    <>
      <SplitView
        primary={
          <>
            {header}
            <SearchField
              label="Search monument or town"
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
              className="mx-5"
            />
            <PointList
              filter={{...EMPTY_POINT_FILTER, text}}
              selectedPointId={isTablet ? candidate?.id : undefined}
              onSelectPoint={showCandidate}
              emptyAction={
                <Button
                  variant="tonal"
                  label="Type its coordinates"
                  onPress={onTypeInstead}
                />
              }
            />
          </>
        }
        secondary={
          details ? (
            <ScrollBody className="w-full max-w-[560px] self-center pt-5">
              {details}
              <Button label="Use as tie point" onPress={chooseCandidate} />
            </ScrollBody>
          ) : (
            <EmptyState
              icon={Crosshair}
              title="Select a monument"
              message="Many share an ID. Check the survey number and town against the title."
            />
          )
        }
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title="Check the monument"
        onClose={closeSheet}
        onClosed={onClosed}
        footer={
          <Button
            label="Use as tie point"
            onPress={() => runAfterClose(chooseCandidate)}
            className="flex-1"
          />
        }>
        {details}
      </BottomSheet>
    </>
  );
}
