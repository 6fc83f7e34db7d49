import {parseNumber} from '@/domain/geodesy';

import {
  type Token,
  type TokenKind,
  type TokenRange,
  isLengthUnit,
  isNumber,
  joinTokens,
  startsCell,
} from '../tokenize/token';
import {isDigitLookalike, restoreDigits} from './digitLookalikes';

/** A number in digits, which punctuation or damage may spread over several tokens. */
export interface Figure extends TokenRange {
  value: number;
  /** True if the value comes from a repair. */
  isDoubtful: boolean;
}

const MAX_TOKEN_COUNT = 6;
const MAX_LENGTH = 24;
/** Titles group thousands with commas, so `7,071` is not 7.071. */
const GROUPED_RANGE = {min: 1000, max: Infinity};
/** Square brackets mark a court's own insertion: `20[,]692`. */
const INNER_SEPARATOR = /^(?: ?[-.,':]{1,2}[ \n]{0,2}| ?|\[[.,]\])$/;
const FIGURE_TERMINATORS: readonly TokenKind[] = [
  'to',
  'from',
  'point',
  'thence',
  'square',
  'hectares',
];
/** `1,03050` has a thousands comma and has lost its decimal point. */
const LOST_DECIMAL_POINT = /^(\d{1,2},\d{3})(\d{2,3})$/;

const MIXED_FRACTION = /^(\d+)[ -]([13])\/([24])$/;

function isFigurePart(token: Token): boolean {
  return (
    isNumber(token) || (!isLengthUnit(token) && isDigitLookalike(token.text))
  );
}

/** Returns whether a figure can start at `token`: a number, or a misread digit attached to one. */
function startsFigure(token: Token): boolean {
  const {next} = token;
  return (
    isNumber(token) ||
    (isNumber(next) &&
      isDigitLookalike(token.text) &&
      (next.separator === '' ||
        (token.kind === 'word' && /^[.,]$/.test(next.separator))))
  );
}

/** After a comma and a space, only thousands or decimals continue a figure: not `Lot 8, 30.50` or `point 1, 1,250`. */
function startsNextNumber({separator, text, previous, next}: Token): boolean {
  if (!separator.endsWith(', ')) {
    return false;
  }
  const isGroupedItself = next.separator === ',' && /^\d{3}/.test(next.text);
  return (
    previous.previous.kind === 'point' ||
    !(/^\d{3}(?:\.|$)/.test(text) || (text.length <= 2 && !isGroupedItself))
  );
}

function continuesFigure(token: Token, hasDecimals: boolean): boolean {
  if (!isFigurePart(token)) {
    return false;
  }
  const isSlipBeforeUnit =
    /^[;/]$/.test(token.separator) && isLengthUnit(token.next);
  if (!INNER_SEPARATOR.test(token.separator) && !isSlipBeforeUnit) {
    return false;
  }
  return isNumber(token)
    ? !(hasDecimals && token.kind === 'decimal') && !startsNextNumber(token)
    : /^[.,]?$/.test(token.separator);
}

/** Returns whether `token` shows that everything before it belongs to one figure. */
function endsFigure(token: Token): boolean {
  return (
    isLengthUnit(token) ||
    FIGURE_TERMINATORS.includes(token.kind) ||
    token.lowerText === 'sqm' ||
    token.separator.trimStart().startsWith(')')
  );
}

function parseFigure(text: string): number | null {
  const result = parseNumber(text.replace(/[[\]]/g, ''), GROUPED_RANGE);
  return 'value' in result ? result.value : null;
}

/** Reads `1278. 70`, `12-97`, `1.234.56` and `1, 234`: the last separator is the decimal point unless it groups thousands. */
function repairFigure(text: string): number {
  const compact = /[^\d\s]/.test(text) ? text.replace(/\s/g, '') : text;
  const groups = compact.split(/\D+/);
  const decimals =
    groups.length > 1 && !/[, ]\d{3}$/.test(compact) ? groups.pop() : '';
  return Number(`${groups.join('')}.${decimals}`);
}

function findRunEnd(first: Token): Token {
  let last = first;
  let hasDecimals = first.kind === 'decimal';
  for (
    let count = 1;
    count < MAX_TOKEN_COUNT && continuesFigure(last.next, hasDecimals);
    count++
  ) {
    last = last.next;
    hasDecimals ||= last.kind === 'decimal';
  }
  return last;
}

/** Reads the figure that starts at `first`, or returns null if none does. */
export function readFigure(first: Token): Figure | null {
  if (!startsFigure(first) || first.text.length > MAX_LENGTH) {
    return null;
  }
  // The run may include the next columns of a table, so shorten it until it is one number.
  for (let last = findRunEnd(first); last !== first; last = last.previous) {
    const text = joinTokens(first, last);
    if (text.length > MAX_LENGTH) {
      continue;
    }
    const [, whole, numerator, denominator] = MIXED_FRACTION.exec(text) ?? [];
    if (whole) {
      return {
        first,
        last,
        value: Number(whole) + Number(numerator) / Number(denominator),
        isDoubtful: false,
      };
    }
    if (LOST_DECIMAL_POINT.test(text)) {
      const value = repairFigure(text.replace(LOST_DECIMAL_POINT, '$1.$2'));
      return {first, last, value, isDoubtful: true};
    }
    // Digit groups have three digits, except after a decimal comma.
    const hasValidGroups =
      !/,\d\d?,/.test(text) &&
      (/^\d{3}/.test(last.text) || /[,\]]$/.test(last.separator));
    const value = hasValidGroups ? parseFigure(text) : null;
    if (value !== null) {
      // In `E.,12 430.75` the first group may be a footnote number.
      return {
        first,
        last,
        value,
        isDoubtful: text.includes(' ') && /[.,]$/.test(first.separator),
      };
    }
    const isWholeCell =
      (startsCell(last.next) || last.next.separator.includes(';')) &&
      !/\.\d+[ ,]/.test(text);
    const isUnbroken = isNumber(last) && /^[\d.oil]+$/i.test(text);
    if (endsFigure(last.next) || isWholeCell || isUnbroken) {
      return {
        first,
        last,
        value: repairFigure(restoreDigits(text)),
        isDoubtful: true,
      };
    }
  }
  // The point in ` .50` may also be a stray full stop.
  const hasLeadingPoint =
    first.kind === 'integer' && /^[\s,(]\.$/.test(first.separator.slice(-2));
  const value = Number(hasLeadingPoint ? `.${first.text}` : first.text);
  return isNumber(first)
    ? {first, last: first, value, isDoubtful: hasLeadingPoint}
    : null;
}
