import {
  MONUMENT_DELIMITER,
  SURVEY_DELIMITER,
  TOWN_DELIMITER,
  encodeToken,
  encodeTokenPrefix,
} from './searchText';
import {isNumberToken, tokenizeText} from './tokens';

/** Longer text is truncated, which keeps a statement within SQLite's parameter limit. */
export const MAX_QUERY_LENGTH = 120;
const MAX_TOKEN_COUNT = 24;

/** Words that a title puts around a town's name and that tables omit. */
const STOP_WORD_PATTERN =
  /^(?:of|city|municipality|province|barangay|brgy|cadas\w*)$/;
/** `No.` or `City`, while it is being typed. */
const PARTIAL_STOP_WORD_PATTERN = /^(?:no|cit?)$/;

/** GLOB patterns for a point's search text, of which one must match. */
export type SearchTerm = string[];

interface SearchQuery {
  /** A point matches when all of these terms do. */
  terms: SearchTerm[];
  /** These match too when each token is complete and none names only the province. */
  exactTerms: SearchTerm[];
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
function createContextTerm(number: string, previousToken: string): SearchTerm {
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
    createPattern(word, MONUMENT_DELIMITER, number),
  ];
}

function createNumberTerms(
  number: string,
  previousToken: string | undefined,
): SearchTerm[] {
  // The context term implies this one, which rejects most rows at less cost.
  const numberTerm = [createPattern(number)];
  return previousToken === undefined
    ? [numberTerm]
    : [numberTerm, createContextTerm(number, previousToken)];
}

function createTokenTerms(
  token: string,
  previousToken: string | undefined,
  isComplete: boolean,
): SearchTerm[] {
  const encode = isComplete ? encodeToken : encodeTokenPrefix;
  if (isNumberToken(token)) {
    return createNumberTerms(encode(token), previousToken);
  }
  // The joined form lets `florida blanca` find Floridablanca.
  const spellings =
    previousToken === undefined || isNumberToken(previousToken)
      ? [token]
      : [token, previousToken + token];
  return [spellings.map(spelling => createPattern(encode(spelling)))];
}

/**
 * Parses the text of a search box. Tokens match in any order. A word matches as
 * a prefix; a number or a single letter does so only while it is the last token.
 */
export function parseSearchQuery(text: string): SearchQuery {
  const tokens = tokenizeQuery(text);
  const terms: SearchTerm[] = [];
  const exactTerms: SearchTerm[] = [];

  // Later tokens are the more selective (`bllm 1 pinas`), so their terms go first.
  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1];
    const isNumber = isNumberToken(token);
    const isComplete =
      index < tokens.length - 1 && (isNumber || token.length === 1);
    terms.unshift(...createTokenTerms(token, previousToken, isComplete));
    exactTerms.unshift(...createTokenTerms(token, previousToken, true));
    if (!isNumber) {
      exactTerms.push([createPattern(TOWN_DELIMITER, encodeToken(token))]);
    }
  });
  return {terms, exactTerms};
}
