import {abbreviateMonumentType, removeStopWords} from './citation';
import {abbreviatePlaceWord} from './keys';
import {
  MONUMENT_DELIMITER,
  SURVEY_DELIMITER,
  encodeToken,
  encodeTokenPrefix,
} from './searchText';
import {createSignature, mergeSignatures} from './signature';
import {findSurveySeries} from './surveyNumber';
import {isNumberToken, tokenizeText} from './tokens';

/** Longer text is truncated, which keeps a statement within SQLite's parameter limit. */
export const MAX_QUERY_LENGTH = 120;
const MAX_TOKEN_COUNT = 24;
/** San Jose del Monte has four. */
const MAX_PLACE_WORD_COUNT = 4;

/** Words, then a number, a letter or both: `bllm 1`, `mbm a`, `bbm 98 d`. */
const MONUMENT_ID_PATTERN = /^.+? (?:\d+(?: [a-z])?|[a-z])\b/;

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
  /** The start of the text, if it has the form of an ID; otherwise empty. */
  monumentId: string;
  matcher: TextMatcher;
  /** Requires that each token is complete and spelt as typed. */
  exactMatcher: TextMatcher;
  /** The place key of each run of consecutive words. */
  placeKeys: string[];
}

function tokenizeQuery(text: string): string[] {
  const tokens = tokenizeText(text.slice(0, MAX_QUERY_LENGTH));
  return removeStopWords(abbreviateMonumentType(tokens)).slice(
    0,
    MAX_TOKEN_COUNT,
  );
}

/** Lets `cadm 118` find CAD 118. */
function replaceSurveySymbols(tokens: readonly string[]): string[] {
  return tokens.map((token, index) =>
    isNumberToken(tokens[index + 1] ?? '')
      ? (findSurveySeries(token) ?? token)
      : token,
  );
}

function listPlaceKeys(tokens: readonly string[]): string[] {
  const keys: string[] = [];
  for (let start = 0; start < tokens.length; start++) {
    let key = '';
    for (const token of tokens.slice(start, start + MAX_PLACE_WORD_COUNT)) {
      key += abbreviatePlaceWord(token);
      keys.push(key);
    }
  }
  return keys;
}

/** Returns a pattern that matches `parts` in order, with any text between them. */
function createPattern(...parts: string[]): string {
  return `*${parts.join('*')}*`;
}

/** Binds a number to the token before it, so that `bllm 1` does not match BLLM 5 of CAD 1. */
function createNumberTerm(
  number: string,
  previousToken: string | undefined,
  isExact: boolean,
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
  // In an exact match, only a place name may be apart from its number (`capas 118`).
  return isExact
    ? [adjacentPattern, createPattern(word, MONUMENT_DELIMITER, number)]
    : [
        createPattern(word, number, SURVEY_DELIMITER),
        createPattern(SURVEY_DELIMITER, word, number),
      ];
}

function createMatcher(
  tokens: readonly string[],
  {isExact}: {isExact: boolean},
): TextMatcher {
  const terms: SearchTerm[] = [];
  const signatures: number[] = [];

  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1];
    const isNumber = isNumberToken(token);
    const isLast = index === tokens.length - 1;
    const isComplete = isExact || (!isLast && (isNumber || token.length === 1));
    const encode = isComplete ? encodeToken : encodeTokenPrefix;

    if (isNumber) {
      terms.push(createNumberTerm(encode(token), previousToken, isExact));
    } else if (
      isExact ||
      previousToken === undefined ||
      isNumberToken(previousToken)
    ) {
      terms.push([createPattern(encode(token))]);
    } else {
      // `florida blanca` finds Floridablanca, whose signature lacks `blanca`.
      terms.push(
        [token, previousToken + token].map(word => createPattern(encode(word))),
      );
      return;
    }
    signatures.push(createSignature(token, isComplete));
  });
  // Later tokens are the more selective (`bllm 1 pinas`), so their terms go first.
  return {signature: mergeSignatures(signatures), terms: terms.reverse()};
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
    monumentId: MONUMENT_ID_PATTERN.exec(tokens.join(' '))?.[0] ?? '',
    matcher: createMatcher(replaceSurveySymbols(tokens), {isExact: false}),
    exactMatcher: createMatcher(tokens, {isExact: true}),
    placeKeys: listPlaceKeys(tokens),
  };
}
