import {
  SURVEY_DELIMITER,
  TOWN_DELIMITER,
  encodeToken,
  encodeTokenPrefix,
} from './searchText';
import {createSignature, listSignatureBits} from './signature';
import {isNumberToken, tokenizeText} from './tokens';

/** Longer text is truncated, which keeps a statement within SQLite's parameter limit. */
export const MAX_QUERY_LENGTH = 120;
const MAX_TOKEN_COUNT = 24;

/** Words that a title puts around a town's name and that tables omit. */
const STOP_WORD_PATTERN =
  /^(?:of|city|municipality|mp|province|barangay|brgy|barrio|cadas\w*)$/;
/** `No.` or `City`, while it is being typed. */
const PARTIAL_STOP_WORD_PATTERN = /^(?:no|cit?)$/;

/** GLOB patterns for a point's search text, of which one must match. */
type SearchTerm = string[];

/** A point matches when it has every bit of `signature` and matches every term. */
export interface TextMatcher {
  signature: number;
  terms: SearchTerm[];
}

interface SearchQuery {
  /** The significant words and numbers. */
  tokens: string[];
  matcher: TextMatcher;
  /** Also requires that each token is complete, and that none names only the province. */
  exactMatcher: TextMatcher;
}

function tokenizeQuery(text: string): string[] {
  const tokens = tokenizeText(text.slice(0, MAX_QUERY_LENGTH));
  const significantTokens = tokens.filter(
    (token, index) =>
      !STOP_WORD_PATTERN.test(token) &&
      !(index === tokens.length - 1 && PARTIAL_STOP_WORD_PATTERN.test(token)),
  );
  return (significantTokens.length > 0 ? significantTokens : tokens).slice(
    0,
    MAX_TOKEN_COUNT,
  );
}

/** Returns a pattern that matches `parts` in order, with any text between them. */
function createPattern(...parts: string[]): string {
  return `*${parts.join('*')}*`;
}

/** Binds a number to the token before it, so that `bllm 1` does not match BLLM 5 of CAD 1. */
function createNumberTerm(
  number: string,
  previousToken: string | undefined,
): SearchTerm {
  if (previousToken === undefined) {
    return [createPattern(number)];
  }
  const adjacentPattern = createPattern(encodeToken(previousToken) + number);
  if (isNumberToken(previousToken)) {
    return [adjacentPattern, createPattern(SURVEY_DELIMITER, number)];
  }
  if (previousToken.length === 1) {
    return [adjacentPattern];
  }
  const word = encodeTokenPrefix(previousToken);
  return [
    createPattern(word, number, SURVEY_DELIMITER),
    createPattern(SURVEY_DELIMITER, word, number),
  ];
}

function createMatcher(
  tokens: readonly string[],
  {isExact}: {isExact: boolean},
): TextMatcher {
  const terms: SearchTerm[] = [];
  const bitIndexes: number[] = [];

  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1];
    const isNumber = isNumberToken(token);
    const isLast = index === tokens.length - 1;
    const isComplete = isExact || (!isLast && (isNumber || token.length === 1));
    const encode = isComplete ? encodeToken : encodeTokenPrefix;

    if (isNumber) {
      terms.push(createNumberTerm(encode(token), previousToken));
    } else if (isExact) {
      terms.push([createPattern(TOWN_DELIMITER, encode(token))]);
    } else if (previousToken === undefined || isNumberToken(previousToken)) {
      terms.push([createPattern(encode(token))]);
    } else {
      // `florida blanca` finds Floridablanca, whose signature lacks `blanca`.
      terms.push(
        [token, previousToken + token].map(word => createPattern(encode(word))),
      );
      return;
    }
    bitIndexes.push(...listSignatureBits(token, isComplete));
  });
  // Later tokens are the more selective (`bllm 1 pinas`), so their terms go first.
  return {signature: createSignature(bitIndexes), terms: terms.reverse()};
}

/**
 * Parses the text of a search box, or returns null if it has no word or number.
 * A word matches as a prefix; a number or a single letter does so only while it
 * is the last token.
 */
export function parseSearchQuery(text: string): SearchQuery | null {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) {
    return null;
  }
  return {
    tokens,
    matcher: createMatcher(tokens, {isExact: false}),
    exactMatcher: createMatcher(tokens, {isExact: true}),
  };
}
