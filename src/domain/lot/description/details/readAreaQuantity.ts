import {type Figure, readFigure} from '../phrases/readFigure';
import {readNumberWords} from '../phrases/readNumberWords';
import type {Token, TokenRange} from '../tokenize/token';

/** An area as titles state it, in words, in figures or in both. Values are square metres. */
export interface AreaQuantity extends TokenRange {
  wordsValue: number | null;
  figureValue: number | null;
  isFigureDoubtful: boolean;
}

interface AreaUnit {
  squareMetres: number;
  last: Token;
}

/** A number with its unit: "forty (40) square decimeters". */
interface AreaTerm {
  words: number | null;
  figure: Figure | null;
  unit: AreaUnit;
}

const SQUARE_METRES_BY_WORD = new Map([
  ['sqm', 1],
  ['sqms', 1],
  ['squaremeters', 1],
  ['decimeters', 0.01],
  ['ares', 100],
  ['centare', 1],
  ['centares', 1],
  ['centiares', 1],
]);

export function readAreaUnit(first: Token): AreaUnit | null {
  const {next} = first;
  switch (first.kind) {
    case 'hectares':
      // "Lot 5 has an area of"
      return first.lowerText === 'has' &&
        next.separator === ' ' &&
        !next.startsLine &&
        next.lowerText !== 'more'
        ? null
        : {squareMetres: 10_000, last: first};
    case 'metres':
      return next.text === '2' && /^\^?$/.test(next.separator)
        ? {squareMetres: 1, last: next}
        : null;
    case 'square':
      // Titles also call the hundredths of a square metre "square centimeters".
      if (/^(?:d(?:ec|c?m)|centim)/.test(next.lowerText)) {
        return {squareMetres: 0.01, last: next};
      }
      if (next.lowerText.startsWith('k')) {
        return {squareMetres: 1_000_000, last: next};
      }
      if (next.kind === 'metres') {
        return {squareMetres: 1, last: next};
      }
      // The word "meters" was dropped.
      return /^(?:and|more)$/.test(next.lowerText) ||
        next.separator.includes('(')
        ? {squareMetres: 1, last: first}
        : null;
    case 'word': {
      const squareMetres = SQUARE_METRES_BY_WORD.get(first.lowerText);
      return squareMetres ? {squareMetres, last: first} : null;
    }
    default:
      return null;
  }
}

function readTerm(first: Token): AreaTerm | null {
  const leadingWords = readNumberWords(first);
  const figure = readFigure(leadingWords?.last.next ?? first);
  const trailingWords =
    figure && !leadingWords && /[()]/.test(figure.last.next.separator)
      ? readNumberWords(figure.last.next)
      : null;
  const last = (trailingWords ?? figure ?? leadingWords)?.last;
  const unit = last && readAreaUnit(last.next);
  if (!unit) {
    return null;
  }
  const words = (leadingWords ?? trailingWords)?.value ?? null;
  // "ten square meters (10) and five square decimeters (5)"
  const repeated = figure ? null : readFigure(unit.last.next);
  return repeated?.value === words && repeated.last.next.lowerText === 'and'
    ? {words, figure: repeated, unit: {...unit, last: repeated.last}}
    : {words, figure, unit};
}

/** Reads the terms after `term` in ever smaller units: "2 hectares, 35 ares and 10 centares". */
function readSmallerTerms(term: AreaTerm): AreaTerm[] {
  const {next} = term.unit.last;
  const smaller = next.separator.includes('(')
    ? null
    : readTerm(next.lowerText === 'and' ? next.next : next);
  // After a term with decimals, a further term restates the area in another unit.
  return smaller &&
    smaller.unit.squareMetres < term.unit.squareMetres &&
    (smaller.words ?? smaller.figure?.value ?? 0) * smaller.unit.squareMetres <
      term.unit.squareMetres &&
    Number.isInteger(term.figure?.value ?? 0)
    ? [smaller, ...readSmallerTerms(smaller)]
    : [];
}

function sumTerms(
  terms: readonly AreaTerm[],
  getValue: (term: AreaTerm) => number | null | undefined,
): number {
  return terms.reduce(
    (sum, term) => sum + (getValue(term) ?? 0) * term.unit.squareMetres,
    0,
  );
}

/** Reads the area that starts at `first`, or returns null if none does. */
export function readAreaQuantity(first: Token): AreaQuantity | null {
  const mainTerm = readTerm(first);
  // Square decimetres are only ever the remainder of an area.
  if (!mainTerm || mainTerm.unit.squareMetres < 1) {
    return null;
  }
  const terms = [mainTerm, ...readSmallerTerms(mainTerm)];
  const lastTerm = terms[terms.length - 1] ?? mainTerm;
  const {last} = lastTerm.unit;
  const wordsValue =
    mainTerm.words === null
      ? null
      : sumTerms(terms, term => term.words ?? term.figure?.value);
  if (mainTerm.figure) {
    return {
      first,
      last,
      wordsValue,
      figureValue: sumTerms(terms, term => term.figure?.value ?? term.words),
      isFigureDoubtful: terms.some(term => term.figure?.isDoubtful),
    };
  }

  // One figure gives the total, after the last unit or just before it.
  const trailingFigure = /[([]/.test(last.next.separator)
    ? readFigure(last.next)
    : null;
  const isOwnFigure =
    lastTerm.words === null || lastTerm.words === lastTerm.figure?.value;
  const total = trailingFigure ?? (isOwnFigure ? null : lastTerm.figure);
  const ownUnit = trailingFigure && readAreaUnit(trailingFigure.last.next);
  const squareMetres =
    ownUnit && !trailingFigure.last.next.separator.includes(')')
      ? ownUnit.squareMetres
      : mainTerm.unit.squareMetres;
  return {
    first,
    last: trailingFigure?.last ?? last,
    wordsValue,
    figureValue:
      total &&
      (total.value === wordsValue ? total.value : total.value * squareMetres),
    isFigureDoubtful: total?.isDoubtful ?? false,
  };
}
