import {MIN_CORNER_COUNT} from '../../traverse';
import {
  type Token,
  isLengthUnit,
  isNumber,
  skipOptional,
} from '../tokenize/token';
import type {BearingReader, Phrase} from './phrase';
import {readDamagedBearing} from './readBearing';
import {readDestination, readLabel, resolveLineNumbers} from './readCorners';
import {readDistance, skipDistanceIntroduction} from './readDistance';
import {readMarker} from './readMarker';
import {skipRemark} from './skipRemark';

interface ScanState {
  readBearing: BearingReader;
  startsBearing: (token: Token) => boolean;
  previousPhrase?: Phrase;
  /** The unit in a heading such as "Distance (ft)". */
  columnUnit?: Token;
  /** True from the start of a row until its distance is read. */
  isDistancePending: boolean;
  /** The length of the last run of bearings, if only distances have followed it. */
  bearingRunLength: number;
}

/** Reads a distance that no bearing introduces. Without a unit, it must look like a table cell. */
function readDetachedDistance(token: Token, state: ScanState): Phrase | null {
  const distance = readDistance(token, state.columnUnit);
  if (!distance || distance.hasUnit) {
    return distance;
  }
  const followsLabel =
    state.previousPhrase?.kind === 'label' &&
    state.previousPhrase.last.next === token;
  const isCell =
    distance.last.kind === 'decimal' ||
    (followsLabel && state.startsBearing(distance.last.next));
  return state.isDistancePending && isCell ? distance : null;
}

function readNumericPhrase(token: Token, state: ScanState): Phrase | null {
  const {previousPhrase, startsBearing} = state;
  const followsBearing =
    previousPhrase?.kind === 'bearing' &&
    skipDistanceIntroduction(previousPhrase.last.next) === token;
  const label =
    token.kind === 'decimal'
      ? null
      : readLabel(token, startsBearing, previousPhrase);
  if (followsBearing) {
    // A row without a distance must not take the next row's label for one.
    const isNextRow =
      label && (token.startsLine || startsBearing(label.last.next));
    return isNextRow && label.last.next.separator.trim() !== '-'
      ? label
      : readDistance(token, state.columnUnit);
  }
  return (
    label ??
    state.readBearing(token) ??
    readDamagedBearing(token) ??
    readDetachedDistance(token, state)
  );
}

function readPhrase(token: Token, state: ScanState): Phrase | null {
  switch (token.kind) {
    case 'north':
    case 'south':
    case 'east':
    case 'west':
    case 'due':
    case 'quadrant':
      return (
        state.readBearing(token) ??
        readDamagedBearing(token) ??
        readDetachedDistance(token, state)
      );
    case 'integer':
    case 'decimal':
      return readNumericPhrase(token, state);
    case 'numberWord':
      return readDistance(token);
    case 'word':
      // A letter before a digit may be a misread digit, but at the start of a row it is a label: `L1`.
      return isNumber(token.next) && !(token.startsLine && token.text === 'L')
        ? readNumericPhrase(token, state)
        : null;
    case 'to':
      return readDestination(token);
    case 'point':
      return readLabel(token, state.startsBearing) ?? readDestination(token);
    case 'from':
      return readLabel(token, state.startsBearing) ?? readMarker(token);
    default:
      return readMarker(token);
  }
}

function updateState(state: ScanState, phrase: Phrase): void {
  state.isDistancePending = true;
  if (phrase.kind === 'bearing') {
    state.bearingRunLength =
      state.previousPhrase?.kind === 'bearing' ? state.bearingRunLength + 1 : 1;
  } else if (
    phrase.kind === 'distance' &&
    state.bearingRunLength >= MIN_CORNER_COUNT
  ) {
    phrase.isColumnCell = true;
  } else {
    state.bearingRunLength = 0;
    state.isDistancePending = phrase.kind === 'label';
  }
  state.previousPhrase = phrase;
}

/** Lists the phrases from `firstToken` on. Every reader looks a bounded number of tokens ahead. */
export function readPhrases(
  firstToken: Token,
  readBearing: BearingReader,
): Phrase[] {
  const phrases: Phrase[] = [];
  const state: ScanState = {
    readBearing,
    startsBearing: token => readBearing(token) !== null,
    isDistancePending: true,
    bearingRunLength: 0,
  };
  for (let token = firstToken; token.kind !== 'boundary'; token = token.next) {
    state.isDistancePending ||= token.startsLine;
    const phrase = readPhrase(token, state);
    if (phrase) {
      phrases.push(phrase);
      updateState(state, phrase);
      token = phrase.last;
    } else if (token.kind === 'distance') {
      const unit = skipOptional(token.next, 'word');
      state.columnUnit = isLengthUnit(unit) ? unit : undefined;
    } else {
      token = skipRemark(token, readBearing);
    }
  }
  resolveLineNumbers(phrases.filter(phrase => phrase.kind === 'label'));
  return phrases;
}
