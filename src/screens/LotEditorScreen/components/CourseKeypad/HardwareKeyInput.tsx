import {useEffect, useRef, useState} from 'react';
import {TextInput, type TextInputKeyPressEvent} from 'react-native';

import {
  type CourseTarget,
  type KeypadKey,
  type PendingCourse,
  convertTextChangeToKeys,
} from '@/domain/lot/editing';

interface InputState {
  text: string;
  /** The course of the latest key, whose text begins at `startIndex`. */
  target: CourseTarget | null;
  startIndex: number;
}

/** Backspace is reported only when it has a character to delete. Zero-width ones cause no scrolling. */
const INITIAL_STATE: InputState = {
  text: '\u200B'.repeat(100),
  target: null,
  startIndex: 0,
};

/** Not every platform reports these keys; the separators and Enter work on all. */
const ARROW_KEYS: Record<string, KeypadKey | undefined> = {
  ArrowLeft: {kind: 'previousField'},
  ArrowRight: {kind: 'nextField'},
};

interface HardwareKeyInputProps {
  pendingCourse: PendingCourse;
  onKey: (...keys: KeypadKey[]) => void;
  onEnter: () => void;
}

/** An invisible text input that holds the focus and never opens the soft keyboard. */
export function HardwareKeyInput({
  pendingCourse,
  onKey,
  onEnter,
}: HardwareKeyInputProps) {
  const inputRef = useRef<TextInput>(null);
  // The text is reset only on blur, because a reset races with fast typing.
  const [{text, target, startIndex}, setInput] = useState(INITIAL_STATE);

  // A pressed key can take the focus. The timeout restores it after the redraw.
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), 0);
    return () => clearTimeout(timeoutId);
  }, [pendingCourse]);

  const handleChangeText = (nextText: string) => {
    const nextStartIndex = Math.min(
      target === pendingCourse.target ? startIndex : text.length,
      nextText.length,
    );
    setInput({
      text: nextText,
      startIndex: nextStartIndex,
      target: pendingCourse.target,
    });
    onKey(
      ...convertTextChangeToKeys(
        text.slice(nextStartIndex),
        nextText.slice(nextStartIndex),
      ),
    );
  };

  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const key = ARROW_KEYS[event.nativeEvent.key];
    if (key) {
      event.preventDefault();
      onKey(key);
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
      onBlur={() => setInput(INITIAL_STATE)}
      blurOnSubmit={false}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      className="absolute left-0 top-0 h-px w-px opacity-0"
    />
  );
}
