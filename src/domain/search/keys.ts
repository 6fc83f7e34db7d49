import {isNumberToken, tokenizeText} from './tokens';

const PLACE_ABBREVIATIONS = new Map([
  ['general', 'gen'],
  ['mountain', 'mt'],
  ['president', 'pres'],
  ['santa', 'sta'],
  ['santo', 'sto'],
]);

/** Annotations that tables append to a town: `(Capital)`, `1907`, `City`. */
const PLACE_ANNOTATION_PATTERN =
  /\(.*|\b19\d\d\s*$|^\s*(?:city|municipality) of\b|\bcity\b/gi;

export function abbreviatePlaceWord(word: string): string {
  return PLACE_ABBREVIATIONS.get(word) ?? word;
}

export function expandPlaceWord(word: string): string {
  for (const [expansion, abbreviation] of PLACE_ABBREVIATIONS) {
    if (word === abbreviation) {
      return expansion;
    }
  }
  return word;
}

/**
 * Returns one key for all spellings of a province or municipality:
 * `STO. DOMINGO`, `Santo Domingo` and `STO.DOMINGO (CAPITAL)` are equal.
 */
export function createPlaceKey(name: string): string {
  const tokens = tokenizeText(name.replace(PLACE_ANNOTATION_PATTERN, ''));
  return (tokens.length > 0 ? tokens : tokenizeText(name))
    .map(abbreviatePlaceWord)
    .join('');
}

/**
 * Returns one key for all spellings of a monument ID. A separator remains only
 * between two numbers, so that `P1 1` differs from `P 11`.
 */
export function createMonumentKey(monumentId: string): string {
  return tokenizeText(monumentId)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/** Follows `z` in binary order. */
const LEADING_NUMBER_PREFIX = '{';

/**
 * Returns a key whose binary order is the natural order of `text` (2 before
 * 10). Each number is prefixed with one character that encodes its length.
 * Text that starts with a number, such as an ID without its type, sorts last.
 */
export function createNaturalSortKey(text: string): string {
  const tokens = tokenizeText(text);
  const key = tokens
    .map(token =>
      isNumberToken(token)
        ? String.fromCharCode('0'.charCodeAt(0) + token.length) + token
        : token,
    )
    .join('');
  return isNumberToken(tokens[0] ?? '') ? LEADING_NUMBER_PREFIX + key : key;
}
