import type {PointRecord} from '@/domain/dataset';
import {memoizeByText} from '@/domain/memoizeByText';

import {
  abbreviatePlaceWord,
  createMonumentKey,
  createNaturalSortKey,
  createPlaceKey,
  expandPlaceWord,
} from './keys';
import {createSignature, listSignatureBits} from './signature';
import {isNumberToken, tokenizeText} from './tokens';

/**
 * Delimiters in a point's search text: `province|town monument/town survey`.
 * The town repeats, so that a number after it can match in either part.
 */
export const TOWN_DELIMITER = '|';
export const SURVEY_DELIMITER = '/';

interface SearchKeys {
  provinceKey: string;
  municipalityKey: string;
  monumentKey: string;
  /** Orders by monument ID, municipality, province and survey number. */
  sortKey: string;
  /** The text that the patterns of `parseSearchQuery` match. */
  searchText: string;
  signature: number;
}

/**
 * Marks the start of a token: a word is capitalized and a number gets `#`.
 * SQLite's GLOB skips to a pattern's first character, so this scans twice as
 * fast as a delimiter that precedes every token.
 */
export function encodeTokenPrefix(token: string): string {
  return isNumberToken(token)
    ? `#${token}`
    : token.charAt(0).toUpperCase() + token.slice(1);
}

export function encodeToken(token: string): string {
  return `${encodeTokenPrefix(token)} `;
}

function indexTokens(tokens: readonly string[]) {
  return {
    text: tokens.map(encodeToken).join(''),
    bitIndexes: tokens.flatMap(token => listSignatureBits(token, true)),
  };
}

/** Lets `lallo` find Lal-lo. */
function getJoinedAliases(tokens: readonly string[]): string[] {
  const words = tokens.filter(token => !isNumberToken(token));
  return words.length > 1 ? [words.join('')] : [];
}

function indexPlace(name: string) {
  const tokens = tokenizeText(name);
  const variants = [
    tokens.map(abbreviatePlaceWord),
    tokens.map(expandPlaceWord),
  ].flatMap(variant => [...variant, ...getJoinedAliases(variant)]);
  return {
    key: createPlaceKey(name),
    ...indexTokens([...new Set(variants)]),
  };
}

function indexMonument(monumentId: string) {
  const tokens = tokenizeText(monumentId);
  return {
    key: createMonumentKey(monumentId),
    sortKey: createNaturalSortKey(monumentId),
    ...indexTokens([...getJoinedAliases(tokens), ...tokens]),
  };
}

function indexSurvey(surveyNumber: string) {
  // Titles cite MCadm 592-D as Cad 592-D or Cadm 592-D.
  const tokens = tokenizeText(surveyNumber).flatMap(token =>
    /^[mp]cad/.test(token) ? [token.slice(1), token] : [token],
  );
  return {
    sortKey: createNaturalSortKey(surveyNumber),
    ...indexTokens(tokens),
  };
}

/**
 * Returns a function that computes a record's search keys. Names and IDs repeat
 * in a dataset, so it caches each of them: use one per import.
 */
export function createSearchKeyBuilder(): (record: PointRecord) => SearchKeys {
  const getPlace = memoizeByText(indexPlace);
  const getMonument = memoizeByText(indexMonument);
  const getSurvey = memoizeByText(indexSurvey);

  return record => {
    const province = getPlace(record.province);
    const municipality = getPlace(record.municipality);
    const barangay = getPlace(record.barangay ?? '');
    const monument = getMonument(record.monumentId);
    const survey = getSurvey(record.surveyNumber ?? '');
    return {
      provinceKey: province.key,
      municipalityKey: municipality.key,
      monumentKey: monument.key,
      sortKey: `${monument.sortKey} ${municipality.key} ${province.key} ${survey.sortKey}`,
      searchText: [
        province.text,
        TOWN_DELIMITER,
        municipality.text,
        barangay.text,
        monument.text,
        SURVEY_DELIMITER,
        municipality.text,
        survey.text,
      ].join(''),
      signature: createSignature(
        province.bitIndexes.concat(
          municipality.bitIndexes,
          barangay.bitIndexes,
          monument.bitIndexes,
          survey.bitIndexes,
        ),
      ),
    };
  };
}
