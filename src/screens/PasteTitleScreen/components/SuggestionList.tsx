import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {CandidateDetails} from '@/components/CandidateDetails';
import {Notice} from '@/components/Notice';
import {PointRow} from '@/components/PointRow';
import {RowGroup} from '@/components/RowGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {SkeletonRows} from '@/components/SkeletonRows';
import {Text} from '@/components/Text';
import type {ControlPoint} from '@/domain/dataset';
import {type TiePoint, createTiePoint} from '@/domain/lot';
import {BottomSheet} from '@/modals/BottomSheet';

import {useTiePointSuggestions} from '../useTiePointSuggestions';
import {SuggestionEvidence} from './SuggestionEvidence';

interface SuggestionListProps {
  pointText: string;
  locationText: string | null;
  confirmedPointId: string | null | undefined;
  onConfirm: (tiePoint: TiePoint) => void;
}

export function SuggestionList({
  pointText,
  locationText,
  confirmedPointId,
  onConfirm,
}: SuggestionListProps) {
  const {
    data: suggestions,
    isPending,
    isError,
    refetch,
  } = useTiePointSuggestions(pointText, locationText);
  const [candidate, setCandidate] = useState<ControlPoint | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showCandidate(point: ControlPoint) {
    setCandidate(point);
    setIsSheetOpen(true);
  }

  function confirmCandidate(point: ControlPoint) {
    onConfirm(createTiePoint(point));
    setIsSheetOpen(false);
  }

  return (
    <View>
      <SectionHeader title="Matching control points" />
      {isPending && <SkeletonRows rowCount={2} />}
      {isError && (
        <Notice
          tone="danger"
          title="The control points could not be read"
          message="Tap to try again."
          onPress={() => void refetch()}
        />
      )}
      {suggestions?.length === 0 && (
        <Text className="text-secondary">
          None in the database has this ID with the same survey number or town.
        </Text>
      )}
      <RowGroup>
        {suggestions?.map(suggestion => (
          <View key={suggestion.point.id} className="gap-1 pt-3">
            <SuggestionEvidence suggestion={suggestion} />
            <PointRow
              point={suggestion.point}
              hasConflict={suggestion.hasConflict}
              isSelected={suggestion.point.id === confirmedPointId}
              onPress={showCandidate}
              className="-mx-5 px-5"
            />
          </View>
        ))}
      </RowGroup>
      <BottomSheet
        isVisible={isSheetOpen}
        title="Check the monument"
        subtitle={`On the title: ${pointText}`}
        onClose={() => setIsSheetOpen(false)}
        footer={
          candidate && (
            <Button
              label="Use as tie point"
              onPress={() => confirmCandidate(candidate)}
              className="flex-1"
            />
          )
        }>
        {candidate && (
          <CandidateDetails point={candidate} onSelectPoint={setCandidate} />
        )}
      </BottomSheet>
    </View>
  );
}
