import {useStore} from 'jotai';
import {memo, useEffect, useRef, useState} from 'react';
import {TextInput, type TextInputKeyPressEvent} from 'react-native';

import {
  type EntryInput,
  type KeypadKey,
  convertTextChange,
} from '@/domain/lot/editing';

import {pendingCourseAtom} from '../../atoms';

/** Backspace is reported only when it has a character to delete. Zero-width ones cause no scrolling. */
const INITIAL_TEXT = '\u200B'.repeat(100);

/** Not every platform reports these keys; the separators and Enter work on all. */
const ARROW_KEYS: Record<string, KeypadKey | undefined> = {
  ArrowLeft: {kind: 'previousField'},
  ArrowRight: {kind: 'nextField'},
};

interface HardwareKeyInputProps {
  onInput: (...inputs: EntryInput[]) => void;
  onEnter: () => void;
}

/** An invisible text input that holds the focus and never opens the soft keyboard. */
export const HardwareKeyInput = memo(function HardwareKeyInput({
  onInput,
  onEnter,
}: HardwareKeyInputProps) {
  const store = useStore();
  const inputRef = useRef<TextInput>(null);
  // The text is reset only on blur, because a reset races with fast typing.
  const [text, setText] = useState(INITIAL_TEXT);

  // A pressed key can take the focus. The timeout restores it after the redraw.
  useEffect(
    () =>
      store.sub(pendingCourseAtom, () => {
        setTimeout(() => inputRef.current?.focus(), 0);
      }),
    [store],
  );

  const handleChangeText = (nextText: string) => {
    setText(nextText);
    onInput(...convertTextChange(text, nextText));
  };

  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const key = ARROW_KEYS[event.nativeEvent.key];
    if (key) {
      event.preventDefault();
      onInput(key);
    }
  };

  return (
    <TextInput
      ref={inputRef}
      aria-label="Type the course on a keyboard"
      autoFocus
      value={text}
      selection={{start: text.length, end: text.length}}
      onChangeText={handleChangeText}
      onKeyPress={handleKeyPress}
      onSubmitEditing={() => onEnter()}
      onBlur={() => setText(INITIAL_TEXT)}
      blurOnSubmit={false}
      showSoftInputOnFocus={false}
      // An iPad would draw its shortcut bar over the bottom keys.
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      className="absolute left-0 top-0 h-px w-px opacity-0"
    />
  );
});
