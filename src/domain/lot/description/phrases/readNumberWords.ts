import type {Token} from '../tokenize/token';
import {TENS_WORDS, UNIT_WORDS} from '../tokenize/vocabulary';

/** Keeps the time linear in a text that has nothing but number words. */
const MAX_WORD_COUNT = 32;

const SMALL_NUMBERS = new Map<string, number>([
  ...UNIT_WORDS.split(' ').map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(' ').map(
    (word, index) => [word, 20 + 10 * index] as const,
  ),
  ['fourty', 40],
  ['ninty', 90],
]);
const SCALES = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['million', 1_000_000],
]);
const DENOMINATORS = new Map([
  ['tenth', 10],
  ['hundredth', 100],
  ['thousandth', 1000],
  ['half', 2],
]);

function getSingular({lowerText}: Token): string {
  return lowerText.replace(/s$/, '');
}

/** Returns whether `token` is an "and" or a decimal "point" between number words. */
function isConnector(token: Token): boolean {
  return (
    (token.lowerText === 'and' || token.lowerText === 'point') &&
    token.next.kind === 'numberWord'
  );
}

function sumWholeNumber(words: readonly string[]): number {
  let total = 0;
  let group = 0;
  for (const word of words) {
    const scale = SCALES.get(word);
    if (scale === undefined) {
      group += SMALL_NUMBERS.get(word) ?? 0;
    } else if (scale === 100) {
      group = (group || 1) * scale;
    } else {
      total += (group || 1) * scale;
      group = 0;
    }
  }
  return total + group;
}

function sumWords(words: readonly string[]): number {
  const pointIndex = words.indexOf('point');
  if (pointIndex >= 0) {
    const decimalWords = words.slice(pointIndex + 1);
    const digits = decimalWords.map(word => sumWholeNumber([word]));
    const decimals = digits.every(digit => digit < 10)
      ? digits.join('')
      : '0'.repeat(digits.findIndex(Boolean)) + sumWholeNumber(decimalWords);
    return sumWholeNumber(words.slice(0, pointIndex)) + Number(`0.${decimals}`);
  }
  const denominator = DENOMINATORS.get(words[words.length - 1] ?? '');
  if (!denominator) {
    return sumWholeNumber(words);
  }
  const fractionIndex = Math.max(0, words.lastIndexOf('and'));
  return (
    sumWholeNumber(words.slice(0, fractionIndex)) +
    sumWholeNumber(words.slice(fractionIndex)) / denominator
  );
}

/** Reads "nineteen hundred and forty-four", "six and three tenths" or "seventy-five and 29/100". */
export function readNumberWords(
  first: Token,
): {value: number; last: Token} | null {
  if (first.kind !== 'numberWord') {
    return null;
  }
  const words = [getSingular(first)];
  let last = first;
  while (
    words.length < MAX_WORD_COUNT &&
    (last.next.kind === 'numberWord' || isConnector(last.next))
  ) {
    last = last.next;
    // In "fifty one-hundredths", unlike "fifty-one hundredths", the "one" is part of the denominator.
    if (
      last.lowerText !== 'one' ||
      last.next.separator !== '-' ||
      !last.next.lowerText.endsWith('ths')
    ) {
      words.push(getSingular(last));
    }
  }
  const numerator = last.next.lowerText === 'and' ? last.next.next : last.next;
  const denominator = numerator.next;
  const hasFraction =
    /^\d{1,4}$/.test(numerator.text) &&
    denominator.separator === '/' &&
    /^[1-9]\d*$/.test(denominator.text);
  return hasFraction
    ? {
        value:
          sumWords(words) + Number(numerator.text) / Number(denominator.text),
        last: denominator,
      }
    : {value: sumWords(words), last};
}
