import type {TextSpan} from '../types';
import type {Keyword} from './vocabulary';

export type TokenKind = Keyword | 'word' | 'integer' | 'decimal' | 'boundary';

/**
 * A word or number in a doubly linked list. Each end of the list is a
 * `boundary` token that links to itself, so lookahead needs no bounds check.
 */
export interface Token extends TextSpan {
  kind: TokenKind;
  text: string;
  lowerText: string;
  /** The punctuation and white space between the previous token and this one. */
  separator: string;
  startsLine: boolean;
  previous: Token;
  next: Token;
}

/** Consecutive tokens; both ends are inclusive. */
export interface TokenRange {
  first: Token;
  last: Token;
}

export function getSpan({first, last}: TokenRange): TextSpan {
  return {start: first.start, end: last.end};
}

export function isNumber({kind}: Token): boolean {
  return kind === 'integer' || kind === 'decimal';
}

export function isDirection({kind}: Token): boolean {
  return (
    kind === 'north' || kind === 'south' || kind === 'east' || kind === 'west'
  );
}

export function isAngleUnit({kind}: Token): boolean {
  return kind === 'degrees' || kind === 'minutes' || kind === 'seconds';
}

export function isLengthUnit({kind}: Token): boolean {
  return kind === 'metres' || kind === 'otherUnit';
}

export function startsCell(token: Token): boolean {
  return token.startsLine || token.separator.includes('\t');
}

/** Returns the token after `token` if that is of `kind`, otherwise `token`. */
export function skipOptional(token: Token, kind: TokenKind): Token {
  return token.kind === kind ? token.next : token;
}

/** Returns the normalized text from `first` to `last`. */
export function joinTokens(first: Token, last: Token): string {
  let text = first.text;
  for (let token = first; token !== last; token = token.next) {
    text += token.next.separator + token.next.text;
  }
  return text;
}

/** Lists the tokens inside `span` that satisfy `isMatch`, walking from `anchor`, which lies in it. */
export function listTokens(
  anchor: Token,
  span: TextSpan,
  isMatch: (token: Token) => boolean,
): Token[] {
  let token = anchor;
  while (
    token.previous.kind !== 'boundary' &&
    token.previous.start >= span.start
  ) {
    token = token.previous;
  }
  const tokens: Token[] = [];
  for (
    ;
    token.kind !== 'boundary' && token.end <= span.end;
    token = token.next
  ) {
    if (isMatch(token)) {
      tokens.push(token);
    }
  }
  return tokens;
}
