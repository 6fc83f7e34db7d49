import {useController, useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';
import {parseCoordinateText} from '@/domain/geodesy';

import {Input, type InputProps} from '../Input';
import type {CoordinateFieldProps, TextFieldName} from './types';

interface CoordinateInputProps extends CoordinateFieldProps, InputProps {
  name: TextFieldName;
}

/** TextInput has no paste event, so any edit but one inserted or deleted character counts as a paste. */
function isKeystroke(previous: string, next: string): boolean {
  const [shorter, longer] =
    previous.length < next.length ? [previous, next] : [next, previous];
  return (
    longer.length === shorter.length + 1 &&
    [...longer].some(
      (_, index) =>
        longer.slice(0, index) + longer.slice(index + 1) === shorter,
    )
  );
}

export function CoordinateInput({
  name,
  inputRef,
  onPasteText,
  onSubmit,
  isLast = false,
  ...props
}: CoordinateInputProps) {
  const {control, setValue} = useFormContext<CoordinateEntry>();
  const {ref, value, onChange, onBlur} = useController({control, name}).field;

  /** A long press pastes at the cursor, so the field's value can still precede the position. */
  function pastePosition(text: string): boolean {
    const appendedText = text.startsWith(value) ? text.slice(value.length) : '';
    return (
      onPasteText(text) ||
      (parseCoordinateText(appendedText) !== null && onPasteText(appendedText))
    );
  }

  function changeText(text: string) {
    if (!isKeystroke(value, text) && pastePosition(text)) {
      return;
    }
    onChange(text);
    if (name !== 'height') {
      setValue('isSample', false);
    }
  }

  return (
    <Input
      ref={input => {
        ref(input);
        if (inputRef) {
          inputRef.current = input;
        }
      }}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      isMonospaced
      inputMode="decimal"
      // iOS's decimal pad has no return key; with this hint it gets a bar with one.
      enterKeyHint={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => onSubmit()}
      {...props}
    />
  );
}
