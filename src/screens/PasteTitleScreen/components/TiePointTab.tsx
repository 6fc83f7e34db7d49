import Crosshair from 'lucide-react-native/icons/crosshair';
import {useState} from 'react';

import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScrollBody} from '@/components/ScrollBody';
import type {TiePoint} from '@/domain/lot';

import {CoordinatesSheet} from '../modals/CoordinatesSheet';
import type {TitleReview} from '../useTitleReview';
import {CitedMonuments} from './CitedMonuments';
import {SuggestionList} from './SuggestionList';
import {TiePointStatus} from './TiePointStatus';

export function TiePointTab({review}: {review: TitleReview}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {parsedLot, state, setState} = review;
  const tie = parsedLot.ties[state.tieIndex];
  const coordinatesWarning = parsedLot.warnings.find(
    ({kind}) => kind === 'unreadCoordinates',
  );
  const setTiePoint = (tiePoint: TiePoint | null) =>
    setState({...state, tiePoint});

  return (
    <ScrollBody className="gap-3">
      <CitedMonuments
        ties={parsedLot.ties}
        selectedIndex={state.tieIndex}
        onSelect={tieIndex => setState({...state, tieIndex, tiePoint: null})}
      />
      <TiePointStatus
        confirmed={state.tiePoint}
        current={review.openLot.tiePoint}
        onRemove={() => setTiePoint(null)}
      />
      {coordinatesWarning && (
        <Notice tone="warning" title={coordinatesWarning.message} />
      )}
      {tie?.coordinates && (
        <>
          <ListRow
            icon={Crosshair}
            title="Use the coordinates in the text"
            subtitle="Check their datum and zone first"
            onPress={() => setIsSheetOpen(true)}
          />
          <CoordinatesSheet
            key={state.tieIndex}
            pointText={tie.pointText}
            coordinates={tie.coordinates}
            isVisible={isSheetOpen}
            onConfirm={setTiePoint}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
      {tie?.pointText ? (
        <SuggestionList
          pointText={tie.pointText}
          locationText={parsedLot.locationText}
          confirmedPointId={state.tiePoint?.pointId}
          onConfirm={setTiePoint}
        />
      ) : null}
    </ScrollBody>
  );
}
