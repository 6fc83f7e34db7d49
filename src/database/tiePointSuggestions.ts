import {
  type TiePointQuery,
  type TiePointSuggestion,
  rankTiePoints,
} from '@/domain/lot/titleReview';

import type {SqlExecutor} from './connection';
import {createPlaceholders} from './pointConditions';
import {findIdsWithConflicts} from './pointRepository';
import {selectPoints} from './pointRows';

/** Nearly a thousand points are named BLLM 1; only the likeliest cross the native bridge. */
const MAX_CANDIDATE_COUNT = 50;

/** Returns the points that a description may mean by its monument, best first. */
export async function findTiePointSuggestions(
  executor: SqlExecutor,
  query: TiePointQuery,
): Promise<(TiePointSuggestion & {hasConflict: boolean})[]> {
  // SQLite 3.9 reduces `IN ()` to 0, which ORDER BY takes for a column number.
  const placeKeys = query.placeKeys.length > 0 ? query.placeKeys : [''];
  const candidates = await selectPoints(
    executor,
    `WHERE monument_key IN (${createPlaceholders(query.monumentKeys)})
     ORDER BY municipality_key IN (${createPlaceholders(placeKeys)}) DESC,
       survey_number || ' ' GLOB ? DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [
      ...query.monumentKeys,
      ...placeKeys,
      query.survey ? `*[^1-9]${query.survey.number}[^0-9]*` : '',
    ],
  );
  const suggestions = rankTiePoints(candidates, query);
  const conflictingIds = await findIdsWithConflicts(
    executor,
    suggestions.map(({point}) => point.id),
  );
  return suggestions.map(suggestion => ({
    ...suggestion,
    hasConflict: conflictingIds.has(suggestion.point.id),
  }));
}
