export interface TextEdit {
  text: string;
  /** Probability of this edit among the edits of its kind. */
  weight: number;
}

/** The value that would close the lot best, and the reader of the text that holds it. */
interface DigitTarget {
  value: number;
  /** Must be linear in each digit. */
  parseValue: (text: string) => number;
}

/** Digits that share most strokes, so that faint type and OCR confuse them more often. */
const SIMILAR_DIGIT_GROUPS = ['0689', '358', '56', '17', '27', '49'];
const SIMILAR_DIGIT_FACTOR = 2;

function findDigitIndexes(text: string): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    if (character >= '0' && character <= '9') {
      indexes.push(index);
    }
  }
  return indexes;
}

/** Solves for the digit between `prefix` and `suffix`, instead of trying all ten. */
function findBestDigit(
  prefix: string,
  suffix: string,
  {value, parseValue}: DigitTarget,
): string {
  const valueAtZero = parseValue(`${prefix}0${suffix}`);
  const step = parseValue(`${prefix}1${suffix}`) - valueAtZero;
  return String(
    Math.min(9, Math.max(0, Math.round((value - valueAtZero) / step))),
  );
}

/** Returns the best replacement for each digit of `text`. */
export function listSubstitutions(
  text: string,
  target: DigitTarget,
): TextEdit[] {
  const indexes = findDigitIndexes(text);
  return indexes.flatMap(index => {
    const prefix = text.slice(0, index);
    const suffix = text.slice(index + 1);
    const writtenDigit = text.charAt(index);
    const digit = findBestDigit(prefix, suffix, target);
    if (digit === writtenDigit) {
      return [];
    }
    const isSimilar = SIMILAR_DIGIT_GROUPS.some(
      group => group.includes(digit) && group.includes(writtenDigit),
    );
    return {
      text: prefix + digit + suffix,
      weight: (isSimilar ? SIMILAR_DIGIT_FACTOR : 1) / (9 * indexes.length),
    };
  });
}

/** Swaps each pair of neighbouring digits, also across a separator. */
export function listTranspositions(text: string): TextEdit[] {
  const indexes = findDigitIndexes(text);
  return indexes.flatMap((left, position) => {
    const right = indexes[position + 1];
    if (right === undefined || text[left] === text[right]) {
      return [];
    }
    return {
      text:
        text.slice(0, left) +
        text.charAt(right) +
        text.slice(left + 1, right) +
        text.charAt(left) +
        text.slice(right + 1),
      weight: 1 / (indexes.length - 1),
    };
  });
}

/** Returns the best digit to insert at each position of `text`. */
export function listInsertions(text: string, target: DigitTarget): TextEdit[] {
  return Array.from({length: text.length + 1}, (_, index) => {
    const prefix = text.slice(0, index);
    const suffix = text.slice(index);
    return {
      text: prefix + findBestDigit(prefix, suffix, target) + suffix,
      // The digit that was left out could be any of ten.
      weight: 1 / (10 * (text.length + 1)),
    };
  });
}

export function listDeletions(text: string): TextEdit[] {
  const indexes = findDigitIndexes(text);
  return indexes.map(index => ({
    text: text.slice(0, index) + text.slice(index + 1),
    weight: 1 / indexes.length,
  }));
}
