import type {ControlPoint} from '@/domain/dataset/types';
import {
  createMonumentKey,
  createPlaceKey,
  findSurveyNumber,
  tokenizeText,
} from '@/domain/search';

/** What a description says about its monument, as search keys. */
export interface TiePointQuery {
  /** Possible keys of the monument ID. */
  monumentKeys: string[];
  survey: {series: string; number: string} | null;
  /** Keys of the places named with the monument, then of those in the lot's location. */
  placeKeys: string[];
}

export interface TiePointSuggestion {
  point: ControlPoint;
  /** Null unless both the text and the point have a survey number. */
  matchesSurvey: boolean | null;
  matchesTown: boolean;
}

const MAX_SUGGESTION_COUNT = 5;
const MAX_ID_TOKEN_COUNT = 8;
/** Punctuation, survey numbers, barangays and the words around a place name. */
const PLACE_DELIMITER =
  /[,;()"]|(?:\b[a-z]+[ .-]*)?\d[\w-]*|\b(?:barangay|barrio|brgy|sitio)\b[^,]*|\b(?:[mp]?cad(?:m|as\w+)?|mapping|townsite|municipality|mun|mp|mpal|dist(?:rict)?|prov(?:ince)?|city|of|the|located|in|at)\b/i;
const DATUM_NAME = /\bPR[SD]\W{0,2}(?:19)?92/gi;

/** An ID ends at the first number, or at a suffix after it; any of the words before may be its start. */
function listMonumentKeys(pointText: string): string[] {
  const [idText = ''] = pointText.split(/(?<=\d[^,]*),/, 1);
  const tokens = tokenizeText(idText).slice(0, MAX_ID_TOKEN_COUNT);
  const numberIndex = tokens.findIndex(token => /^\d/.test(token));
  if (numberIndex < 0) {
    return [createMonumentKey(idText.replace(/,.*/, ''))];
  }
  const words = tokens.slice(0, numberIndex);
  const suffixCount = /^(?:[a-z]|\d+)$/.test(tokens[numberIndex + 1] ?? '')
    ? 1
    : 0;
  const number = tokens
    .slice(numberIndex, numberIndex + 1 + suffixCount)
    .join(' ');
  // "Bureau of Lands Location Monument" is BLLM.
  const initials = words
    .filter(word => word !== 'of' && word !== 'the')
    .map(word => word[0]);
  return [
    ...words.map((_, index) => words.slice(index).join('')),
    ...(initials.length > 2 ? [initials.join('')] : []),
  ].map(prefix => createMonumentKey(`${prefix} ${number}`));
}

function listPlaceKeys(text: string): string[] {
  return text
    .split(PLACE_DELIMITER)
    .map(createPlaceKey)
    .filter(key => /^[a-z]{3,}$/.test(key));
}

export function createTiePointQuery(
  pointText: string,
  locationText: string | null,
): TiePointQuery {
  const monumentText = pointText.replace(DATUM_NAME, '');
  const placeText = `${monumentText.replace(/^\D*\d+/, '')}, ${locationText ?? ''}`;
  return {
    monumentKeys: listMonumentKeys(monumentText),
    survey: findSurveyNumber(pointText),
    placeKeys: listPlaceKeys(placeText),
  };
}

/**
 * Ranks `points`, which all have the monument's ID, by survey number, town and
 * province. A rare ID needs only its province, or nothing if the text says no more.
 */
export function rankTiePoints(
  points: readonly ControlPoint[],
  {survey, placeKeys}: TiePointQuery,
): TiePointSuggestion[] {
  const isRareId = points.length <= MAX_SUGGESTION_COUNT;
  return points
    .map(point => {
      const pointSurvey = findSurveyNumber(point.surveyNumber ?? '');
      const matchesSurvey =
        survey &&
        pointSurvey &&
        survey.series === pointSurvey.series &&
        survey.number === pointSurvey.number;
      const townIndex = placeKeys.indexOf(createPlaceKey(point.municipality));
      const provinceIndex = placeKeys.indexOf(createPlaceKey(point.province));
      // A later name may be a province, so it counts as a town only beside its own province.
      const matchesTown =
        townIndex === 0 ||
        (townIndex > 0 && provinceIndex >= 0 && provinceIndex !== townIndex);
      const score =
        (matchesSurvey ? 4 : 0) +
        (townIndex === 0 ? 2 : 0) +
        (provinceIndex >= 0 ? 1 : 0);
      return {point, matchesSurvey, matchesTown, score};
    })
    .filter(
      ({matchesSurvey, matchesTown, score}) =>
        matchesSurvey ||
        matchesTown ||
        (isRareId && (score > 0 || (!survey && placeKeys.length === 0))),
    )
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_SUGGESTION_COUNT);
}
