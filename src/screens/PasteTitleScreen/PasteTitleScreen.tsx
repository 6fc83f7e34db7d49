import {useAtomValue} from 'jotai';
import {match} from 'ts-pattern';

import {ScreenLayout} from '@/components/ScreenLayout';

import {hasReviewEditsAtom} from './atoms';
import {LotChoiceStep} from './components/LotChoiceStep';
import {ReviewStep} from './components/ReviewStep';
import {TextStep} from './components/TextStep';
import {usePasteTitle} from './usePasteTitle';

export function PasteTitleScreen() {
  const {text, step, reviewState, changeText, readText, chooseLot, acceptLot} =
    usePasteTitle();
  const isCorrected = useAtomValue(hasReviewEditsAtom);

  return (
    <ScreenLayout>
      {match(step)
        .with({name: 'text'}, ({error}) => (
          <TextStep
            text={text}
            error={error}
            isCorrected={isCorrected}
            onChangeText={changeText}
            onSubmit={readText}
          />
        ))
        .with({name: 'lotChoice'}, ({lots}) => (
          <LotChoiceStep
            lots={lots}
            correctedIndex={isCorrected ? reviewState.lotIndex : null}
            onChoose={parsedLot => chooseLot(lots, parsedLot)}
          />
        ))
        .with({name: 'review'}, ({parsedLot}) => (
          <ReviewStep parsedLot={parsedLot} onAccept={acceptLot} />
        ))
        .exhaustive()}
    </ScreenLayout>
  );
}
