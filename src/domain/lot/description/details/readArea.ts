import {formatArea} from '../../traverse';
import type {LotSection} from '../assemble/locateSections';
import {readFigure} from '../phrases/readFigure';
import {
  type Token,
  getSpan,
  isNumber,
  listTokens,
  skipOptional,
} from '../tokenize/token';
import type {Reading} from '../types';
import {
  type AreaQuantity,
  readAreaQuantity,
  readAreaUnit,
} from './readAreaQuantity';
import {isNumberWord, readNumberWords} from './readNumberWords';

/** Tokens in the longest number that is written in words and repeated in figures. */
const MAX_NUMBER_TOKEN_COUNT = 32;
/** Tokens between the word "area" and its value. */
const MAX_INTRODUCTION_TOKEN_COUNT = 8;
/** Words that can stand before a number. Any other word there may be a misspelt part of it. */
const NUMBER_INTRODUCTION =
  /^(?:of|area|about|approximately|contain(?:s|ing)|compris(?:es|ing)|is|less|)$/;

const UNREAD_MESSAGE = 'The area could not be read';

/** Reads the longest quantity whose first unit is `unit` and that starts after offset `minStart`. */
function readQuantityBefore(
  unit: Token,
  minStart: number,
): AreaQuantity | null {
  let quantity: AreaQuantity | null = null;
  let token = unit.previous;
  for (
    let count = 0;
    count < MAX_NUMBER_TOKEN_COUNT && token.start >= minStart;
    count++
  ) {
    if (
      !isNumber(token) &&
      !isNumberWord(token) &&
      !/^(?:and|point|[oilsb]{1,3})$/.test(token.lowerText)
    ) {
      break;
    }
    quantity = readAreaQuantity(token) ?? quantity;
    token = token.previous;
  }
  return quantity;
}

function findQuantities(tokens: readonly Token[]): AreaQuantity[] {
  const quantities: AreaQuantity[] = [];
  let previousEnd = 0;
  for (const token of tokens) {
    const quantity =
      readAreaUnit(token) && readQuantityBefore(token, previousEnd);
    if (quantity) {
      quantities.push(quantity);
      previousEnd = quantity.last.end;
    }
  }
  return quantities;
}

/** Returns the "area" or "containing" that introduces `quantity`. */
function findKeyword({first}: AreaQuantity): Token | null {
  let token = first.previous;
  for (let count = 0; count < MAX_INTRODUCTION_TOKEN_COUNT; count++) {
    if (token.kind === 'area' || token.kind === 'containing') {
      return token;
    }
    token = token.previous;
  }
  return null;
}

/** A report's own result is not what the title declares. */
function isComputedArea(keyword: Token | null): boolean {
  return /^(?:computed|calculated|adjusted)$/.test(
    keyword?.previous.lowerText ?? '',
  );
}

function evaluateQuantity(quantity: AreaQuantity): Reading {
  const {wordsValue, figureValue, first} = quantity;
  // Rounding removes the floating-point error of a conversion from hectares.
  const value = Number((figureValue ?? wordsValue ?? 0).toFixed(4));
  const span = getSpan(quantity);
  if (!(value > 0 && Number.isFinite(value))) {
    return {
      value: null,
      warnings: [{kind: 'unreadArea', message: UNREAD_MESSAGE, span}],
    };
  }
  const isStartCertain =
    NUMBER_INTRODUCTION.test(first.previous.lowerText) ||
    /[:(]/.test(first.separator);
  // A short word or a number with no space after it may be the start of the figure: `G,611`.
  const delimiter =
    isNumber(first.previous) || first.previous.text.length === 1
      ? /\s/
      : /[\s,;"=~-]$/;
  const touchesUnknownText =
    !isStartCertain && !delimiter.test(first.separator.slice(-2));

  // The words often leave out the decimals.
  const hasMismatch = wordsValue !== null && Math.abs(wordsValue - value) >= 1;

  let message: string | undefined;
  if (hasMismatch && isStartCertain) {
    message = `The area is ${formatArea(wordsValue)} in words but ${formatArea(value)} in figures. The figures were used`;
  } else if (
    hasMismatch ||
    quantity.isFigureDoubtful ||
    touchesUnknownText ||
    (figureValue === null && !isStartCertain)
  ) {
    message = `The area is unclear. It was read as ${formatArea(value)}`;
  }
  return {
    value,
    warnings: message ? [{kind: 'doubtfulArea', message, span}] : [],
  };
}

/** Handles a mention of the area that no value with a unit follows: `Area (sq m): 500`, `Area: 500` or damage. */
function readAreaMention(keyword: Token): Reading | null {
  const unit = readAreaUnit(
    keyword.next.lowerText === 'in' ? keyword.next.next : keyword.next,
  );
  const valueStart = skipOptional(unit?.last.next ?? keyword.next, 'of');
  const words = readNumberWords(valueStart);
  const figure = valueStart.startsLine
    ? null
    : readFigure(words?.last.next ?? valueStart);
  if (
    figure &&
    (words || figure.last.next.startsLine || figure.last.next.kind === 'metres')
  ) {
    return evaluateQuantity({
      ...figure,
      wordsValue: null,
      figureValue: figure.value * (unit?.squareMetres ?? 1),
      isFigureDoubtful: figure.isDoubtful || !unit,
    });
  }
  const isStatement =
    figure !== null ||
    keyword.previous.lowerText === 'an' ||
    /[:=]/.test(keyword.next.separator);
  const span = {
    start: keyword.start,
    end: Math.max(keyword.end, valueStart.next.next.previous.end),
  };
  return isStatement
    ? {
        value: null,
        warnings: [{kind: 'unreadArea', message: UNREAD_MESSAGE, span}],
      }
    : null;
}

/** Reads the declared area in square metres: the statement after the courses, or else the nearest before them. */
export function readArea({anchor, span, courseSpan}: LotSection): Reading {
  const tokens = listTokens(anchor, span);
  const quantities = findQuantities(tokens).filter(
    quantity => !isComputedArea(findKeyword(quantity)),
  );
  // Of several quantities after one keyword, the first is the area and the rest restate it.
  const statements = quantities.filter((quantity, index) => {
    const keyword = findKeyword(quantity);
    return (
      keyword !== null &&
      keyword.start >= (quantities[index - 1]?.last.end ?? 0)
    );
  });
  const isAfterCourses = ({first}: AreaQuantity) =>
    first.start >= courseSpan.end;
  const findMention = (minStart: number) =>
    tokens
      .filter(
        token =>
          token.kind === 'area' &&
          token.start >= minStart &&
          !isComputedArea(token),
      )
      .map(readAreaMention)
      .find(Boolean);

  const closingStatement = statements.find(isAfterCourses);
  if (closingStatement) {
    return evaluateQuantity(closingStatement);
  }
  // An illegible closing statement is not replaced by an earlier area, which may be the parent lot's.
  const other =
    statements[statements.length - 1] ??
    quantities.find(isAfterCourses) ??
    quantities[0];
  return (
    findMention(courseSpan.end) ??
    (other && evaluateQuantity(other)) ??
    findMention(0) ?? {value: null, warnings: []}
  );
}
