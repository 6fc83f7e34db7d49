import type {LotSection} from '../assemble/locateSections';
import {
  type Token,
  getSpan,
  isNumber,
  listTokens,
  startsCell,
} from '../tokenize/token';
import type {Reading} from '../types';
import {evaluateQuantity, readAreaMention} from './evaluateArea';
import {
  type AreaQuantity,
  readAreaQuantity,
  readAreaUnit,
} from './readAreaQuantity';

/** Tokens in the longest number that is written in words and repeated in figures. */
const MAX_NUMBER_TOKEN_COUNT = 32;
/** Tokens between the word "area" and its value. */
const MAX_INTRODUCTION_TOKEN_COUNT = 8;
/** Room for ", with an approximate total land" between the last course and the word "area". */
const MAX_STATEMENT_GAP_LENGTH = 40;
/** An area within this factor of the computed one is taken to be the lot's own. */
const MAX_AREA_RATIO = 1.25;

/** What the readable courses enclose, in square metres. */
interface AreaEstimate {
  area: number | null;
  isClosed: boolean;
}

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
      token.kind !== 'numberWord' &&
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

/** Returns the "area" or "containing" that introduces the text at `first`. */
function findKeyword({first}: {first: Token}): Token | null {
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

function startsSentence(token: Token): boolean {
  return startsCell(token) || /[.;]/.test(token.separator);
}

/** Recognises the set forms: a label such as "Lot area", or "containing" at the start of a sentence or after the last course. */
function isFormalStatement(quantity: AreaQuantity, courseEnd: number): boolean {
  const keyword = findKeyword(quantity);
  if (!keyword) {
    return false;
  }
  const opening = findKeyword({first: keyword}) ?? keyword;
  const gap = opening.start - courseEnd;
  return (
    startsSentence(opening) ||
    startsSentence(opening.previous) ||
    opening.previous.kind === 'beginning' ||
    (gap >= 0 && gap <= MAX_STATEMENT_GAP_LENGTH)
  );
}

/**
 * An area in any other sentence may be that of the parent lot or a neighbour.
 * It is dropped if a closed boundary contradicts it, and flagged if an open one does.
 */
function checkOwnership(
  quantity: AreaQuantity,
  courseEnd: number,
  {area, isClosed}: AreaEstimate,
): Reading {
  const reading = evaluateQuantity(quantity);
  const ratio = (reading.value ?? 0) / (area ?? Infinity);
  if (
    Math.max(ratio, 1 / ratio) <= MAX_AREA_RATIO ||
    isFormalStatement(quantity, courseEnd)
  ) {
    return reading;
  }
  const span = getSpan(quantity);
  return isClosed
    ? {
        value: null,
        warnings: [
          {
            kind: 'unreadArea',
            message:
              'This area seems to belong to another lot, so it was not used',
            span,
          },
        ],
      }
    : {
        ...reading,
        warnings: [
          {
            kind: 'doubtfulArea',
            message: 'This area may belong to another lot. Clear it if it does',
            span,
          },
        ],
      };
}

/** Reads the declared area in square metres: the statement after the courses, or else the nearest before them. */
export function readArea(
  {anchor, span, courseSpan}: LotSection,
  estimate: AreaEstimate,
): Reading {
  const tokens = listTokens(
    anchor,
    span,
    token =>
      token.kind === 'area' ||
      (token.kind !== 'integer' && readAreaUnit(token) !== null),
  );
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
    return checkOwnership(closingStatement, courseSpan.end, estimate);
  }
  // An illegible closing statement is not replaced by an earlier area, which may be the parent lot's.
  const other =
    statements[statements.length - 1] ??
    quantities.find(isAfterCourses) ??
    quantities[0];
  return (
    findMention(courseSpan.end) ??
    (other && checkOwnership(other, courseSpan.end, estimate)) ??
    findMention(0) ?? {value: null, warnings: []}
  );
}
