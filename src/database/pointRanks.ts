import {
  type PointFilter,
  createNaturalSortKey,
  isNumberToken,
  parseSearchQuery,
} from '@/domain/search';

import {
  type SqlCondition,
  buildFilterCondition,
  buildTextCondition,
  createPlaceholders,
  joinConditions,
} from './pointConditions';

/** Returns null if `text` has no word or number. */
function buildIdPrefixCondition(text: string): SqlCondition | null {
  const prefix = createNaturalSortKey(text);
  return prefix === ''
    ? null
    : {
        sql: 'sort_key >= ? AND sort_key < ?',
        parameters: [prefix, `${prefix}~`],
      };
}

/** Returns null if `keys` is empty. */
function buildKeyCondition(
  column: 'municipality_key' | 'survey_key',
  keys: string[],
): SqlCondition | null {
  return keys.length === 0
    ? null
    : {sql: `${column} IN (${createPlaceholders(keys)})`, parameters: keys};
}

/**
 * Lists what makes a match better, best first. Each condition selects a range
 * of an index, because a scan for each would multiply the time of a search.
 */
function listPreferences(filter: PointFilter): (SqlCondition | null)[] {
  const query = parseSearchQuery(filter.text);
  if (!query) {
    return [buildIdPrefixCondition(filter.monumentId)];
  }
  const {tokens, monumentId, placeKeys, exactMatcher} = query;
  const idMatch = buildIdPrefixCondition(monumentId);
  // The town ranks high because old surveys are named after barrios, which share names with towns.
  const townMatch = buildKeyCondition('municipality_key', placeKeys);
  const surveyMatch = buildKeyCondition(
    'survey_key',
    tokens.filter(isNumberToken),
  );
  const exactMatch = buildTextCondition(exactMatcher);
  return [
    buildIdPrefixCondition(filter.monumentId || tokens.join(' ')),
    idMatch && townMatch && joinConditions([idMatch, townMatch, exactMatch]),
    ...[townMatch, idMatch, surveyMatch].map(
      match => match && joinConditions([match, exactMatch]),
    ),
  ];
}

/**
 * Partitions the matches of `filter`, best first: IDs that start with the typed
 * text; exact matches whose town, ID or survey the text names; then the rest.
 */
export function buildRankConditions(filter: PointFilter): SqlCondition[] {
  const ranks: SqlCondition[] = [];
  const remainder = [buildFilterCondition(filter)];
  for (const preference of listPreferences(filter)) {
    if (preference) {
      ranks.push(joinConditions([preference, ...remainder]));
      remainder.push({...preference, sql: `NOT (${preference.sql})`});
    }
  }
  return [...ranks, joinConditions(remainder)];
}
