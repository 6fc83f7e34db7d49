/** Letters that OCR and typewriters put in place of digits. */
const DIGITS_BY_LETTER: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  b: '8',
};

export function isDigitLookalike(word: string): boolean {
  return word.length <= 3 && /^[oilzsb]+$/i.test(word);
}

export function restoreDigits(text: string): string {
  // OCR merges a 1 and the decimal point after it.
  return text
    .replace(/(?<=^\d+)L(?=\d{2,3}$)/, '1.')
    .replace(
      /[a-z]/gi,
      letter => DIGITS_BY_LETTER[letter.toLowerCase()] ?? letter,
    );
}
