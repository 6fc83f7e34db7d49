import {isDigitLookalike, restoreDigits} from './digitLookalikes';

export interface AngleFields {
  /** Degrees, then minutes and seconds if written. Values are not range-checked. */
  fields: string[];
  /** True if the text is damaged or has a second reading. */
  isDoubtful: boolean;
}

/** Whole degrees, two-digit minutes and optional seconds: the form of nearly every bearing. */
const PLAIN_ANGLE =
  /^[\s.,]*(\d\d?)(?:°|\s?deg\.?|[\s-])\s*(\d\d)(?:['\s-]\s?(\d\d)"?|'?)\s*$/;
/** Fields that have their own marks, or one kind of separator throughout. */
const REGULAR_ANGLE =
  /^[\s.,-]*\d+(?:[ .]?[° ][ ,]*\d+ ?'?|[ .]?[° ] ?\d+ ?' ?[\d.]+ ?"|([-, ]+)\d+(?:\1[\d.]+)?)[\s.,"-]*$/;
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

/** Reads an angle that is written as a single number. */
function splitSingleNumber(digits: string, text: string): AngleFields | null {
  if (text.includes('°')) {
    // A minute mark without minutes means that digits were lost.
    return {fields: [digits], isDoubtful: /°\s*'/.test(text)};
  }
  // In titles `11.08` is 11°08′; in a spreadsheet it may be decimal degrees.
  if (/^\d+\.[0-5]\d$/.test(digits) || /\d\.\d\d\s*'/.test(text)) {
    return {fields: digits.split('.'), isDoubtful: !text.includes("'")};
  }
  if (digits.includes('.') || digits.length <= 2) {
    // A minute mark or a trailing hyphen means that a field was lost.
    return {fields: [digits], isDoubtful: /'|^[^-]*\d-/.test(text)};
  }
  // The degree mark was dropped: `3250′`. An odd digit count can be split in two ways.
  const isOdd = digits.length % 2 === 1;
  const fields = (isOdd ? `0${digits}` : digits).match(/../g) ?? [];
  return fields.length > 3 ? null : {fields, isDoubtful: isOdd};
}

/** Returns whether a lone digit may be the remains of a field: `3 0′`, `2-°` or `(3′`. */
function hasSplitField(text: string): boolean {
  const hasLoneDigit =
    /(?<!\d)\d\D+\d(?!\d)|\d\D+\d\D+\d|\d\D+\d+[^\d.]+\d(?!\d)/.test(text);
  const hasStrayCharacter = /(?<!\d)\d[-,;:()] ?[°']|[();]\d(?!\d)/.test(text);
  return hasStrayCharacter || (hasLoneDigit && !REGULAR_ANGLE.test(text));
}

function splitNumbers(text: string): AngleFields | null {
  // Only the last field can have decimals; any other point is a separator.
  const fields = /^\D*\d+\.\d+\.\d+\D*$/.test(text)
    ? text.match(/\d+/g)
    : text.match(/\d+(?:\.\d+(?=\D*$))?/g);
  const [degrees, ...rest] = fields ?? [];
  if (degrees === undefined || rest.length > 2 || /^\D*°/.test(text)) {
    return null;
  }
  if (rest.length === 0) {
    return splitSingleNumber(degrees, text);
  }
  // The degree mark was dropped before the minutes: `0846′59″` or `846′59″`.
  const hasJoinedMinutes = degrees.length === 4 || /^\D*\d{3}'.*"/.test(text);
  if (hasJoinedMinutes && rest.length === 1 && !text.includes('°')) {
    return {
      fields: [degrees.slice(0, -2), degrees.slice(-2), ...rest],
      isDoubtful: degrees.length === 3 || !text.includes('"'),
    };
  }
  // A raised zero used as the degree mark falls onto the line: `450 30′`.
  if (/^\d\d0$/.test(degrees) && !text.includes('°')) {
    return {fields: [degrees.slice(0, 2), ...rest], isDoubtful: true};
  }
  // A spreadsheet drops the last zero of `20.50 39`.
  const hasShortMinutes = /^\D*\d+\.\d /.test(text);
  return {
    fields: [degrees, ...rest],
    isDoubtful: hasShortMinutes || hasSplitField(text),
  };
}

/** Kinds of damage, each with an example. Every repair makes the angle doubtful. */
const REPAIRS: readonly [RegExp, string][] = [
  [/(\d \d\d?)[?\uFFFD]( [\d.]+)[?\uFFFD]/, `$1'$2"`], // 45 3? 15?
  [/^(\D*\d)[?\uFFFD](?= ?\d\d[^°]*$)/, '$1°'], // 4? 30'
  [/^(\D*\d) (\d\s*°)/, '$1$2'], // 4 5° 30'
  [/^\D*\d+[^\d°'".]+(\d\d?\s*°\D*\d)/, '$1'], // 12 45° 30', with a footnote number
  [/(°\D*\d) (\d\s*')/, '$1$2'], // 45° 3 0'
  [/^(\D*\d\d) ?0 ?(\d\d\s*'\D*)$/, '$1°$2'], // 45030'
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
 * Splits the text between a bearing's letters into its fields, or returns null
 * if it is unreadable. Unlike a form field, a description keeps damaged and
 * out-of-range values for the user to review.
 */
export function splitAngle(text: string): AngleFields | null {
  const plain = PLAIN_ANGLE.exec(text);
  if (plain) {
    return {fields: plain.slice(1, plain[3] ? 4 : 3), isDoubtful: false};
  }
  const marked = replaceUnits(text.replace(/(?:\s|\band\b)+/gi, ' ')).replace(
    /(\d),(\d+ ?[°"]\D*)$/,
    '$1.$2',
  );
  const repaired = repairDigits(marked);
  const angle = hasLostDigit(repaired) ? null : splitNumbers(repaired);
  return (
    angle && {
      fields: angle.fields,
      isDoubtful:
        angle.isDoubtful ||
        repaired !== marked ||
        UNKNOWN_CHARACTER.test(repaired),
    }
  );
}
