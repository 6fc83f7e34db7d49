import {useAtom} from 'jotai';
import {useState} from 'react';

import {tiePointDraftAtom} from '@/atoms/tiePointDraftAtom';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {type TiePoint, formatLotName, formatTiePointName} from '@/domain/lot';
import {useIsKeyboardCompact} from '@/hooks/useIsKeyboardCompact';
import {useOpenLot} from '@/hooks/useOpenLot';
import type {StackScreenProps} from '@/navigation/routes';

import {TiePointForm} from './components/TiePointForm';
import {TiePointSearch} from './components/TiePointSearch';

type EntryMethod = 'search' | 'type';

const METHOD_SEGMENTS: Segment<EntryMethod>[] = [
  {value: 'search', label: 'Search'},
  {value: 'type', label: 'Type coordinates'},
];

export function TiePointScreen({navigation}: StackScreenProps<'TiePoint'>) {
  const {lot, editLot} = useOpenLot();
  const isKeyboardCompact = useIsKeyboardCompact();
  const [draft, setDraft] = useAtom(tiePointDraftAtom);
  const hasDraft = draft?.lotId === lot.id;
  const [method, setMethod] = useState<EntryMethod>(
    hasDraft || lot.tiePoint?.pointId === null ? 'type' : 'search',
  );

  function chooseTiePoint(tiePoint: TiePoint) {
    editLot(current => ({...current, tiePoint}));
    if (hasDraft) {
      setDraft(null);
    }
    navigation.goBack();
  }

  const header = !isKeyboardCompact && (
    <>
      <ScreenHeader
        title="Tie point"
        subtitle={
          lot.tiePoint
            ? `Current: ${formatTiePointName(lot.tiePoint)}`
            : formatLotName(lot)
        }
      />
      <SegmentedControl
        label="Entry method"
        segments={METHOD_SEGMENTS}
        value={method}
        onChange={setMethod}
        className="mx-5 mb-3"
      />
    </>
  );

  return (
    <ScreenLayout>
      {method === 'search' ? (
        <TiePointSearch
          header={header}
          onChoose={chooseTiePoint}
          onTypeInstead={() => setMethod('type')}
        />
      ) : (
        <TiePointForm header={header} lot={lot} onChoose={chooseTiePoint} />
      )}
    </ScreenLayout>
  );
}
