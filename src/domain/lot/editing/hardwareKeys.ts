import type {CourseEntry} from './courseEntry';
import {type KeypadKey, applyKey} from './keypad';
import {readTypedCourse} from './typedCourse';

/** A key of the keypad, or text typed or pasted with a hardware keyboard. */
export type EntryInput = KeypadKey | {kind: 'text'; text: string};

/** Longer than any course. Input past it is ignored. */
const MAX_TYPED_LENGTH = 100;

/** A whole course, which replaces any text typed before it. */
const PASTED_COURSE = /^\s*(?:due|[ns].*\d).*[a-z].*\d/i;

function setTypedText(baseEntry: CourseEntry, text: string): CourseEntry {
  if (!text.trim()) {
    return baseEntry;
  }
  const {entry, error} = readTypedCourse(baseEntry, text);
  return {...entry, typing: {baseEntry, text, error}};
}

/** Backspace deletes from the typed text. Any other key ends that text and keeps the fields that it filled. */
export function applyInput(
  current: CourseEntry,
  input: EntryInput,
): CourseEntry {
  const {typing, ...entry} = current;
  if (input.kind !== 'text') {
    return typing && input.kind === 'backspace'
      ? setTypedText(typing.baseEntry, typing.text.trimEnd().slice(0, -1))
      : applyKey(entry, input);
  }
  const text = (typing?.text ?? '') + input.text;
  if (text.length > MAX_TYPED_LENGTH) {
    return current;
  }
  return setTypedText(
    typing?.baseEntry ?? entry,
    PASTED_COURSE.test(input.text) ? input.text : text,
  );
}

/**
 * Converts a change at the end of a text input. Text changes are the only
 * hardware key events that React Native reports on both Android and iOS.
 */
export function convertTextChange(
  previousText: string,
  nextText: string,
): EntryInput[] {
  let prefixLength = Math.min(previousText.length, nextText.length);
  while (!nextText.startsWith(previousText.slice(0, prefixLength))) {
    prefixLength--;
  }
  const backspaces = Array.from(
    {length: previousText.length - prefixLength},
    (): EntryInput => ({kind: 'backspace'}),
  );
  const text = nextText.slice(prefixLength);
  return text ? [...backspaces, {kind: 'text', text}] : backspaces;
}
