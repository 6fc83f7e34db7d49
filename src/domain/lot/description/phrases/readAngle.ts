import {isDigitLookalike, restoreDigits} from './digitLookalikes';
import {type AngleFields, splitAngleFields} from './splitAngleFields';

/** Whole degrees, two-digit minutes and optional seconds: the form of nearly every bearing. */
const PLAIN_ANGLE =
  /^[\s.,]*(\d\d?)(?:°|\s?deg\.?|[\s-])\s*(\d\d)(?:['\s-]\s?(\d\d)"?|'?)\s*$/;
const UNKNOWN_CHARACTER = /[^\d\s°'".,:;()[\]>-]/;

/** Reduces unit words and their substitutes to `°`, `'` and `"`. */
function replaceUnits(text: string): string {
  return text
    .replace(/ ?½| 1\/2/, '.5')
    .replace(/(m\s?[\d.]+)s/i, '$1"')
    .replace(/sec[a-z]*\.?|''/i, '"')
    .replace(/min[a-z]*\.?|(?<=\d ?)m\.?/i, "'")
    .replace(/d(?:eg[a-z]*|gs?|(?![a-z]))\.?/i, '°')
    .replace(
      /^([\s.,-]*(?:\d\d[oO*^]|\d[o*^]|\d\d? o(?= )))(?!-|[^°]*°)/,
      degrees => degrees.replace(/.$/, '°'),
    );
}

/** Kinds of damage, each with an example. Every repair makes the angle doubtful. */
const REPAIRS: readonly [RegExp, string][] = [
  [/(\d \d\d?)[?\uFFFD]( [\d.]+)[?\uFFFD]/, `$1'$2"`], // 45 3? 15?
  [/^(\D*\d) ?(?:\?|[^ -~°])(?= ?\d\d[^°]*$)/, '$1°'], // 4? 30' or 4§ 30'
  [/^(\D*\d) (\d\s*°)/, '$1$2'], // 4 5° 30'
  [/^\D*\d+[^\d°'".]+(\d\d?\s*°\D*\d)/, '$1'], // 12 45° 30', with a footnote number
  [/(°\D*\d) (\d\s*')/, '$1$2'], // 45° 3 0'
  [/^(\D*\d\d) 0 ?(\d\d\s*'\D*)$/, '$1°$2'], // 45 0 30'
  [/(°\D*[0-5]\d)1([\s.,]*)$/, "$1'$2"], // 45° 301
];

function repairDigits(text: string): string {
  return REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/[a-z]+/gi, word =>
      isDigitLookalike(word) ? restoreDigits(word) : word,
    ),
  );
}

/** An unknown character is harmless only where a mark belongs: after two digits, with minutes present. */
function hasLostDigit(text: string): boolean {
  const shape = text.replace(new RegExp(UNKNOWN_CHARACTER, 'g'), '?');
  const fieldCount = shape.match(/\d\d?/g)?.length ?? 0;
  return (
    shape.includes('?') &&
    (fieldCount < 2 || /(?:^|\D)\d\?|\?\d(?!\d)/.test(shape))
  );
}

/**
 * Reads the text between a bearing's letters as its fields, or returns null
 * if it is unreadable. Unlike a form field, a description keeps damaged and
 * out-of-range values for the user to review.
 */
export function readAngle(text: string): AngleFields | null {
  const plain = PLAIN_ANGLE.exec(text);
  if (plain) {
    return {fields: plain.slice(1, plain[3] ? 4 : 3), isDoubtful: false};
  }
  const marked = replaceUnits(text.replace(/(?:\s|\band\b)+/gi, ' ')).replace(
    /(\d),(\d+ ?[°"]\D*)$/,
    '$1.$2',
  );
  const repaired = repairDigits(marked);
  const angle = hasLostDigit(repaired) ? null : splitAngleFields(repaired);
  const isDamaged = repaired !== marked || UNKNOWN_CHARACTER.test(repaired);
  return angle && isDamaged ? {fields: angle.fields, isDoubtful: true} : angle;
}
