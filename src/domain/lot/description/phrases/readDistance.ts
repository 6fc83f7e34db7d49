import {formatDistance, validateDistance} from '../../traverse';
import {
  type Token,
  getSpan,
  isLengthUnit,
  isNumber,
  joinTokens,
  skipOptional,
  startsCell,
} from '../tokenize/token';
import type {DistancePhrase} from './phrase';
import {type Figure, readFigure} from './readFigure';
import {readNumberWords} from './readNumberWords';

const METRES_PER_FOOT = 0.3048;
/** Symbols that stand for an illegible digit, or for a fraction. */
const LOST_DIGIT_BEFORE = /[?#%&$!_*^\uFFFD][.,]?$|\/\.$/;
const LOST_DIGIT_AFTER = /^[.,]?[?#%&$!_*~^\uFFFD]|^ ?[¼½¾]|^\/ /;

/** Joins two groups of digits without being a delimiter of cells. */
const STRAY_SEPARATOR = /^[^\s,;]+$/;

/** Returns the metres in one `unit`, or null for a unit whose length varies by source. */
function getUnitLength(unit: Token | undefined): number | null {
  // No boundary is measured in centimetres or millimetres: they are misprints of "m".
  if (unit?.kind !== 'otherUnit' || /^[cm]m/.test(unit.lowerText)) {
    return 1;
  }
  if (unit.lowerText.startsWith('k')) {
    return 1000;
  }
  return unit.lowerText.startsWith('f') ? METRES_PER_FOOT : null;
}

/** Skips words such as "for a distance of" between a bearing and its distance. */
export function skipDistanceIntroduction(token: Token): Token {
  const keyword = skipOptional(skipOptional(token, 'word'), 'article');
  return keyword.kind === 'distance' ? skipOptional(keyword.next, 'of') : token;
}

/** OCR reads the unit "m" as "rn" or "in". */
function isMisreadUnit({kind, text, next}: Token): boolean {
  return (
    kind === 'word' &&
    (text === 'rn' || (text === 'in' && next.separator.startsWith('.')))
  );
}

/** Recognises one or two letters without a meaning. */
function isStrayText(token: Token): boolean {
  return (
    (token.kind === 'word' || token.kind === 'article') &&
    token.text.length <= 2 &&
    !isMisreadUnit(token)
  );
}

/** Returns whether an unreadable character touches the digits, as in `2?.50` or `2x.50`. */
function hasLostDigit({first, last}: Figure): boolean {
  const {previous} = first;
  const {next} = last;
  if (next.separator === ' ' && first.separator.endsWith(' ')) {
    return false;
  }
  const hasFootnoteMark =
    next.separator.startsWith('*') && /\.\d\d/.test(last.text);
  const isBetweenDigits =
    last.kind === 'integer' &&
    next.text.length === 1 &&
    isNumber(next.next) &&
    /^\.?$/.test(next.next.separator);
  return (
    LOST_DIGIT_BEFORE.test(first.separator.slice(-2)) ||
    (LOST_DIGIT_AFTER.test(next.separator) && !hasFootnoteMark) ||
    (isNumber(next) && STRAY_SEPARATOR.test(next.separator)) ||
    ((isStrayText(next) || isBetweenDigits) && /^\.?$/.test(next.separator)) ||
    (isStrayText(previous) && /^[.,]?$/.test(first.separator))
  );
}

function hasAngleMark({last: {next}}: Figure): boolean {
  return (
    next.kind === 'degrees' ||
    next.separator[0] === '°' ||
    next.separator[0] === "'"
  );
}

/** Rules out an angle, an area and the width of a road. "Sq. m. to point 3" is a misprinted length. */
function isOtherQuantity(figure: Figure): boolean {
  const {kind, next} = figure.last;
  if (!isLengthUnit(next)) {
    return (
      (next.kind === 'square' && next.next.next.kind !== 'to') ||
      next.kind === 'hectares' ||
      (kind === 'integer' && hasAngleMark(figure))
    );
  }
  const {text, lowerText, separator} = next.next;
  return lowerText === 'wide' || (text === '2' && separator === '');
}

/** Reads a length in words, which must have a unit. */
function readSpelledFigure(first: Token): Figure | null {
  const words = readNumberWords(first);
  return words && isLengthUnit(words.last.next)
    ? {...words, first, isDoubtful: false}
    : null;
}

/** Reads the "and fifty centimeters" after `unit`. */
function readCentimetres({kind, next}: Token): Omit<Figure, 'first'> | null {
  const hasConjunction = next.lowerText === 'and';
  const start = hasConjunction ? next.next : next;
  const count =
    kind === 'metres' &&
    next.kind !== 'to' &&
    !startsCell(next) &&
    (readFigure(start) ?? readNumberWords(start));
  if (!count || !/^(?:cms?$|centim)/.test(count.last.next.lowerText)) {
    return null;
  }
  const last = count.last.next;
  // In brackets or before a word, it may be a monument's size: `15 cm. conc. mon.`
  const isDoubtful =
    start.separator.includes('(') ||
    (!hasConjunction && last.next.kind === 'word');
  return {value: count.value, last, isDoubtful};
}

/**
 * Reads a figure and its unit, if it has one, starting at `first`.
 * `columnUnit` is the unit in the table's heading.
 */
export function readDistance(
  first: Token,
  columnUnit?: Token,
): DistancePhrase | null {
  const figure = readFigure(first) ?? readSpelledFigure(first);
  if (!figure || isOtherQuantity(figure)) {
    return null;
  }
  const hasUnit =
    isLengthUnit(figure.last.next) || isMisreadUnit(figure.last.next);
  const unit = hasUnit ? figure.last.next : columnUnit;
  const phrase: DistancePhrase = {
    kind: 'distance',
    first,
    last: hasUnit ? figure.last.next : figure.last,
    value: null,
    warnings: [],
    hasUnit,
    figureText: joinTokens(first, figure.last),
  };
  const unitLength = getUnitLength(unit);
  if (unitLength === null || hasLostDigit(figure)) {
    return phrase;
  }

  const hasFraction =
    figure.last.kind === 'decimal' || !Number.isInteger(figure.value);
  const centimetres = hasFraction ? null : readCentimetres(phrase.last);
  phrase.last = centimetres?.last ?? phrase.last;
  phrase.value = figure.value * unitLength + (centimetres?.value ?? 0) / 100;
  const rangeError = validateDistance(phrase.value);
  const hasOtherUnit = hasUnit && unit?.kind === 'otherUnit';
  const isDoubtful =
    figure.isDoubtful || centimetres?.isDoubtful || hasAngleMark(figure);
  if (rangeError || hasOtherUnit || isDoubtful) {
    const cause = hasOtherUnit
      ? `The unit is “${unit.text}”`
      : 'The distance is unclear';
    phrase.warnings.push({
      kind: rangeError ? 'distanceOutOfRange' : 'doubtfulDistance',
      message:
        rangeError ??
        `${cause}. It was read as ${formatDistance(phrase.value)}`,
      span: getSpan(phrase),
    });
  }
  return phrase;
}
