import type {PointRecord} from '@/domain/dataset';
import {memoizeByText} from '@/domain/memoizeByText';

import {abbreviateMonumentType} from './citation';
import {
  abbreviatePlaceWord,
  createMonumentKey,
  createNaturalSortKey,
  createPlaceKey,
  expandPlaceWord,
} from './keys';
import {createSignature, mergeSignatures} from './signature';
import {findSurveyNumber} from './surveyNumber';
import {isNumberToken, tokenizeText} from './tokens';

/**
 * Delimiters in a point's search text: `province town|monument/town survey`.
 * The town repeats, so that a number after it can match in either part.
 */
export const MONUMENT_DELIMITER = '|';
export const SURVEY_DELIMITER = '/';

interface SearchKeys {
  provinceKey: string;
  municipalityKey: string;
  monumentKey: string;
  /** The number alone: `592` for MCadm 592-D. Empty if the survey has none. */
  surveyKey: string;
  /**
   * Orders by monument ID, municipality, province and survey number. It is
   * equal for all records of one monument, however they are spelt.
   */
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
    signature: mergeSignatures(
      tokens.map(token => createSignature(token, true)),
    ),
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
  // A query abbreviates a type that is spelt out, so the record must too.
  const abbreviations = abbreviateMonumentType(tokens).filter(
    token => !tokens.includes(token),
  );
  return {
    key: createMonumentKey(monumentId),
    sortKey: createNaturalSortKey(monumentId),
    ...indexTokens([...abbreviations, ...getJoinedAliases(tokens), ...tokens]),
  };
}

/** `MCadm 592-D` is also indexed as `Cad 592`, which titles and other records call it. */
function indexSurvey(surveyNumber: string) {
  const tokens = tokenizeText(surveyNumber);
  const survey = findSurveyNumber(surveyNumber);
  const seriesTokens = survey ? [survey.series, survey.number] : tokens;
  return {
    key: seriesTokens.find(isNumberToken) ?? '',
    sortKey: createNaturalSortKey(seriesTokens.join(' ')),
    ...indexTokens(
      seriesTokens[0] === tokens[0] ? tokens : [...seriesTokens, ...tokens],
    ),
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
      surveyKey: survey.key,
      sortKey: `${monument.sortKey} ${municipality.key} ${province.key} ${survey.sortKey}`,
      searchText: [
        province.text,
        municipality.text,
        barangay.text,
        MONUMENT_DELIMITER,
        monument.text,
        SURVEY_DELIMITER,
        municipality.text,
        survey.text,
      ].join(''),
      signature: mergeSignatures([
        province.signature,
        municipality.signature,
        barangay.signature,
        monument.signature,
        survey.signature,
      ]),
    };
  };
}
