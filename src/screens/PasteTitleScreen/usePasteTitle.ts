import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {formatItemCount} from '@/domain/formatItemCount';
import {
  DESCRIPTION_LIMIT_MESSAGE,
  type Lot,
  MAX_DESCRIPTION_LENGTH,
  type ParsedLot,
  parseTechnicalDescription,
} from '@/domain/lot';
import {useOpenLot} from '@/hooks/useOpenLot';
import {useToast} from '@/hooks/useToast';

import {resetReviewAtom, reviewStateAtom, titleTextAtom} from './atoms';

type Step =
  | {name: 'text'; error?: string}
  | {name: 'lotChoice'; lots: ParsedLot[]}
  | {name: 'review'; lots: ParsedLot[]; parsedLot: ParsedLot};

/** Leads from the text, through the choice of a lot, to its review. Back returns one step. */
export function usePasteTitle() {
  const navigation = useNavigation();
  const toast = useToast();
  const {editLot} = useOpenLot();
  const [text, setText] = useAtom(titleTextAtom);
  const reviewState = useAtomValue(reviewStateAtom);
  const resetReview = useSetAtom(resetReviewAtom);
  const [step, setStep] = useState<Step>({name: 'text'});
  const isAccepted = useRef(false);

  usePreventRemove(step.name !== 'text', ({data}) => {
    if (isAccepted.current) {
      navigation.dispatch(data.action);
    } else if (step.name === 'review' && step.lots.length > 1) {
      setStep({name: 'lotChoice', lots: step.lots});
    } else {
      setStep({name: 'text'});
    }
  });

  function storeText(nextText: string) {
    setText(nextText);
    resetReview(null);
  }

  function changeText(nextText: string) {
    if (nextText.length > MAX_DESCRIPTION_LENGTH) {
      setStep({name: 'text', error: DESCRIPTION_LIMIT_MESSAGE});
    } else {
      storeText(nextText);
      setStep({name: 'text'});
    }
  }

  function readText() {
    const {lots, warnings} = parseTechnicalDescription(text);
    const [parsedLot] = lots;
    Keyboard.dismiss();
    if (!parsedLot) {
      setStep({name: 'text', error: warnings[0]?.message});
    } else {
      setStep(
        lots.length > 1
          ? {name: 'lotChoice', lots}
          : {name: 'review', lots, parsedLot},
      );
    }
  }

  function chooseLot(lots: ParsedLot[], parsedLot: ParsedLot) {
    const lotIndex = lots.indexOf(parsedLot);
    if (lotIndex !== reviewState.lotIndex) {
      resetReview(lotIndex);
    }
    setStep({name: 'review', lots, parsedLot});
  }

  function acceptLot(lot: Lot) {
    if (isAccepted.current) {
      return;
    }
    isAccepted.current = true;
    editLot(() => lot);
    // A text with several lots stays, for the next of them.
    storeText(reviewState.lotIndex === null ? '' : text);
    toast.showSuccess(
      `${formatItemCount(lot.courses.length, 'course')} pasted`,
    );
    navigation.goBack();
  }

  return {text, step, reviewState, changeText, readText, chooseLot, acceptLot};
}
