import {formatArea} from '../../traverse';
import {readFigure} from '../phrases/readFigure';
import {readNumberWords} from '../phrases/readNumberWords';
import {type Token, getSpan, isNumber, skipOptional} from '../tokenize/token';
import type {Reading} from '../types';
import {type AreaQuantity, readAreaUnit} from './readAreaQuantity';

/** Words that can stand before a number. Any other word there may be a misspelt part of it. */
const NUMBER_INTRODUCTION =
  /^(?:of|area|about|approximately|contain(?:s|ing)|compris(?:es|ing)|is|less|)$/;

const UNREAD_MESSAGE = 'The area could not be read';

/** Returns the value of `quantity`, with a warning if its words and figures differ or are damaged. */
export function evaluateQuantity(quantity: AreaQuantity): Reading {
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
export function readAreaMention(keyword: Token): Reading | null {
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
      wordsValue: words?.value ?? null,
      figureValue: figure.value * (unit?.squareMetres ?? 1),
      isFigureDoubtful:
        figure.isDoubtful || !(unit || figure.last.next.kind === 'metres'),
    });
  }
  const isStatement =
    figure !== null ||
    (keyword.previous.lowerText === 'an' && keyword.next.kind === 'of') ||
    keyword.previous.previous.kind === 'containing' ||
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
