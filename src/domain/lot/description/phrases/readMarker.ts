import {
  type Token,
  isDirection,
  isNumber,
  skipOptional,
} from '../tokenize/token';
import type {MarkerPhrase} from './phrase';
import {findBeginningEnd} from './readCorners';

/** Tokens in the name of a monument between a tie label and its bearing. */
const MAX_NAME_TOKEN_COUNT = 12;

export function startsCourse(token: Token): boolean {
  return token.kind === 'due' || (isDirection(token) && isNumber(token.next));
}

function hasCourseInRow(label: Token): boolean {
  let token = label.next;
  for (
    let count = 0;
    count < MAX_NAME_TOKEN_COUNT && !startsCourse(token) && !token.startsLine;
    count++
  ) {
    token = token.next;
  }
  return startsCourse(token) && (token === label.next || !token.startsLine);
}

/** Returns the last token of "Tie line", "Tie Point - 1" or "TP". "Tie point: BLLM 1" only names a monument. */
function findTieLabelEnd(first: Token): Token | null {
  const isLine =
    first.lowerText === 'tieline' || /^lines?$/.test(first.next.lowerText);
  const noun = /^(?:lines?|point|pt)$/.test(first.next.lowerText)
    ? first.next
    : first;
  if (isLine) {
    const isAbsent =
      first.previous.lowerText === 'no' ||
      /^no(?:t|ne)$/.test(noun.next.lowerText);
    return isAbsent ? null : noun;
  }
  const corner = skipOptional(skipOptional(noun.next, 'to'), 'point');
  if (/^0?[1lI]$/.test(corner.text)) {
    return first.previous.kind === 'from' && !startsCourse(corner.next)
      ? null
      : corner;
  }
  return hasCourseInRow(noun) && first.previous.kind !== 'article'
    ? noun
    : null;
}

/** Reads a structural word that starts at `first`. */
export function readMarker(first: Token): MarkerPhrase | null {
  const {kind, next} = first;
  switch (kind) {
    case 'thence':
    case 'containing':
      return {kind, first, last: first};
    case 'from': {
      // "From the point of beginning" does not introduce a monument.
      const last = findBeginningEnd(skipOptional(next, 'article'));
      return last || next.kind === 'thence' ? null : {kind, first, last: first};
    }
    case 'beginning':
      return /^(?:ata?|from|on|in|a|point)$/.test(next.lowerText)
        ? {kind, first, last: next}
        : null;
    case 'being':
    case 'bears':
      return startsCourse(next) ? {kind: 'tie', first, last: first} : null;
    case 'tie': {
      const last = findTieLabelEnd(first);
      return last && {kind, first, last};
    }
    default:
      return null;
  }
}
