/** Limit for each text field of a record, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 500;

/** NFC changes no text below U+0300, and `normalize` is a slow JNI call on Android. */
const NORMALIZABLE_PATTERN = /[^ -\u02ff]/;

export function normalizeToNfc(text: string): string {
  return NORMALIZABLE_PATTERN.test(text) ? text.normalize('NFC') : text;
}
