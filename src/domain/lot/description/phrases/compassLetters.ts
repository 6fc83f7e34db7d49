import {type Token, isNumber, startsCell} from '../tokenize/token';

// A damaged letter is a lookalike character, or the letter with a stray one attached.
const DAMAGED_NORTH = /^(?:H|N[^SEW])$/;
const DAMAGED_SOUTH = /^(?:[58]|S[^NEW])$/;
const DAMAGED_EAST = /^(?:F|E[^NSW]|[a-z]E)$/;
const DAMAGED_WEST = /^(?:VV|W[^NSEe]|[a-z]W)$/;

/** Returns the direction that `token` stands for as the first letter of a bearing. */
export function getMeridian(token: Token): 'north' | 'south' | null {
  const {kind, text, previous, next} = token;
  if (kind === 'north' || kind === 'south') {
    return kind;
  }
  const isIntroduced = previous.kind === 'thence' || previous.kind === 'being';
  const followsLabel =
    startsCell(token) &&
    !token.startsLine &&
    previous.kind === 'integer' &&
    isNumber(next.next);
  const isInLetterPosition =
    followsLabel ||
    (isIntroduced && (kind === 'word' || next.separator.startsWith('.')));
  if (!isInLetterPosition || !isNumber(next)) {
    return null;
  }
  if (DAMAGED_NORTH.test(text)) {
    return 'north';
  }
  return DAMAGED_SOUTH.test(text) ? 'south' : null;
}

/** Returns the direction that `token` stands for as the last letter of a bearing. */
export function getSide({kind, text}: Token): 'east' | 'west' | null {
  if (kind !== 'word') {
    return kind === 'east' || kind === 'west' ? kind : null;
  }
  if (DAMAGED_EAST.test(text)) {
    return 'east';
  }
  return DAMAGED_WEST.test(text) ? 'west' : null;
}
