import {useEffect, useState} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';

import type {TextFieldName} from './types';

/** Longer than the pause between two digits, since `1` on the way to `14` is out of range. */
const ERROR_DELAY_MS = 700;

/** Returns the error to show, once typing pauses. An empty field has none until it has been visited or submitted. */
export function useFieldError(name: TextFieldName): string | undefined {
  const {control, getFieldState} = useFormContext<CoordinateEntry>();
  const formState = useFormState({control});
  const {error, isTouched} = getFieldState(name, formState);
  const isRequiredNow = formState.isSubmitted || isTouched;
  const text = useWatch({control, name});
  const message =
    isRequiredNow || !/^-?$/.test(text) ? error?.message : undefined;
  const [settledMessage, setSettledMessage] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledMessage(message), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, text]);

  return message === settledMessage ? message : undefined;
}
